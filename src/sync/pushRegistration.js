import { createTaskQueue } from "~/domain/taskQueue";

/**
 * Returns a function that makes the device's push registration match the session, the user's
 * preference and the OS permission. It sends a request only after one of them changed, or after a failure.
 */
export function createPushRegistration({
  api,
  device,
  preferences,
  notifications,
  getToken,
}) {
  const enqueueTask = createTaskQueue();
  let registeredState = null;

  async function sendRegistration() {
    const { areNotificationsEnabled } = preferences.getState();
    const isPermitted = notifications.getState().permission === "granted";
    const expectedState = JSON.stringify([
      getToken(),
      areNotificationsEnabled,
      isPermitted,
    ]);
    if (registeredState === expectedState) return;

    if (areNotificationsEnabled) {
      const pushToken = isPermitted
        ? await device.notifications.getPushToken()
        : null;
      await api.PUT("/devices", {
        body: pushToken ? { pushToken, platform: device.appInfo.platform } : {},
      });
    } else {
      await api.DELETE("/devices");
    }
    registeredState = expectedState;
  }

  return function updatePushRegistration() {
    enqueueTask(sendRegistration).catch(() => {
      // The server may or may not have applied the request.
      registeredState = null;
    });
  };
}
