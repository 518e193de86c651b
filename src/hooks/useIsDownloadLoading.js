import { useStore } from "zustand";

import { useIsOnline } from "./useIsOnline";
import { useIsSignedIn } from "./useIsSignedIn";
import { useUserData } from "./useUserData";

/** Reports whether `recordStore` is still being read from storage, or awaits a first download that has not failed. */
export function useIsDownloadLoading(recordStore, wasDownloaded) {
  const isLoaded = useStore(recordStore, (state) => state.isLoaded);
  const hasSyncFailed = useStore(
    useUserData().sync,
    (state) => state.error !== null,
  );
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  return (
    isSignedIn && (!isLoaded || (!wasDownloaded && isOnline && !hasSyncFailed))
  );
}
