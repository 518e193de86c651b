import { randomUUID } from "node:crypto";

import { getNextStatuses } from "~/domain/caseStatus";
import { getTimestamp } from "~/domain/clock";
import { applyPendingChanges } from "~/domain/pendingChanges";

import { buildDraft } from "../factories";

/** Part of every text that a simulated user types, so that a leak can be found. */
export const MARKER = "confidential-marker";

const OPEN_STATUSES = ["submitted", "under_review", "referred", "in_progress"];

/** The author is part of the narrative, so that a case sent under another user is detected. */
export const buildNarrative = (caseId, userId) =>
  `${MARKER} 🚑 ${caseId} ${userId}`;

const buildUniqueText = () => `${MARKER} ${randomUUID()}`;

function addAddendum({ userData, expectedWrites }, caseId) {
  const text = buildUniqueText();
  return expectedWrites.trackWrite([`addendum ${text}`], () =>
    userData.caseActions.addAddendum({ caseId, text }),
  );
}

function submitDraft(
  { userData, expectedWrites },
  { id, discipline, values },
  overrides,
) {
  expectedWrites.requireCase(id);
  return userData.drafts.submitDraft({
    id,
    discipline,
    ...values,
    ...overrides,
  });
}

async function recordAssessment(context) {
  const {
    userData,
    user,
    phone,
    random,
    services,
    expectedWrites,
    needsMoreCases,
  } = context;
  if (!needsMoreCases()) return;
  const caseId = randomUUID();
  const values = {
    encounterAt: getTimestamp(phone.clock),
    narrative: buildNarrative(caseId, user.id),
    subjectName: MARKER,
    locationNote: MARKER,
    disposition: random.pickItem(["diverted", "transported"]),
    // The server rejects a case without needs, which the responder must then correct.
    needs: random.getBoolean(0.05) ? [] : ["housing"],
  };
  const draft = buildDraft({ id: caseId, discipline: user.discipline, values });
  await userData.drafts.saveDraft(draft);
  await submitDraft(context, draft);

  const chosenServices = services.slice(0, random.getInteger(3));
  await expectedWrites.trackWrite(
    chosenServices.map(({ id }) => `referral ${caseId} ${id}`),
    () =>
      userData.caseActions.addReferrals({
        caseId,
        services: chosenServices,
        note: MARKER,
      }),
  );
}

/** Corrects each rejected case, and submits each draft that a fault left behind. */
export async function finishAssessments(context) {
  const { drafts, outbox } = context.userData;
  for (const item of outbox.getItems().filter(({ isRejected }) => isRejected)) {
    await drafts.reopenCase(item.caseId);
  }
  for (const draft of drafts.getRecords()) {
    await submitDraft(context, draft, { needs: ["housing"] });
  }
}

async function actAsResponder(context) {
  const { userData, user, random, expectedWrites } = context;
  await finishAssessments(context);
  for (let count = random.getInteger(4); count > 0; count--) {
    await recordAssessment(context);
  }

  const queuedCases = userData.outbox
    .getItems()
    .filter(({ entity }) => entity === "case")
    .map(({ payload }) => payload);
  const caseId = random.pickItem(
    random.getBoolean(0.5) ? queuedCases : userData.cases.getRecords(),
  )?.id;
  if (!caseId) return;
  await expectedWrites.trackWrite([`view ${caseId} ${user.id}`], () =>
    userData.caseActions.openCase(caseId),
  );
  await userData.inbox.markCaseRead(caseId);
  if (random.getBoolean(0.5)) await addAddendum(context, caseId);
}

// Every coordinator takes the first case of a queue, so that their changes conflict.
async function actAsCoordinator(context) {
  const { userData, user, random, expectedWrites } = context;
  const { api, cases, outbox, caseActions, conflicts } = userData;
  for (const { id } of conflicts.getRecords()) {
    await conflicts.dismissConflict(id);
  }

  const query = { status: [random.pickItem(OPEN_STATUSES)], limit: 1 };
  const { items } = await api
    .GET("/cases", { params: { query } })
    .catch(() => ({ items: cases.getCases().slice(-3) }));
  const caseId = random.pickItem(items)?.id;
  if (!caseId) return;
  await caseActions.openCase(caseId);

  const pendingItems = outbox
    .getItems()
    .filter((item) => item.caseId === caseId);
  const caseRecord = applyPendingChanges(
    cases.getCase(caseId),
    pendingItems,
    user,
  );
  if (!caseRecord) return;

  const nextStatus = random.pickItem(getNextStatuses(caseRecord.status));
  if (nextStatus) {
    const note = buildUniqueText();
    await expectedWrites.trackWrite([`status ${note}`], () =>
      caseActions.changeStatus({
        caseId,
        from: caseRecord.status,
        to: nextStatus,
        note,
      }),
    );
  }
  for (const { id: referralId, outcome: from } of caseRecord.referrals) {
    await caseActions.recordOutcome({
      caseId,
      referralId,
      from,
      to: from === "completed" ? "no_show" : "completed",
    });
  }
  if (random.getBoolean(0.3)) await addAddendum(context, caseId);
}

export const ROLE_ACTIONS = {
  responder: actAsResponder,
  coordinator: actAsCoordinator,
};
