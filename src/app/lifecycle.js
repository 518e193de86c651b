import { ignoreError } from "~/domain/ignoreError";

import { startSyncTriggers } from "./syncTriggers";

const CHECK_INTERVAL_MS = 15_000;

/** The handler of the background task. It also runs behind the lock, and in a process with no screens. */
export async function runBackgroundSync({ session }) {
  await session.restoreSession();
  await session.checkExpiry();
  const sync = session.getState().userData?.sync;
  sync?.resetBackoff();
  await sync?.syncNow();
  await session.applyRetentionToOtherUsers();
}

/** Reads what the user can change in the phone's settings. A failed read keeps the previous value. */
export function refreshDeviceSettings({ lock, notifications }) {
  return Promise.allSettled([
    lock.refreshBiometricType(),
    notifications.refreshPermission(),
  ]);
}

/** Connects the runtime to the device's events and to timers. Returns the function that disconnects it. */
export function startLifecycle(runtime) {
  const { device, session, lock, connectivity, notifications, publicApi } =
    runtime;

  function runPeriodicChecks() {
    lock.checkTimeouts();
    session.checkExpiry();
    session.restoreSession();
    const { isConnected, isOnline } = connectivity.getState();
    if (
      !(isConnected && isOnline) &&
      device.appState.getState() !== "background"
    ) {
      // The client reports the outcome of the probe to `connectivity`.
      publicApi.GET("/healthz").catch(ignoreError);
    }
  }

  function handleAppState(appState) {
    lock.recordAppState(appState);
    if (appState !== "active") return;
    runPeriodicChecks();
    refreshDeviceSettings(runtime);
  }

  // The task stays registered after expiry, to apply retention to the downloads that were kept.
  function updateBackgroundTask({ status, expiredUser }, previousState) {
    if (status === previousState.status) return;
    if (status === "signedIn") {
      device.backgroundTask.registerTask().catch(ignoreError);
    }
    if (status === "signedOut" && !expiredUser) {
      device.backgroundTask.unregisterTask().catch(ignoreError);
    }
  }

  const checkTimer = setInterval(runPeriodicChecks, CHECK_INTERVAL_MS);
  const cleanups = [
    () => clearInterval(checkTimer),
    device.appState.subscribe(handleAppState),
    device.connectivity.subscribe(connectivity.recordConnection),
    device.notifications.subscribeToTaps(notifications.recordTap),
    session.subscribe(updateBackgroundTask),
    startSyncTriggers(runtime),
  ];

  // Android can unmount the app and keep its process, so the return to the foreground may precede the subscription.
  handleAppState(device.appState.getState());

  // A failure in one of these must not stop the launch, and the next launch repeats it.
  Promise.allSettled([
    device.screenPrivacy.enableProtection(),
    device.files.deleteExportFiles(),
    session.restoreSession(),
    session.applyRetentionToOtherUsers(),
  ]);

  return () => cleanups.forEach((runCleanup) => runCleanup());
}
