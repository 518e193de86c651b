import { systemClock } from "~/domain/clock";
import { createApiClient } from "~/network/apiClient";
import { createDeviceStorage } from "~/storage/deviceStorage";
import { createUserStorage } from "~/storage/userStorage";
import { createAccountStore } from "~/stores/accountStore";
import { createAuthStore } from "~/stores/authStore";
import { createConnectivityStore } from "~/stores/connectivityStore";
import { createLockStore } from "~/stores/lockStore";
import { createNotificationStore } from "~/stores/notificationStore";
import { createPreferenceStore } from "~/stores/preferenceStore";
import { createSessionStore } from "~/stores/sessionStore";
import { createStorageProblemStore } from "~/stores/storageProblemStore";

import {
  refreshDeviceSettings,
  runBackgroundSync,
  startLifecycle,
} from "./lifecycle";

/**
 * Builds everything below the screens. Call it at module scope: the OS can run the background task
 * without mounting any component.
 */
export function createRuntime(device, clock = systemClock) {
  const storageProblems = createStorageProblemStore();
  const storageOptions = { device, onProblem: storageProblems.reportProblem };
  const deviceStorage = createDeviceStorage(storageOptions);
  const account = createAccountStore({ deviceStorage });
  const preferences = createPreferenceStore({ deviceStorage });
  const connectivity = createConnectivityStore();
  const notifications = createNotificationStore({ device });
  let deviceId;

  const createApi = (options) =>
    createApiClient({
      device,
      getDeviceId: () => deviceId,
      onReachability: connectivity.recordReachability,
      ...options,
    });

  async function loadDeviceId() {
    deviceId = await deviceStorage.readValue("deviceId");
    if (deviceId !== null) return;
    deviceId = device.crypto.createUuid();
    await deviceStorage.writeValue("deviceId", deviceId);
  }

  async function loadDeviceState() {
    await Promise.all([
      loadDeviceId(),
      account.loadAccount(),
      preferences.loadTheme(),
      refreshDeviceSettings(runtime),
    ]);
  }

  const shared = {
    device,
    clock,
    account,
    preferences,
    connectivity,
    notifications,
  };
  const publicApi = createApi();
  const session = createSessionStore({
    ...shared,
    userStorage: createUserStorage(storageOptions),
    createApi,
    loadDeviceState,
  });
  const lock = createLockStore({ ...shared, session });
  const auth = createAuthStore({ ...shared, publicApi, session, lock });

  const runtime = {
    ...shared,
    storageProblems,
    publicApi,
    session,
    lock,
    auth,
    /** Restores the session and starts timers and subscriptions. Returns the function that stops them. */
    start: () => startLifecycle(runtime),
  };
  device.backgroundTask.defineTask(() => runBackgroundSync(runtime));
  return runtime;
}
