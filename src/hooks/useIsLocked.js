import { useStore } from "zustand";

import { useRuntime } from "./useRuntime";
import { useSession } from "./useSession";

/** Reports whether the lock must cover the current screen. */
export function useIsLocked() {
  const hasUser = useSession((state) => state.user !== null);
  const isLocked = useStore(useRuntime().lock, (state) => state.isLocked);
  return hasUser && isLocked;
}
