import { createPhone } from "../../test/createPhone";
import { buildCase, buildDraft } from "../../test/factories";
import {
  acceptAllItems,
  expireSession,
  FAILED,
  forceItemResult,
  getStoredAccount,
  getStoredKeys,
  submitCase,
} from "../../test/phoneActions";

/** Creates a phone with one downloaded case, one draft, one queued case and one unsent view. */
async function createPhoneWithWork() {
  const caseRecord = buildCase();
  const phone = await createPhone({
    cases: [caseRecord],
    drafts: [buildDraft()],
  });
  forceItemResult(phone, FAILED);
  await submitCase(phone);
  await phone.userData.caseActions.openCase(caseRecord.id);
  await phone.syncNow();
  acceptAllItems(phone);
  return phone;
}

function getStoredState(phone) {
  const { token, verifier } = getStoredAccount(phone);
  return {
    hasToken: token !== null,
    hasVerifier: verifier !== null,
    hasCursor: getStoredKeys(phone, "metadata").length > 0,
    caseCount: getStoredKeys(phone, "cases").length,
    draftCount: getStoredKeys(phone, "drafts").length,
    itemCount: getStoredKeys(phone, "outbox").length,
  };
}

const EVERYTHING_BUT_TOKEN = {
  hasToken: false,
  hasVerifier: true,
  hasCursor: true,
  caseCount: 1,
  draftCount: 1,
  itemCount: 2,
};
const UNSENT_WORK_ONLY = {
  ...EVERYTHING_BUT_TOKEN,
  hasVerifier: false,
  hasCursor: false,
  caseCount: 0,
};

const refuseToken = (code) => (phone) => {
  phone.api.state.endSessions(code);
  return phone.syncNow();
};

async function enterFiveWrongPasswords({ runtime }) {
  for (let attempt = 0; attempt < 5; attempt++) {
    await runtime.lock.unlockWithPassword("wrong password");
  }
}

describe.each([
  [
    "expiry on the phone",
    expireSession,
    "session_expired",
    EVERYTHING_BUT_TOKEN,
  ],
  [
    "expiry on the server",
    refuseToken("session_expired"),
    "session_expired",
    EVERYTHING_BUT_TOKEN,
  ],
  [
    "revocation",
    refuseToken("session_revoked"),
    "session_revoked",
    UNSENT_WORK_ONLY,
  ],
  [
    "deactivation",
    refuseToken("user_deactivated"),
    "user_deactivated",
    UNSENT_WORK_ONLY,
  ],
  [
    "five wrong unlock passwords",
    enterFiveWrongPasswords,
    "too_many_unlock_attempts",
    UNSENT_WORK_ONLY,
  ],
  [
    "Sign out on the lock screen",
    ({ runtime }) => runtime.session.signOutKeepingUnsent(),
    null,
    UNSENT_WORK_ONLY,
  ],
])("after %s", (_, endSession, endReason, expectedState) => {
  let phone;

  beforeEach(async () => {
    phone = await createPhoneWithWork();
    await endSession(phone);
    await jest.advanceTimersByTimeAsync(0);
  });

  test("the user is signed out with the reason, also after a relaunch", async () => {
    const expectedSession = { status: "signedOut", endReason, userData: null };
    expect(phone.getSession()).toMatchObject(expectedSession);

    await phone.launchApp();

    expect(phone.getSession()).toMatchObject(expectedSession);
  });

  test("storage holds only what the event keeps", () => {
    expect(getStoredState(phone)).toEqual(expectedState);
  });

  test("the same user's next sign-in sends the outbox and restores the rest", async () => {
    await phone.signIn("police");

    expect(phone.api.state.appliedItems).toMatchObject([
      { entity: "case" },
      { entity: "case_view" },
    ]);
    expect(getStoredState(phone)).toMatchObject({
      caseCount: 2,
      draftCount: 1,
      itemCount: 0,
    });
  });
});

describe("Sign out in Settings", () => {
  test("is refused while unsent work exists and its loss is not confirmed", async () => {
    const phone = await createPhoneWithWork();

    expect(await phone.runtime.session.signOut()).toBe(false);
    expect(getStoredState(phone)).toEqual({
      ...EVERYTHING_BUT_TOKEN,
      hasToken: true,
    });
  });

  test("deletes everything except the unsent view once the loss is confirmed", async () => {
    const phone = await createPhoneWithWork();

    await phone.runtime.session.signOut({ isLossConfirmed: true });
    expect(getStoredState(phone)).toEqual({
      ...UNSENT_WORK_ONLY,
      draftCount: 0,
      itemCount: 1,
    });

    await phone.signIn("police");
    expect(phone.api.state.appliedItems).toMatchObject([
      { entity: "case_view" },
    ]);
  });

  test("revokes the session on the server", async () => {
    const phone = await createPhone();

    await phone.runtime.session.signOut();
    await jest.advanceTimersByTimeAsync(0);

    expect([...phone.api.state.sessions.values()]).toMatchObject([
      { endReason: "session_revoked" },
    ]);
  });

  test("works offline", async () => {
    const phone = await createPhone({ isOnline: false });

    await phone.runtime.session.signOut();

    expect(getStoredState(phone)).toMatchObject({
      hasToken: false,
      hasVerifier: false,
    });
  });

  test("stores nothing from a download that ends afterwards", async () => {
    const phone = await createPhone();
    const { cases } = phone.userData;
    await phone.runtime.session.signOut();

    await expect(cases.saveCases([buildCase()])).rejects.toThrow(
      "storage_write_failed",
    );
    expect(getStoredKeys(phone, "cases")).toEqual([]);
  });
});

test("the next user of a shared phone neither sees nor sends the previous user's data", async () => {
  const phone = await createPhoneWithWork();
  await expireSession(phone);

  await phone.signIn("fire");

  const { cases, drafts, outbox } = phone.userData;
  expect(
    [cases, drafts, outbox].flatMap((store) => store.getRecords()),
  ).toEqual([]);
  expect(phone.api.state.appliedItems).toEqual([]);
});

test("a previous user's client cannot send with the next user's token", async () => {
  const phone = await createPhone();
  const { api } = phone.userData;

  await phone.signIn("fire");

  await expect(api.GET("/me")).rejects.toMatchObject({
    code: "session_expired",
  });
});

test("a form that closes after a revocation still saves its draft", async () => {
  const phone = await createPhone();
  const { drafts } = phone.userData;
  await phone.runtime.session.revokeSession("session_revoked");

  await drafts.saveDraft(buildDraft());
  await phone.signIn("police");

  expect(phone.userData.drafts.getRecords()).toHaveLength(1);
});

test("downloads that a revocation failed to delete are deleted at the next launch", async () => {
  const phone = await createPhone({ cases: [buildCase()] });
  jest
    .spyOn(phone.device.keyValueStore, "deleteItems")
    .mockRejectedValueOnce(new Error("I/O error"));
  await phone.runtime.session.revokeSession("session_revoked");

  await phone.launchApp();

  expect(getStoredKeys(phone, "cases")).toEqual([]);
});

describe("a role change", () => {
  test("deletes the downloaded cases and the cursor", async () => {
    const phone = await createPhone({ cases: [buildCase()] });
    phone.api.state.updateUser(phone.profile.id, { role: "admin" });

    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.getSession().user.role).toBe("admin");
    expect(getStoredKeys(phone, "cases")).toEqual([]);
    expect(
      phone.api.getRequests("GET /sync").at(-1).query.since,
    ).toBeUndefined();
  });

  test("deletes the downloaded cases if it happens between two sessions", async () => {
    const phone = await createPhone({ cases: [buildCase()] });
    await expireSession(phone);
    phone.api.state.updateUser(phone.profile.id, { role: "admin" });

    await phone.signIn("police");

    expect(getStoredKeys(phone, "cases")).toEqual([]);
  });

  test("does not stop a case that was queued before it", async () => {
    const phone = await createPhoneWithWork();
    phone.api.state.updateUser(phone.profile.id, { role: "coordinator" });

    await phone.syncNow();
    await jest.advanceTimersByTimeAsync(0);

    expect(phone.api.state.cases.size).toBe(2);
  });
});
