import { DAY_MS, MINUTE_MS } from "~/domain/clock";

import { createPhone } from "../../test/createPhone";
import {
  buildCase,
  buildDraft,
  buildService,
  PASSWORD,
} from "../../test/factories";
import { buildErrorResponse } from "../../test/fakeApi/responses";
import {
  expireSession,
  getBatchSizes,
  HOUR_MS,
  reconnectPhone,
  shiftWallClock,
  submitCase,
} from "../../test/phoneActions";

test("restores the session after a relaunch while offline", async () => {
  const phone = await createPhone({ isOnline: false });

  await phone.launchApp();

  expect(phone.getSession()).toMatchObject({
    status: "signedIn",
    user: phone.profile,
  });
});

test("ignores a session that the keychain kept over a reinstall", async () => {
  const phone = await createPhone();
  phone.device.controls.getState().keyValueItems.clear();

  await phone.launchApp();

  expect(phone.getSession()).toMatchObject({
    status: "signedOut",
    expiredUser: null,
  });
});

test("keeps one device ID across launches and users", async () => {
  const phone = await createPhone();
  await phone.launchApp();
  await phone.signIn("fire");

  const deviceIds = phone.api
    .getRequests()
    .map(({ headers }) => headers.get("X-Device-Id"));

  expect([...new Set(deviceIds)]).toEqual([
    expect.stringMatching(/^[\da-f-]{36}$/),
  ]);
});

describe("expiry", () => {
  test("is announced 30 minutes ahead", async () => {
    const phone = await createPhone();
    shiftWallClock(12 * HOUR_MS - 31 * MINUTE_MS);

    await jest.advanceTimersByTimeAsync(45_000);
    expect(phone.getSession().isExpiringSoon).toBe(false);

    await jest.advanceTimersByTimeAsync(15_000);
    expect(phone.getSession().isExpiringSoon).toBe(true);
  });

  test.each([
    ["ahead", 365 * DAY_MS],
    ["behind", -365 * DAY_MS],
  ])("does not come early when the clock is a year %s", async (_, offsetMs) => {
    shiftWallClock(offsetMs);
    const phone = await createPhone();

    shiftWallClock(11 * HOUR_MS);
    await phone.launchApp();

    expect(phone.getSession().status).toBe("signedIn");
  });

  test("is not postponed by setting the clock back", async () => {
    const phone = await createPhone();
    shiftWallClock(12 * HOUR_MS - MINUTE_MS);
    await phone.launchApp();

    shiftWallClock(-6 * HOUR_MS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(phone.getSession().endReason).toBe("session_expired");
  });

  test("comes at launch if the clock reads earlier than the sign-in", async () => {
    const phone = await createPhone();

    shiftWallClock(-DAY_MS);
    await phone.launchApp();

    expect(phone.getSession().endReason).toBe("session_expired");
  });
});

describe("signing in again before expiry", () => {
  test("starts a new 12 hours and keeps the open data", async () => {
    const phone = await createPhone();
    const { userData } = phone;
    shiftWallClock(11.75 * HOUR_MS);
    await phone.runtime.session.checkExpiry();

    await phone.signIn("police");

    expect(phone.getSession()).toMatchObject({
      expiresAt: Date.now() + 12 * HOUR_MS,
      isExpiringSoon: false,
    });
    expect(phone.userData).toBe(userData);
  });

  test("ignores a late refusal of the previous token", async () => {
    const phone = await createPhone();
    phone.api.setRoute("GET /teams", async () => {
      await phone.signIn("police");
      return buildErrorResponse("session_revoked", 401);
    });

    await expect(phone.userData.api.GET("/teams")).rejects.toThrow(
      "session_revoked",
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getSession().status).toBe("signedIn");
  });
});

describe("a form that is open at expiry", () => {
  async function expireWithOpenForm() {
    const phone = await createPhone();
    const releaseSession = phone.runtime.session.holdSession();
    await expireSession(phone);
    return { phone, releaseSession };
  }

  test("can be queued, and is sent only after the next sign-in", async () => {
    const { phone } = await expireWithOpenForm();

    const caseId = await submitCase(phone);
    expect(getBatchSizes(phone)).toEqual([]);

    await phone.signIn("police");
    expect(phone.api.state.cases.has(caseId)).toBe(true);
  });

  test("delays the sign-out until it closes", async () => {
    const { phone, releaseSession } = await expireWithOpenForm();
    expect(phone.getSession().status).toBe("finishing");

    releaseSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getSession()).toMatchObject({
      status: "signedOut",
      endReason: "session_expired",
    });
  });

  test("can be replaced by the referral picker", async () => {
    const { phone, releaseSession } = await expireWithOpenForm();

    releaseSession();
    phone.runtime.session.holdSession();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getSession().status).toBe("finishing");
  });
});

describe("recording an assessment after expiry", () => {
  async function startRestrictedMode() {
    const phone = await createPhone({
      cases: [buildCase()],
      drafts: [buildDraft()],
      services: [buildService()],
      isOnline: false,
    });
    const earlierCaseId = await submitCase(phone);
    await expireSession(phone);
    await phone.runtime.session.startRestrictedMode();
    return { phone, earlierCaseId };
  }

  test("starts locked, and opens with the password", async () => {
    const { phone } = await startRestrictedMode();

    expect(phone.runtime.lock.getState().isLocked).toBe(true);
    expect(await phone.runtime.lock.unlockWithPassword(PASSWORD)).toBe(true);
  });

  test("loads the services and no earlier case, draft or outbox item", async () => {
    const { phone } = await startRestrictedMode();
    await phone.syncNow();

    const { cases, drafts, outbox, inbox, services } = phone.userData;
    expect(
      [cases, drafts, outbox, inbox].flatMap((store) => store.getRecords()),
    ).toEqual([]);
    expect(services.getRecords()).toHaveLength(1);
  });

  test("sends nothing when the connection returns", async () => {
    const { phone } = await startRestrictedMode();
    await submitCase(phone);

    await reconnectPhone(phone);
    await phone.device.controls.runBackgroundTask();

    expect(getBatchSizes(phone)).toEqual([]);
  });

  test("queues the case after the earlier ones, for the next sign-in", async () => {
    const { phone, earlierCaseId } = await startRestrictedMode();
    const caseId = await submitCase(phone);
    await phone.runtime.session.endRestrictedMode();

    phone.setOnline(true);
    await phone.signIn("police");

    expect(
      phone.api.state.appliedItems.map(({ payload }) => payload.id),
    ).toEqual([earlierCaseId, caseId]);
  });

  test.each([
    ["a coordinator", "coordinator", expireSession],
    [
      "a revoked responder",
      "police",
      ({ runtime }) => runtime.session.revokeSession("session_revoked"),
    ],
  ])("is not available to %s", async (_, role, endSession) => {
    const phone = await createPhone({ role });
    await endSession(phone);

    await phone.runtime.session.startRestrictedMode();

    expect(phone.getSession().status).toBe("signedOut");
  });
});
