import { createFakeBiometrics } from "./createFakeBiometrics.js";
import {
  createFakeNotifications,
  tapNotification,
} from "./createFakeNotifications.js";
import { subscribeToKey, waitForState } from "./deviceState.js";

/**
 * Creates the fake adapters that Jest and the preview share, and the `controls`
 * that drive them. `store` is a zustand store of `INITIAL_DEVICE_STATE`.
 */
export function createFakeAdapters(store) {
  const { getState, setState } = store;
  const urlListeners = new Set();
  let runTaskHandler;

  return {
    biometrics: createFakeBiometrics(store),
    notifications: createFakeNotifications(store),
    location: {
      async getCurrentPosition() {
        const { locationStatus: status, position } = await waitForState(
          store,
          ({ locationStatus }) => locationStatus !== "pending",
        );
        return status === "located" ? { status, ...position } : { status };
      },
    },
    connectivity: {
      subscribe(listener) {
        listener(getState().isConnected);
        return subscribeToKey(store, "isConnected", listener);
      },
    },
    appState: {
      getState: () => getState().appState,
      subscribe: (listener) => subscribeToKey(store, "appState", listener),
    },
    backgroundTask: {
      defineTask(handler) {
        runTaskHandler = handler;
      },
      registerTask: async () => setState({ isBackgroundTaskRegistered: true }),
      unregisterTask: async () =>
        setState({ isBackgroundTaskRegistered: false }),
    },
    screenPrivacy: {
      enableProtection: async () => setState({ isScreenProtected: true }),
    },
    splashScreen: {
      hideSplashScreen: async () => setState({ isSplashScreenHidden: true }),
    },
    clipboard: {
      copyText: async (text) => setState({ clipboardText: text }),
    },
    links: {
      async openUrl(url) {
        const { canOpenUrls, openedUrls } = getState();
        if (canOpenUrls) setState({ openedUrls: [...openedUrls, url] });
        return canOpenUrls;
      },
      async openSettings() {
        setState({ settingsOpenCount: getState().settingsOpenCount + 1 });
      },
      getInitialUrl: async () => getState().initialUrl,
      subscribeToUrls(listener) {
        urlListeners.add(listener);
        return () => {
          urlListeners.delete(listener);
        };
      },
    },
    controls: {
      getState,
      setState,
      /** Taps `notification`, by default the latest one presented. */
      tapNotification: (
        notification = getState().presentedNotifications.at(-1),
      ) => tapNotification(store, notification),
      openDeepLink: (url) => urlListeners.forEach((listener) => listener(url)),
      runBackgroundTask: () => runTaskHandler(),
    },
  };
}
