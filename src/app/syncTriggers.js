import { openSyncSocket } from "~/network/syncSocket";

const POLL_INTERVAL_MS = 30_000;

/** Syncs at once, then on each poll and each WebSocket signal. Returns the function that stops. */
function startForegroundSync({ device, sync, token }) {
  const pollTimer = setInterval(sync.requestSync, POLL_INTERVAL_MS);
  const closeSocket = openSyncSocket({
    device,
    token,
    onSignal: sync.requestSync,
  });
  sync.resetBackoff();
  sync.requestSync();

  return function stopForegroundSync() {
    clearInterval(pollTimer);
    closeSocket();
  };
}

/** Starts a sync on each event that calls for one. Returns the function that stops listening. */
export function startSyncTriggers({
  device,
  session,
  account,
  connectivity,
  preferences,
  notifications,
}) {
  let foregroundSync = null;

  function getSignedInData() {
    const { status, userData } = session.getState();
    return status === "signedIn" ? userData : null;
  }

  function updateForegroundSync() {
    const { token } = account.getState();
    const isInForeground = device.appState.getState() !== "background";
    const sync = isInForeground && token ? getSignedInData()?.sync : null;
    if (foregroundSync?.sync === sync && foregroundSync?.token === token) {
      return;
    }
    foregroundSync?.stop();
    foregroundSync = sync
      ? { sync, token, stop: startForegroundSync({ device, sync, token }) }
      : null;
  }

  function handleConnectivity({ isConnected, isOnline }, previousState) {
    const userData = getSignedInData();
    const hasReconnected = isConnected && !previousState.isConnected;
    const hasRecovered = isOnline && !previousState.isOnline;
    if (!userData || !(hasReconnected || hasRecovered)) return;
    const { sync, queryClient } = userData;

    // If any successful request reset the backoff, an item that always times out would never wait.
    if (!previousState.isConnected) sync.resetBackoff();
    // If a pass's own success queued another, a pass that always fails later would repeat without pause.
    if (hasReconnected || !sync.getState().isSyncing) sync.requestSync();
    // A query that timed out is left to the user, because the server may have logged it.
    queryClient.refetchQueries(
      {
        predicate: ({ state }) =>
          ["offline", "unexpected_response"].includes(state.error?.code),
      },
      { cancelRefetch: false },
    );
  }

  const syncOnChange = (store, key) =>
    store.subscribe((state, previousState) => {
      if (state[key] !== previousState[key]) {
        getSignedInData()?.sync.requestSync();
      }
    });

  const cleanups = [
    session.subscribe(updateForegroundSync),
    device.appState.subscribe(updateForegroundSync),
    connectivity.subscribe(handleConnectivity),
    syncOnChange(preferences, "areNotificationsEnabled"),
    syncOnChange(notifications, "permission"),
    () => foregroundSync?.stop(),
  ];
  updateForegroundSync();

  return () => cleanups.forEach((runCleanup) => runCleanup());
}
