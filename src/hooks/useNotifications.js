import { useStore } from "zustand";

import { useIsDownloadLoading } from "./useIsDownloadLoading";
import { useIsSignedIn } from "./useIsSignedIn";
import { useUserData } from "./useUserData";

/** Returns the phone's copy of the inbox, newest first. */
export function useNotifications() {
  const { inbox } = useUserData();
  const { entries, syncCursor } = useStore(inbox, inbox.getInbox);
  const notifications = useIsSignedIn() ? entries : [];

  return {
    notifications,
    unreadCount: notifications.filter(({ readAt }) => readAt === null).length,
    isLoading: useIsDownloadLoading(inbox, syncCursor !== null),
  };
}
