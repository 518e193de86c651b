import { useStore } from "zustand";

import { useUserData } from "./useUserData";

/** Reports whether the phone has ever downloaded this user's changes. */
export function useHasSynced() {
  const { metadata } = useUserData();
  return useStore(
    metadata,
    () => metadata.getSyncState().lastSyncedAt !== null,
  );
}
