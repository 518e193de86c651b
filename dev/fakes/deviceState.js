/**
 * The state of a fake phone. A test sets the inputs and reads the outputs.
 * Every value is JSON, so that the preview keeps it over a reload.
 */
export const INITIAL_DEVICE_STATE = {
  // Inputs
  /** "active", "inactive" or "background". */
  appState: "active",
  /** What the connectivity adapter reports. It does not affect requests. */
  isConnected: true,
  /** "face", "fingerprint" or null. */
  biometricType: null,
  /** The results of the next biometric prompts, in order. */
  biometricResults: [],
  /** The result once `biometricResults` is empty; null keeps the prompt open. */
  defaultBiometricResult: "success",
  /** "located", "denied", "disabled", "timeout", or "pending" until changed. */
  locationStatus: "located",
  position: { lat: 44.05207, lng: -123.08675, accuracyMeters: 8 },
  /** "granted", "denied" or "undetermined". */
  notificationPermission: "undetermined",
  /** The user's answer when an undetermined permission is requested. */
  notificationPermissionResponse: "granted",
  pushToken: null,
  /** The deep link that launches the app. */
  initialUrl: null,
  canOpenUrls: true,
  /** Storage methods that reject, such as "keyValueStore.setItems". */
  failingMethods: [],

  // Outputs
  biometricPromptCount: 0,
  /** The message of the open biometric prompt. */
  biometricPromptMessage: null,
  /** The notifications that the OS displays: `{ id, title, body, data }`. */
  presentedNotifications: [],
  /** The `data` of a tapped notification that no listener has received yet. */
  pendingTapData: null,
  openedUrls: [],
  settingsOpenCount: 0,
  clipboardText: null,
  isBackgroundTaskRegistered: false,
  isScreenProtected: false,
  isSplashScreenHidden: false,
};

/** Calls `listener` with each new value of `key`; returns the unsubscribe function. */
export function subscribeToKey(store, key, listener) {
  return store.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}

/** Resolves with the first state of `store` that satisfies `predicate`. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());

    function checkState(state) {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    }
  });
}
