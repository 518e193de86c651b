/**
 * @typedef {import("~/network/apiTypes").components["schemas"]} Schemas
 * @typedef {import("./outboxItems").OutboxItem} OutboxItem
 */

function buildPendingEntry(item, user, fields) {
  return {
    id: item.id,
    caseId: item.caseId,
    byUserId: user.id,
    byUserName: user.displayName,
    at: item.createdAt,
    isPending: true,
    ...fields,
  };
}

function buildQueuedCase(item, user) {
  return {
    lat: null,
    lng: null,
    locationNote: "",
    incidentNumber: null,
    subjectName: null,
    subjectAgeRange: "unknown",
    subjectContact: null,
    consent: false,
    narrative: "",
    ...item.payload,
    agencyId: user.agencyId,
    teamId: user.teamId,
    teamName: user.teamName,
    createdBy: user.id,
    createdByName: user.displayName,
    status: "queued",
    submittedAt: null,
    resolvedAt: null,
    endedAt: null,
    updatedAt: item.createdAt,
    version: 0,
    referrals: [],
    statusEvents: [
      buildPendingEntry(item, user, { from: "draft", to: "queued", note: "" }),
    ],
    addenda: [],
  };
}

function appendIfAbsent(entries, entry) {
  return entries.some(({ id }) => id === entry.id)
    ? entries
    : [...entries, entry];
}

function getStatusAfter(status, { entity, payload, isRejected }) {
  const isApplicable =
    entity === "status_event" && !isRejected && payload.from === status;
  return isApplicable ? payload.to : status;
}

// Each reducer is idempotent, because the server's copy can arrive before the item's acknowledgment.
const REDUCERS = {
  referral: (
    caseRecord,
    { payload, serviceName, servicePhone, createdAt },
  ) => ({
    referrals: appendIfAbsent(caseRecord.referrals, {
      ...payload,
      serviceName,
      servicePhone,
      outcome: "pending",
      updatedAt: createdAt,
      isPending: true,
    }),
  }),
  addendum: (caseRecord, item, user) => ({
    addenda: appendIfAbsent(
      caseRecord.addenda,
      buildPendingEntry(item, user, item.payload),
    ),
  }),
  status_event: (caseRecord, item, user) => {
    const status = getStatusAfter(caseRecord.status, item);
    if (status === caseRecord.status) return {};
    const statusEvent = buildPendingEntry(item, user, item.payload);
    return { status, statusEvents: [...caseRecord.statusEvents, statusEvent] };
  },
  referral_outcome: (caseRecord, { payload }) => ({
    referrals: caseRecord.referrals.map((referral) =>
      referral.id === payload.referralId && referral.outcome === payload.from
        ? { ...referral, outcome: payload.to, isPending: true }
        : referral,
    ),
  }),
};

function getSyncFlags(items) {
  return {
    isPending: items.length > 0,
    isFlagged: items.some((item) => item.isFlagged),
  };
}

/**
 * Returns the server's copy with the unsent changes applied, or null if the phone has neither a
 * copy nor a queued `case` item.
 *
 * @param {Schemas["Case"] | undefined} serverCopy
 * @param {OutboxItem[]} items The changes to this case, in queue order.
 * @param {Schemas["Profile"]} user
 */
export function applyPendingChanges(serverCopy, items, user) {
  if (items.length === 0) return serverCopy ?? null;
  const caseItem = items.find((item) => item.entity === "case");
  if (!serverCopy && !caseItem) return null;

  return items
    .filter((item) => item.entity in REDUCERS && !item.isRejected)
    .reduce(
      (caseRecord, item) => ({
        ...caseRecord,
        ...REDUCERS[item.entity](caseRecord, item, user),
      }),
      {
        ...(serverCopy ?? buildQueuedCase(caseItem, user)),
        ...getSyncFlags(items),
      },
    );
}

/**
 * Returns a queue row with the status of a newer `serverCopy` and of the unsent `items`.
 *
 * @param {Schemas["CaseSummary"]} summary
 * @param {Schemas["Case"] | undefined} serverCopy
 * @param {OutboxItem[]} items
 */
export function updateSummary(summary, serverCopy, items) {
  const { status } =
    serverCopy?.version > summary.version ? serverCopy : summary;
  if (status === summary.status && items.length === 0) return summary;
  return {
    ...summary,
    ...getSyncFlags(items),
    status: items.reduce(getStatusAfter, status),
  };
}
