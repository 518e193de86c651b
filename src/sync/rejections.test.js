import { createPhone } from "../../test/createPhone";
import {
  buildAssessment,
  buildCase,
  buildDraft,
  buildService,
} from "../../test/factories";
import { withholdResponse } from "../../test/fakeApi/responses";
import {
  acceptAllItems,
  forceItemResult,
  getBatchSizes,
  getStoredKeys,
  HOUR_MS,
  reconnectPhone,
  REJECTED,
  shiftWallClock,
  submitCase,
} from "../../test/phoneActions";

async function createPhoneWithRejectedCase() {
  const phone = await createPhone();
  forceItemResult(phone, REJECTED);
  const caseId = await submitCase(phone, { narrative: "Original" });
  await phone.userData.caseActions.addReferrals({
    caseId,
    services: [buildService()],
  });
  await phone.syncNow();
  acceptAllItems(phone);
  return { phone, caseId };
}

test("applies four cases of a batch and flags the invalid one with its reason", async () => {
  const phone = await createPhone({ isOnline: false });
  const caseIds = [];
  for (let index = 0; index < 5; index++) caseIds.push(await submitCase(phone));
  forceItemResult(phone, REJECTED, ({ payload }) => payload.id === caseIds[2]);

  await reconnectPhone(phone);

  expect(phone.api.state.cases.size).toBe(4);
  expect(phone.userData.outbox.getItems()).toMatchObject([
    {
      caseId: caseIds[2],
      isFlagged: true,
      lastError: { code: "validation_failed" },
    },
  ]);
});

test("does not resend a rejected case or its referrals automatically", async () => {
  const { phone } = await createPhoneWithRejectedCase();

  await jest.advanceTimersByTimeAsync(15 * 60_000);

  expect(getBatchSizes(phone)).toEqual([1]);
});

test("resends a rejected case on Retry now", async () => {
  const { phone, caseId } = await createPhoneWithRejectedCase();

  await phone.userData.sync.retryNow();

  expect(phone.api.state.cases.get(caseId).referrals).toHaveLength(1);
});

test("does not resend a rejected case while it is being corrected", async () => {
  const { phone, caseId } = await createPhoneWithRejectedCase();
  await phone.userData.drafts.reopenCase(caseId);

  await phone.userData.sync.retryNow();

  expect(phone.api.state.cases.size).toBe(0);
});

test("sends the items that follow a rejected referral", async () => {
  const phone = await createPhone();
  const caseId = await submitCase(phone);
  forceItemResult(phone, REJECTED, ({ entity }) => entity === "referral");
  await phone.userData.caseActions.addReferrals({
    caseId,
    services: [buildService()],
  });
  await phone.syncNow();

  await phone.userData.caseActions.addAddendum({ caseId, text: "Update" });
  await phone.syncNow();

  expect(phone.api.state.cases.get(caseId).addenda).toHaveLength(1);
});

test("keeps the draft of a reopened case across a relaunch", async () => {
  const { phone, caseId } = await createPhoneWithRejectedCase();
  await phone.userData.drafts.reopenCase(caseId);

  await phone.launchApp();

  expect(phone.userData.drafts.getDraft(caseId).values.narrative).toBe(
    "Original",
  );
});

test("keeps the corrections when a case is reopened twice", async () => {
  const { phone, caseId } = await createPhoneWithRejectedCase();
  const { drafts } = phone.userData;
  await drafts.reopenCase(caseId);
  await drafts.saveDraft(
    buildDraft({ id: caseId, values: { narrative: "Corrected" } }),
  );

  await drafts.reopenCase(caseId);

  expect(drafts.getDraft(caseId).values.narrative).toBe("Corrected");
});

test("sends a resubmitted case before its referrals, with its first queuedAt", async () => {
  const { phone, caseId } = await createPhoneWithRejectedCase();
  const { queuedAt } = phone.userData.outbox.getCaseItem(caseId).payload;
  await phone.userData.drafts.reopenCase(caseId);
  shiftWallClock(HOUR_MS);

  await submitCase(phone, { id: caseId, narrative: "Corrected" });

  expect(phone.api.state.appliedItems).toMatchObject([
    { entity: "case", payload: { narrative: "Corrected", queuedAt } },
    { entity: "referral" },
  ]);
});

test("discards a case with its referrals, and keeps its views", async () => {
  const { phone, caseId } = await createPhoneWithRejectedCase();
  const { caseActions, outbox } = phone.userData;
  phone.setOnline(false);
  await caseActions.openCase(caseId);

  await outbox.discardItem(outbox.getCaseItem(caseId).id);

  expect(outbox.getItems()).toMatchObject([{ entity: "case_view" }]);
});

test("drops a view of a case that the server never received", async () => {
  const { phone, caseId } = await createPhoneWithRejectedCase();
  const { caseActions, outbox } = phone.userData;
  await caseActions.openCase(caseId);
  await outbox.discardItem(outbox.getCaseItem(caseId).id);

  await phone.syncNow();

  expect(outbox.getItems()).toEqual([]);
});

test("refuses to discard a view", async () => {
  const caseRecord = buildCase();
  const phone = await createPhone({ cases: [caseRecord], isOnline: false });
  const { caseActions, outbox } = phone.userData;
  await caseActions.openCase(caseRecord.id);

  await outbox.discardItem(outbox.getItems()[0].id);

  expect(outbox.getItems()).toHaveLength(1);
});

test("does not restore an item that was discarded during its request", async () => {
  const phone = await createPhone({
    routes: { "POST /outbox": withholdResponse },
  });
  const { drafts, outbox } = phone.userData;
  await drafts.submitDraft(buildAssessment());
  await jest.advanceTimersByTimeAsync(0);

  await outbox.discardItem(outbox.getItems()[0].id);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(getStoredKeys(phone, "outbox")).toEqual([]);
});
