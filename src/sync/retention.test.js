import { DAY_MS } from "~/domain/clock";

import { createPhone } from "../../test/createPhone";
import { buildCase, buildDraft, buildNotification } from "../../test/factories";
import { buildJsonResponse } from "../../test/fakeApi/responses";
import {
  expireSession,
  getStoredKeys,
  HOUR_MS,
  shiftWallClock,
  submitCase,
} from "../../test/phoneActions";

function buildEndedCase(ageMs) {
  return buildCase({
    status: "resolved",
    endedAt: new Date(Date.now() - ageMs).toISOString(),
  });
}

async function createOfflinePhoneAnHourBeforePurge() {
  const caseRecord = buildEndedCase(30 * DAY_MS - HOUR_MS);
  const notifications = [buildNotification({ caseId: caseRecord.id })];
  const phone = await createPhone({
    cases: [caseRecord],
    notifications,
    isOnline: false,
  });
  return { phone, caseId: caseRecord.id };
}

test("keeps a case until 30 days after it ended", async () => {
  const { phone } = await createOfflinePhoneAnHourBeforePurge();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getStoredKeys(phone, "cases")).toHaveLength(1);
});

test("deletes a case and its notifications 30 days after it ended, while offline", async () => {
  const { phone } = await createOfflinePhoneAnHourBeforePurge();

  shiftWallClock(HOUR_MS);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getStoredKeys(phone, "cases")).toEqual([]);
  expect(phone.userData.inbox.getInbox().entries).toEqual([]);
});

test("keeps the unsent addendum of a deleted case", async () => {
  const { phone, caseId } = await createOfflinePhoneAnHourBeforePurge();
  await phone.userData.caseActions.addAddendum({ caseId, text: "Update" });

  shiftWallClock(HOUR_MS);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getStoredKeys(phone, "outbox")).toHaveLength(1);
});

test("deletes the ended cases of a user who has not signed in again", async () => {
  const { phone } = await createOfflinePhoneAnHourBeforePurge();
  await expireSession(phone);

  await phone.launchApp();
  await jest.advanceTimersByTimeAsync(0);

  expect(getStoredKeys(phone, "cases")).toEqual([]);
});

test("purges no draft, queued case or open case when the clock jumps a year ahead", async () => {
  const phone = await createPhone({
    cases: [buildCase()],
    drafts: [buildDraft()],
    isOnline: false,
  });
  await submitCase(phone);

  shiftWallClock(365 * DAY_MS);
  await phone.launchApp();
  phone.setOnline(true);
  await phone.signIn("police");

  expect(phone.userData.drafts.getRecords()).toHaveLength(1);
  expect(phone.userData.cases.getCases()).toHaveLength(2);
});

test.each([
  ["ahead", 365 * DAY_MS],
  ["behind", -365 * DAY_MS],
])(
  "counts the 30 days on the server's clock when the phone's is a year %s",
  async (_, offsetMs) => {
    const [recentCase, oldCase] = [
      buildEndedCase(DAY_MS),
      buildEndedCase(31 * DAY_MS),
    ];
    const headers = { Date: new Date().toUTCString() };
    shiftWallClock(offsetMs);
    const phone = await createPhone({
      role: null,
      cases: [recentCase, oldCase],
    });
    phone.api.setRoute("GET /sync", (request) =>
      buildJsonResponse(
        phone.api.defaultRoutes["GET /sync"](request),
        200,
        headers,
      ),
    );

    await phone.signIn("police");
    await phone.syncNow();

    expect(phone.userData.cases.getCases()).toEqual([recentCase]);
  },
);

test.each([
  [23, 1],
  [24, 0],
  [-24, 0],
])(
  "%i hours after a coordinator fetched a case and a queue page, %i of each remain",
  async (hourCount, expectedCount) => {
    const caseRecord = buildCase();
    const phone = await createPhone({
      role: "coordinator",
      cases: [caseRecord],
    });
    await phone.userData.caseActions.openCase(caseRecord.id);
    await phone.userData.offlineCopies.saveRecord({
      id: "queue",
      fetchedAt: Date.now(),
    });

    shiftWallClock(hourCount * HOUR_MS);
    await phone.signIn("coordinator");

    expect(getStoredKeys(phone, "cases")).toHaveLength(expectedCount);
    expect(getStoredKeys(phone, "offlineCopies")).toHaveLength(expectedCount);
  },
);
