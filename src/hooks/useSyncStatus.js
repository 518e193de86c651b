import { useStore } from "zustand";

import { countCases } from "~/domain/outboxItems";

import { useIsOnline } from "./useIsOnline";
import { useOutboxItems } from "./useOutboxItems";
import { useUserData } from "./useUserData";

/** `unsyncedCount` and `flaggedCount` count cases, not outbox items. */
export function useSyncStatus() {
  const { sync, metadata } = useUserData();
  const { isSyncing, error } = useStore(sync);
  const items = useOutboxItems();

  return {
    isOnline: useIsOnline(),
    isSyncing,
    error,
    lastSyncedAt: useStore(
      metadata,
      () => metadata.getSyncState().lastSyncedAt,
    ),
    unsyncedCount: countCases(items),
    flaggedCount: countCases(items.filter((item) => item.isFlagged)),
  };
}
