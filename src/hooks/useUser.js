import { useLastNonNull } from "./useLastNonNull";
import { useSession } from "./useSession";

/** @returns {import("~/network/apiTypes").components["schemas"]["Profile"]} */
export function useUser() {
  return useLastNonNull(useSession((state) => state.user));
}
