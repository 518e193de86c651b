import { useLastNonNull } from "./useLastNonNull";
import { useSession } from "./useSession";

/** @returns {Awaited<ReturnType<typeof import("~/stores/userData").openUserData>>} */
export function useUserData() {
  return useLastNonNull(useSession((state) => state.userData));
}
