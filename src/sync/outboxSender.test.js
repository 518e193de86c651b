import { createPhone } from "../../test/createPhone";
import { buildAssessment, buildCase, buildService } from "../../test/factories";
import {
  buildCaptivePortalResponse,
  buildErrorResponse,
  buildJsonResponse,
  throwNetworkError,
  withholdResponse,
} from "../../test/fakeApi/responses";
import {
  acceptAllItems,
  FAILED,
  forceItemResult,
  getBatchSizes,
  getStoredKeys,
  HOUR_MS,
  reconnectPhone,
  shiftWallClock,
  submitCase,
} from "../../test/phoneActions";

test("sends a case that was queued offline after a relaunch and a reconnection", async () => {
  const phone = await createPhone({ isOnline: false });
  const caseId = await submitCase(phone);
  await phone.launchApp();

  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.userData.cases.getCase(caseId).status).toBe("submitted");
  expect(getStoredKeys(phone, "outbox")).toEqual([]);
});

test("keeps the queue order across a relaunch and a clock change", async () => {
  const phone = await createPhone({ isOnline: false });
  shiftWallClock(HOUR_MS);
  const caseId = await submitCase(phone);
  await phone.userData.caseActions.addReferrals({
    caseId,
    services: [buildService()],
  });
  shiftWallClock(-HOUR_MS);
  await phone.launchApp();
  await phone.userData.caseActions.addAddendum({ caseId, text: "Update" });

  await reconnectPhone(phone);

  expect(phone.api.state.appliedItems.map(({ entity }) => entity)).toEqual([
    "case",
    "referral",
    "addendum",
  ]);
});

test("replays an item with the same ID after its response is lost", async () => {
  const phone = await createPhone();
  phone.api.setRoute("POST /outbox", (request) => {
    phone.api.defaultRoutes["POST /outbox"](request);
    throwNetworkError();
  });
  await submitCase(phone);

  phone.api.setRoute("POST /outbox");
  await jest.advanceTimersByTimeAsync(5_000);

  const [firstRequest, secondRequest] = phone.api.getRequests("POST /outbox");
  expect(secondRequest.body).toEqual(firstRequest.body);
  expect(phone.userData.outbox.getItems()).toEqual([]);
});

test("sends an item once when 20 syncs are requested at the same time", async () => {
  const phone = await createPhone({ isOnline: false });
  await submitCase(phone);
  phone.setOnline(true);

  await Promise.all(Array.from({ length: 20 }, phone.userData.sync.retryNow));

  expect(getBatchSizes(phone)).toEqual([1]);
});

test("splits a backlog into batches of 50", async () => {
  const phone = await createPhone({ isOnline: false });
  for (let index = 0; index < 120; index++) await submitCase(phone);

  await reconnectPhone(phone);

  expect(getBatchSizes(phone)).toEqual([50, 50, 20]);
});

test("splits maximum-size cases by their size in bytes", async () => {
  const phone = await createPhone({ isOnline: false });
  for (let index = 0; index < 40; index++) {
    await submitCase(phone, { narrative: "🚑".repeat(4000) });
  }

  await reconnectPhone(phone);

  expect(getBatchSizes(phone)).toEqual([15, 15, 10]);
});

test("sends one item after a timeout, then doubles the batch size", async () => {
  const phone = await createPhone({ isOnline: false });
  for (let index = 0; index < 7; index++) await submitCase(phone);
  phone.api.setRoute("POST /outbox", withholdResponse);
  phone.setOnline(true);
  await jest.advanceTimersByTimeAsync(15_000);

  phone.api.setRoute("POST /outbox");
  await jest.advanceTimersByTimeAsync(5_000);

  expect(getBatchSizes(phone)).toEqual([7, 1, 2, 4]);
});

test("holds back the later items of a failed case, and sends other cases", async () => {
  const phone = await createPhone();
  forceItemResult(phone, FAILED);
  const caseId = await submitCase(phone);
  acceptAllItems(phone);

  await phone.userData.caseActions.addAddendum({ caseId, text: "Update" });
  const otherCaseId = await submitCase(phone);

  expect([...phone.api.state.cases.keys()]).toEqual([otherCaseId]);
  expect(phone.userData.outbox.getItems()).toMatchObject([
    { entity: "case", attempts: 1 },
    { entity: "addendum", attempts: 0 },
  ]);
});

test("still downloads changes when the server refuses a batch", async () => {
  const phone = await createPhone({
    routes: { "POST /outbox": () => buildErrorResponse("internal_error", 500) },
  });
  const caseRecord = buildCase();
  phone.api.state.saveCase(caseRecord);

  await phone.userData.drafts.submitDraft(buildAssessment());
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.userData.cases.getCases()).toEqual([caseRecord]);
});

test("delivers control characters, a lone surrogate and emoji through storage", async () => {
  const narrative = "NUL \u0000, bell \u0007, surrogate \ud83d, emoji 🚑";
  const phone = await createPhone({ isOnline: false });
  const caseId = await submitCase(phone, { narrative });
  await phone.launchApp();

  await reconnectPhone(phone);

  expect(phone.api.state.cases.get(caseId).narrative).toBe(narrative);
});

test("sends a referral to a service that has left the directory", async () => {
  const service = buildService();
  const phone = await createPhone({ services: [service], isOnline: false });
  const caseId = await submitCase(phone);
  await phone.userData.caseActions.addReferrals({
    caseId,
    services: [service],
  });
  phone.api.state.setServices([]);

  await reconnectPhone(phone);

  expect(phone.userData.cases.getCase(caseId).referrals).toMatchObject([
    { serviceId: service.id },
  ]);
});

test.each([
  ["200 with HTML", () => buildCaptivePortalResponse(200)],
  ["401 with HTML", () => buildCaptivePortalResponse(401)],
  ["401 with other JSON", () => buildJsonResponse({ error: "Log in" }, 401)],
  ["200 with other JSON", () => ({ isCaptive: true })],
  ["200 with no results", () => ({ results: [], cases: [] })],
  ["204", () => undefined],
])(
  "keeps the item and the session when a captive portal answers %s",
  async (_, handler) => {
    const phone = await createPhone({ routes: { "POST /outbox": handler } });

    await submitCase(phone);

    expect(phone.getSession().status).toBe("signedIn");
    expect(phone.userData.outbox.getItems()).toMatchObject([
      { isRejected: false, lastError: { code: "unexpected_response" } },
    ]);
  },
);
