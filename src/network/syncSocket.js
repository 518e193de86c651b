const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Keeps a WebSocket open and calls `onSignal` whenever the phone should sync: on a message, on
 * connecting (signals may have been missed) and on disconnecting (the session may have ended).
 *
 * @returns {() => void} Closes the socket and stops reconnecting.
 */
export function openSyncSocket({ device, token, onSignal }) {
  const url = `${device.appInfo.apiUrl.replace(/^http/, "ws").replace(/\/$/, "")}/websocket`;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimer;
  let socket;

  function connectSocket() {
    let wasOpened = false;
    socket = new device.http.WebSocket(url, ["bearer", token]);
    socket.onmessage = () => onSignal();
    socket.onopen = () => {
      wasOpened = true;
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      onSignal();
    };
    socket.onclose = () => {
      // Jitter spreads out the reconnections that follow a server restart.
      reconnectTimer = setTimeout(
        connectSocket,
        reconnectDelayMs * (1 + Math.random()),
      );
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      if (wasOpened) onSignal();
    };
  }

  connectSocket();

  return function closeSocket() {
    clearTimeout(reconnectTimer);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
