import { useSyncStatus } from "./useSyncStatus";

const OFFLINE_ERROR = { code: "offline" };

/** Returns why this phone has never synced, or null. Until it has, an empty list does not mean that there are no cases. */
export function useFirstSyncError() {
  const { isOnline, lastSyncedAt, error } = useSyncStatus();
  if (lastSyncedAt !== null) {
    return null;
  }
  return isOnline ? error : OFFLINE_ERROR;
}
