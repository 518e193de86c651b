import { createPhone } from "../../test/createPhone";
import {
  buildAddendum,
  buildCase,
  buildNotification,
  PROFILES,
} from "../../test/factories";
import { reconnectPhone, submitCase } from "../../test/phoneActions";

const CASE_ID = "7f3a91c2-0000-4000-8000-000000000000";

async function createPhoneWithCase(options) {
  const phone = await createPhone({
    role: null,
    cases: [buildCase({ id: CASE_ID })],
    ...options,
  });
  const presentNotification = jest.spyOn(
    phone.device.notifications,
    "presentNotification",
  );
  await phone.signIn("police");

  async function referCase() {
    phone.api.state.updateCase(CASE_ID, { status: "referred" });
    await phone.syncNow();
  }
  return { phone, presentNotification, referCase };
}

const buildNotifications = (length) =>
  Array.from({ length }, () => buildNotification());
const getUnreadEntries = (entries) =>
  entries.filter(({ readAt }) => readAt === null);

test("presents a status change with its case number and no status", async () => {
  const { phone, presentNotification, referCase } = await createPhoneWithCase();

  await referCase();

  expect(presentNotification).toHaveBeenCalledWith({
    id: phone.api.state.notifications[0].id,
    title: "Case updated",
    body: "Case 7F3A-91C2 was updated.",
    data: { caseId: CASE_ID, userId: PROFILES.police.id },
  });
});

test("presents an entry once, also after a relaunch", async () => {
  const { phone, presentNotification, referCase } = await createPhoneWithCase();
  await referCase();

  phone.api.state.updateCase(CASE_ID, { addenda: [buildAddendum()] });
  await phone.launchApp();
  await phone.syncNow();

  expect(presentNotification).toHaveBeenCalledTimes(1);
});

test("presents none of the entries that precede the first sign-in", async () => {
  const { presentNotification } = await createPhoneWithCase({
    notifications: buildNotifications(3),
  });

  expect(presentNotification).not.toHaveBeenCalled();
});

test.each([
  ["active", 0],
  ["background", 1],
])(
  "while the app is %s, an arrival is presented %i times",
  async (appState, expectedCount) => {
    const { phone, presentNotification } = await createPhoneWithCase();
    phone.device.controls.setState({ appState });

    await submitCase(phone);

    expect(presentNotification).toHaveBeenCalledTimes(expectedCount);
  },
);

test("fills the inbox and presents nothing while notifications are turned off", async () => {
  const { phone, presentNotification, referCase } = await createPhoneWithCase();
  await phone.runtime.preferences.setNotificationsEnabled(false);

  await referCase();

  expect(phone.userData.inbox.getInbox().entries).toHaveLength(1);
  expect(presentNotification).not.toHaveBeenCalled();
});

test("presents a status change from the background task of a closed app", async () => {
  const { phone, presentNotification } = await createPhoneWithCase();
  phone.replaceProcess();
  phone.api.state.updateCase(CASE_ID, { status: "referred" });

  await phone.device.controls.runBackgroundTask();

  expect(presentNotification).toHaveBeenCalledTimes(1);
});

test("sends a read mark made offline, and leaves later entries of the case unread", async () => {
  const { phone, referCase } = await createPhoneWithCase();
  await referCase();
  phone.setOnline(false);
  await phone.userData.inbox.markCaseRead(CASE_ID);
  phone.api.state.updateCase(CASE_ID, { status: "in_progress" });
  await phone.launchApp();

  await reconnectPhone(phone);

  expect(getUnreadEntries(phone.api.state.notifications)).toMatchObject([
    { status: "in_progress" },
  ]);
});

test("sends read marks in requests of at most 200 IDs", async () => {
  const { phone } = await createPhoneWithCase({
    notifications: buildNotifications(250),
  });

  await phone.userData.inbox.markAllRead();
  await phone.syncNow();

  const requests = phone.api.getRequests("POST /notifications/read");
  expect(requests.map(({ body }) => body.ids.length)).toEqual([200, 50]);
});

test("downloads only the first page when the older entries are stored", async () => {
  const { phone, referCase } = await createPhoneWithCase({
    notifications: buildNotifications(250),
  });
  const requestCount = phone.api.getRequests("GET /notifications").length;

  await referCase();

  expect(phone.api.getRequests("GET /notifications")).toHaveLength(
    requestCount + 1,
  );
  expect(phone.userData.inbox.getInbox().entries).toEqual(
    phone.api.state.notifications,
  );
});

test("downloads older entries again after they were read on another phone", async () => {
  const { phone, referCase } = await createPhoneWithCase({
    notifications: buildNotifications(30),
  });
  phone.api.state.notifications.at(-1).readAt = new Date().toISOString();

  await referCase();

  expect(phone.userData.inbox.getInbox().entries).toEqual(
    phone.api.state.notifications,
  );
});
