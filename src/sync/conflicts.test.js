import { createPhone } from "../../test/createPhone";
import { buildCase, buildReferral } from "../../test/factories";
import { throwNetworkError } from "../../test/fakeApi/responses";
import { reconnectPhone } from "../../test/phoneActions";

const referral = buildReferral();

async function openCaseAndDisconnect() {
  const caseRecord = buildCase({
    status: "under_review",
    referrals: [referral],
  });
  const phone = await createPhone({ role: "coordinator", cases: [caseRecord] });
  await phone.userData.caseActions.openCase(caseRecord.id);
  phone.setOnline(false);
  return { phone, caseId: caseRecord.id };
}

async function queueConflictingStatus() {
  const { phone, caseId } = await openCaseAndDisconnect();
  await phone.userData.caseActions.changeStatus({
    caseId,
    from: "under_review",
    to: "referred",
  });
  phone.api.state.updateCase(caseId, { status: "closed_no_contact" });
  return { phone, caseId };
}

test("drops a conflicting status change and stores the server's status", async () => {
  const { phone, caseId } = await queueConflictingStatus();

  await reconnectPhone(phone);

  expect(phone.userData.outbox.getItems()).toEqual([]);
  expect(phone.userData.cases.getCase(caseId).status).toBe("closed_no_contact");
});

test("keeps the notice of a conflict across a relaunch", async () => {
  const { phone, caseId } = await queueConflictingStatus();
  await reconnectPhone(phone);

  await phone.launchApp();

  expect(phone.userData.conflicts.getRecords()).toMatchObject([
    { caseId, attemptedValue: "referred", currentValue: "closed_no_contact" },
  ]);
});

test("keeps a conflicting item until the server's value is downloaded", async () => {
  const { phone } = await queueConflictingStatus();
  phone.api.setRoute("GET /cases/{id}", throwNetworkError);

  await reconnectPhone(phone);

  expect(phone.userData.outbox.getItems()).toMatchObject([
    { isRejected: false },
  ]);
});

test("reports the server's outcome after a conflicting referral outcome", async () => {
  const { phone, caseId } = await openCaseAndDisconnect();
  await phone.userData.caseActions.recordOutcome({
    caseId,
    referralId: referral.id,
    from: "pending",
    to: "completed",
  });
  phone.api.state.updateCase(caseId, {
    referrals: [{ ...referral, outcome: "no_show" }],
  });

  await reconnectPhone(phone);

  expect(phone.userData.conflicts.getRecords()).toMatchObject([
    { entity: "referral_outcome", currentValue: "no_show" },
  ]);
});
