import { fetch } from "expo/fetch";

/** Unlike React Native's fetch, Expo's streams the response body. */
export const http = {
  // An implementation may reject a call whose `this` is the adapter.
  fetch: (input, options) => fetch(input, options),
  WebSocket: globalThis.WebSocket,
};
