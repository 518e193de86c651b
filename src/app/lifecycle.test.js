import { createPhone } from "../../test/createPhone";
import { buildCase, PASSWORD } from "../../test/factories";
import { throwNetworkError } from "../../test/fakeApi/responses";
import { shiftWallClock, submitCase } from "../../test/phoneActions";

const countPolls = (phone) => phone.api.getRequests("GET /sync").length;

test("submits a queued case within 15 s when the phone wrongly reports no connection", async () => {
  const phone = await createPhone();
  phone.device.controls.setState({ isConnected: false });
  const caseId = await submitCase(phone);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(phone.userData.cases.getCase(caseId).status).toBe("submitted");
});

test("probes the server every 15 s while the phone reports no connection", async () => {
  const phone = await createPhone({
    routes: { "GET /healthz": throwNetworkError },
  });
  phone.device.controls.setState({ isConnected: false });

  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.api.getRequests("GET /healthz")).toHaveLength(4);
});

test("is offline when the phone reports a connection and requests fail", async () => {
  const phone = await createPhone();
  phone.api.setReachable(false);

  await phone.syncNow();

  expect(phone.runtime.connectivity.getState().isOnline).toBe(false);
});

test("does not repeat a pass whose first request succeeds and whose last one fails", async () => {
  const phone = await createPhone({
    routes: { "GET /services": throwNetworkError },
  });
  const pollCount = countPolls(phone);

  await phone.syncNow();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(countPolls(phone)).toBe(pollCount + 1);
});

test("pulls when the WebSocket signals", async () => {
  const phone = await createPhone();
  phone.api.state.saveCase(buildCase());

  phone.api.sockets.at(-1).onmessage();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.userData.cases.getCases()).toHaveLength(1);
});

test("neither polls nor keeps a WebSocket in the background", async () => {
  const phone = await createPhone();
  const pollCount = countPolls(phone);

  phone.device.controls.setState({ appState: "background" });
  await jest.advanceTimersByTimeAsync(120_000);

  expect(countPolls(phone)).toBe(pollCount);
  expect(phone.api.sockets).toMatchObject([{ isClosed: true }]);
});

test("sends the outbox from the background task of a closed app", async () => {
  const phone = await createPhone({ isOnline: false });
  const caseId = await submitCase(phone);
  phone.replaceProcess();
  phone.setOnline(true);

  await phone.device.controls.runBackgroundTask();

  expect(phone.api.state.cases.has(caseId)).toBe(true);
});

test("registers the background task at sign-in and unregisters it at sign-out", async () => {
  const { device, runtime } = await createPhone();
  expect(device.controls.getState().isBackgroundTaskRegistered).toBe(true);

  await runtime.session.signOut();

  expect(device.controls.getState().isBackgroundTaskRegistered).toBe(false);
});

test("hides the content from the app switcher at launch", async () => {
  const { device } = await createPhone({ role: null });

  expect(device.controls.getState().isScreenProtected).toBe(true);
});

test("deletes an export that an earlier process left behind", async () => {
  const phone = await createPhone({ role: null });
  await phone.device.files.createExportFile("audit.csv");

  await phone.launchApp();

  expect(phone.device.controls.getState().exportFiles).toMatchObject([
    { isDeleted: true },
  ]);
});

describe("a remount in the same process after 5 minutes in the background", () => {
  async function createRemountedPhone() {
    const phone = await createPhone();
    phone.device.controls.setState({ appState: "background" });
    phone.unmountApp();
    shiftWallClock(5 * 60_000);
    phone.device.controls.setState({ appState: "active" });
    await phone.remountApp();
    return phone;
  }

  test("locks the app", async () => {
    const { lock } = (await createRemountedPhone()).runtime;

    expect(lock.getState().isLocked).toBe(true);
  });

  test("does not lock again after an unlock", async () => {
    const { lock } = (await createRemountedPhone()).runtime;

    await lock.unlockWithPassword(PASSWORD);
    lock.recordActivity();

    expect(lock.getState().isLocked).toBe(false);
  });
});
