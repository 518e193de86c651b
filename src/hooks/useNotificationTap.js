import { useEffect } from "react";
import { useStore } from "zustand";

import { useIsLocked } from "./useIsLocked";
import { useRuntime } from "./useRuntime";
import { useSession } from "./useSession";

/** Calls `openCase(caseId)` once for a tapped notification, when its user is signed in and the app is unlocked. */
export function useNotificationTap(openCase) {
  const { notifications } = useRuntime();
  const pendingTap = useStore(notifications, (state) => state.pendingTap);
  const userId = useSession(({ status, user }) =>
    status === "signedIn" ? user.id : null,
  );
  const isLocked = useIsLocked();

  useEffect(() => {
    if (!pendingTap || !userId || isLocked) return;
    const caseId = notifications.consumeTap(userId);
    if (caseId) openCase(caseId);
  }, [notifications, pendingTap, userId, isLocked, openCase]);
}
