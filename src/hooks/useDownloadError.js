import { useStore } from "zustand";

import { ApiError } from "~/network/ApiError";

import { useHasSynced } from "./useHasSynced";
import { useIsOnline } from "./useIsOnline";
import { useUserData } from "./useUserData";

/** Returns the error to show instead of the empty state of a list that sync fills, or null. */
export function useDownloadError() {
  const error = useStore(useUserData().sync, (state) => state.error);
  const hasSynced = useHasSynced();
  const isOnline = useIsOnline();
  if (isOnline) return error;
  return hasSynced ? null : new ApiError("offline");
}
