import { useSession } from "./useSession";

export function useIsSignedIn() {
  return useSession((state) => state.status === "signedIn");
}
