import {
  buildAddendum,
  buildCase,
  buildNotification,
  buildReferral,
  buildStatusEvent,
} from "../factories";
import { buildErrorBody } from "./responses";

// Each returns the changed fields of the case, or null for a conflict.
const ITEM_HANDLERS = {
  case_view: () => ({}),
  referral({ payload, caseRecord, state }) {
    const service = state.services.find(({ id }) => id === payload.serviceId);
    const referral = buildReferral({
      ...payload,
      ...(service && {
        serviceName: service.name,
        servicePhone: service.phone,
      }),
    });
    return { referrals: [...caseRecord.referrals, referral] };
  },
  addendum: ({ payload, caseRecord, author }) => ({
    addenda: [...caseRecord.addenda, buildAddendum({ ...payload, ...author })],
  }),
  status_event: ({ payload, caseRecord, author }) =>
    payload.from === caseRecord.status
      ? {
          status: payload.to,
          statusEvents: [
            ...caseRecord.statusEvents,
            buildStatusEvent({ ...payload, ...author }),
          ],
        }
      : null,
  referral_outcome({ payload, caseRecord: { referrals } }) {
    const index = referrals.findIndex(({ id }) => id === payload.referralId);
    if (referrals[index].outcome !== payload.from) return null;
    return {
      referrals: referrals.with(index, {
        ...referrals[index],
        outcome: payload.to,
      }),
    };
  },
};

function createCase(state, payload, user, author) {
  const caseId = payload.id;
  state.saveCase(
    buildCase({
      ...payload,
      createdBy: user.id,
      createdByName: user.displayName,
      statusEvents: [
        buildStatusEvent({ ...author, caseId, from: "draft", to: "queued" }),
        buildStatusEvent({
          ...author,
          caseId,
          from: "queued",
          to: "submitted",
        }),
      ],
    }),
  );
  state.notifications.unshift(
    buildNotification({ caseId, status: "submitted" }),
  );
}

function applyItem(state, user, item) {
  const { entity, payload } = item;
  if (state.appliedItems.some(({ id }) => id === item.id)) {
    return { status: "duplicate" };
  }
  const forcedResult = state.getForcedResult(item);
  if (forcedResult) return forcedResult;

  const author = { byUserId: user.id, byUserName: user.displayName };
  if (entity === "case") {
    if (state.cases.has(payload.id)) return { status: "duplicate" };
    createCase(state, payload, user, author);
  } else {
    const caseRecord = state.cases.get(payload.caseId);
    if (!caseRecord) {
      return { status: "rejected", error: buildErrorBody("not_found") };
    }
    const changes = ITEM_HANDLERS[entity]({
      payload,
      caseRecord,
      author,
      state,
    });
    if (!changes) {
      return { status: "rejected", error: buildErrorBody("conflict") };
    }
    if (entity !== "case_view") state.updateCase(caseRecord.id, changes);
  }
  state.appliedItems.push(item);
  return { status: "applied" };
}

export function applyOutbox(state, { body, user }) {
  const blockedCaseIds = new Set();
  const changedCaseIds = new Set();

  const results = body.items.map((item) => {
    const caseId = item.payload.caseId ?? item.payload.id;
    const result = blockedCaseIds.has(caseId)
      ? { status: "failed", error: buildErrorBody("dependency_failed") }
      : applyItem(state, user, item);
    if (
      result.status === "failed" ||
      (result.error && item.entity === "case")
    ) {
      blockedCaseIds.add(caseId);
    }
    if (!result.error && item.entity !== "case_view") {
      changedCaseIds.add(caseId);
    }
    return { id: item.id, ...result };
  });
  return {
    results,
    cases: [...changedCaseIds].map((caseId) => state.cases.get(caseId)),
  };
}
