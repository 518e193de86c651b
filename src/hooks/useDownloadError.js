import { ApiError } from "~/network/ApiError";

import { useSyncStatus } from "./useSyncStatus";

/** Returns the error to show instead of the empty state of a list that sync fills, or null. */
export function useDownloadError() {
  const { isOnline, error, lastSyncedAt } = useSyncStatus();
  if (isOnline) return error;
  return lastSyncedAt ? null : new ApiError("offline");
}
