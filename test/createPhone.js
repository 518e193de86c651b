import { createAppProcess } from "./appProcess";
import { createFakeDevice } from "./createFakeDevice";
import { PASSWORD, PROFILES, VERIFICATION_CODE } from "./factories";
import { createFakeApi } from "./fakeApi";

const appProcesses = [];

afterEach(() => {
  appProcesses.splice(0).forEach((appProcess) => appProcess.kill());
});

/**
 * Launches the real runtime on a fake device and a fake API, signed in and synced.
 *
 * @param {object} [options] Also takes the fake API's `cases`, `services`, `notifications` and `routes`.
 * @param {keyof PROFILES | null} [options.role] null stays signed out.
 * @param {object[]} [options.drafts]
 * @param {boolean} [options.isOnline] Applied after the first sync.
 * @param {object} [options.deviceState] The options of `createFakeDevice`.
 */
export async function createPhone({
  role = "police",
  cases = [],
  drafts = [],
  isOnline = true,
  deviceState,
  ...apiOptions
} = {}) {
  const profile = PROFILES[role] ?? null;
  const ownership =
    profile?.role === "responder" ? { createdBy: profile.id } : {};
  const api = createFakeApi({
    ...apiOptions,
    cases: cases.map((caseRecord) => ({ ...caseRecord, ...ownership })),
  });
  const device = createFakeDevice({ ...deviceState, http: api.http });
  let appProcess;

  const phone = {
    api,
    device,
    profile,
    get runtime() {
      return appProcess.runtime;
    },
    get killed() {
      return appProcess.killed;
    },
    get userData() {
      return phone.getSession().userData;
    },
    getSession: () => phone.runtime.session.getState(),
    killApp: () => appProcess.kill(),
    unmountApp: () => appProcess.stop(),
    remountApp: () => appProcess.start(),
    syncNow: () => phone.userData?.sync.syncNow(),

    /** Kills the app and creates a process that is not started, as the OS does for a background task. */
    replaceProcess(processOptions) {
      appProcess?.kill();
      appProcess = createAppProcess(device, processOptions);
      appProcesses.push(appProcess);
    },

    async launchApp(processOptions) {
      phone.replaceProcess(processOptions);
      await appProcess.start();
    },

    async signIn(roleName) {
      await phone.runtime.auth.signIn({
        email: PROFILES[roleName].email,
        password: PASSWORD,
      });
      await phone.runtime.auth.verifyCode(VERIFICATION_CODE);
      await phone.syncNow();
    },

    /** Changes both the network and what the device reports about it. */
    setOnline(isConnected) {
      api.setReachable(isConnected);
      device.controls.setState({ isConnected });
    },
  };

  await phone.launchApp();
  if (role) await phone.signIn(role);
  for (const draft of drafts) await phone.userData.drafts.saveDraft(draft);
  phone.setOnline(isOnline);
  return phone;
}
