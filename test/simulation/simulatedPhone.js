import { createAppProcess } from "../appProcess";
import { createFakeDevice } from "../createFakeDevice";
import { throwNetworkError } from "../fakeApi/responses";

/** Creates a phone that runs the app's real runtime on a fake device, with its own wall clock. */
export function createSimulatedPhone({
  apiUrl,
  fetch,
  readCode,
  clockOffsetMs = 0,
}) {
  const device = createFakeDevice({
    apiUrl,
    notificationPermission: "granted",
    pushToken: "push-token",
  });
  let appProcess = null;

  const clock = {
    getTime: () => Date.now() + phone.clockOffsetMs,
    getMonotonicTime: () => performance.now(),
  };

  const phone = {
    device,
    clock,
    clockOffsetMs,
    hasSignal: true,
    presentedNotificationIds: [],
    /** Called after each write to either store. */
    onWrite: null,

    get runtime() {
      return appProcess?.runtime;
    },
    get killed() {
      return appProcess?.killed;
    },
    get userData() {
      return phone.getSession()?.userData;
    },
    getSession: () => phone.runtime?.session.getState(),

    killApp() {
      appProcess?.kill();
      appProcess = null;
    },

    async launchApp() {
      appProcess = createAppProcess(device, {
        clock,
        onWrite: () => phone.onWrite?.(),
      });
      await appProcess.start();
    },

    async signIn(login) {
      const { auth } = phone.runtime;
      await auth.signIn(login);
      await auth.verifyCode(await readCode(login));
    },

    setOnline(isOnline) {
      phone.hasSignal = isOnline;
      device.controls.setState({ isConnected: isOnline });
    },
  };

  device.http.fetch = async (request) =>
    phone.hasSignal ? fetch(request) : throwNetworkError();
  device.notifications.presentNotification = async ({ id }) =>
    phone.presentedNotificationIds.push(id);
  return phone;
}
