import { createStore } from "zustand/vanilla";

import { INITIAL_DEVICE_STATE } from "../fakes/deviceState";
import { DEVICE_STATE_KEY } from "./browserStorage";

/** Defaults for a person who tries the preview by hand. */
const PREVIEW_STATE = {
  biometricType: "face",
  defaultBiometricResult: null,
  isNotificationBannerEnabled: true,
};

/** The state that does not survive a relaunch. */
const LAUNCH_STATE = {
  appState: "active",
  initialUrl: null,
  biometricPromptMessage: null,
  isScreenProtected: false,
  isSplashScreenHidden: false,
};

/**
 * Creates the fakes' state store, which persists in localStorage and follows the
 * browser's offline and visibility state. The `state` query parameter, a JSON
 * object, changes the state before the app starts.
 */
export function createDeviceStore() {
  const store = createStore(() => ({
    ...INITIAL_DEVICE_STATE,
    ...PREVIEW_STATE,
    ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY)),
    ...LAUNCH_STATE,
    isConnected: navigator.onLine,
  }));
  store.subscribe((state) =>
    localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)),
  );
  store.setState(takeStateParameter());

  for (const eventName of ["online", "offline"]) {
    window.addEventListener(eventName, () =>
      store.setState({ isConnected: navigator.onLine }),
    );
  }
  document.addEventListener("visibilitychange", () =>
    store.setState({ appState: document.hidden ? "background" : "active" }),
  );
  return store;
}

/** Removes the parameter from the address, so that a reload does not apply it again. */
function takeStateParameter() {
  const url = new URL(window.location.href);
  const state = JSON.parse(url.searchParams.get("state") ?? "{}");
  url.searchParams.delete("state");
  window.history.replaceState(null, "", url);
  return state;
}
