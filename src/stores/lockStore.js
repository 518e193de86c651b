import { createStore } from "zustand/vanilla";

import { MINUTE_MS, startStopwatch } from "~/domain/clock";
import { createTaskQueue } from "~/domain/taskQueue";
import { verifyPassword } from "~/storage/passwordVerifier";

export const MAX_PASSWORD_FAILURE_COUNT = 5;
const MAX_BIOMETRIC_FAILURE_COUNT = 3;
const BACKGROUND_TIMEOUT_MS = 5 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

export function canUnlockWithBiometrics({
  biometricType,
  isBiometricsEnabled,
  biometricFailureCount,
}) {
  return (
    biometricType !== null &&
    isBiometricsEnabled &&
    biometricFailureCount < MAX_BIOMETRIC_FAILURE_COUNT
  );
}

/** Holds the app lock. It is engaged at launch and whenever no user's data is open. */
export function createLockStore({
  device,
  clock,
  account,
  preferences,
  session,
}) {
  const store = createStore(() => ({
    isLocked: true,
    isInBackground: false,
    biometricType: null,
  }));
  const enqueueAttempt = createTaskQueue();
  let getIdleMs = startStopwatch(clock);
  let getBackgroundMs = null;

  session.subscribe(({ status }, previousState) => {
    const requiresUnlock = [
      "signedOut",
      "storageUnavailable",
      "restricted",
    ].includes(status);
    if (requiresUnlock && status !== previousState.status) {
      store.setState({ isLocked: true });
    }
  });

  function checkTimeouts() {
    const hasTimedOut =
      getIdleMs() >= IDLE_TIMEOUT_MS ||
      getBackgroundMs?.() >= BACKGROUND_TIMEOUT_MS;
    if (hasTimedOut) store.setState({ isLocked: true });
  }

  function releaseLock() {
    getIdleMs = startStopwatch(clock);
    store.setState({ isLocked: false });
  }

  function completeUnlock() {
    releaseLock();
    return account.updateAccount({
      biometricFailureCount: 0,
      passwordFailureCount: 0,
    });
  }

  async function checkPassword(password) {
    const { verifier, passwordFailureCount } = account.getState();
    const attemptNumber = passwordFailureCount + 1;
    // The attempt is stored as a failure first, so that killing the app cannot undo it.
    await account.updateAccount({ passwordFailureCount: attemptNumber });
    const isAllowed =
      verifier !== null && attemptNumber <= MAX_PASSWORD_FAILURE_COUNT;
    if (isAllowed && (await verifyPassword(password, verifier))) {
      await completeUnlock();
      return true;
    }
    if (attemptNumber >= MAX_PASSWORD_FAILURE_COUNT) {
      await session.revokeSession("too_many_unlock_attempts");
    }
    return false;
  }

  return {
    ...store,
    checkTimeouts,
    unlockAfterSignIn: releaseLock,
    unlockWithPassword: (password) =>
      enqueueAttempt(() => checkPassword(password)),

    async unlockWithBiometrics(promptMessage) {
      if (
        !canUnlockWithBiometrics({
          ...store.getState(),
          ...preferences.getState(),
          ...account.getState(),
        })
      ) {
        return "unavailable";
      }
      const result = await device.biometrics.authenticateUser(promptMessage);
      if (result === "success") await completeUnlock();
      if (result === "failed") {
        await account.updateAccount({
          biometricFailureCount: account.getState().biometricFailureCount + 1,
        });
      }
      if (result === "lockout") {
        await account.updateAccount({
          biometricFailureCount: MAX_BIOMETRIC_FAILURE_COUNT,
        });
      }
      return result;
    },

    /** Turns biometric unlock on if the user passes one prompt. Resolves with the prompt's result. */
    async enableBiometrics(promptMessage) {
      const result = await device.biometrics.authenticateUser(promptMessage);
      if (result === "success") await preferences.recordBiometricsEnabled();
      return result;
    },

    async refreshBiometricType() {
      store.setState({
        biometricType: await device.biometrics.getBiometricType(),
      });
    },

    recordActivity() {
      checkTimeouts();
      getIdleMs = startStopwatch(clock);
    },

    recordAppState(appState) {
      checkTimeouts();
      if (appState === "background") getBackgroundMs ??= startStopwatch(clock);
      if (appState === "active") getBackgroundMs = null;
      store.setState({ isInBackground: getBackgroundMs !== null });
    },
  };
}
