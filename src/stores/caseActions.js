import { getTimestamp } from "~/domain/clock";
import { fetchCase } from "~/sync/fetchCase";

/** Creates the actions on a submitted or queued case. A change resolves once it is in the outbox. */
export function createCaseActions(context, sync) {
  const { role, cases, outbox, connectivity, device, clock } = context;
  const { createUuid } = device.crypto;

  async function queueItems(entity, itemFields) {
    await outbox.appendItems(
      itemFields.map((fields) => ({
        ...fields,
        entity,
        caseId: fields.payload.caseId,
      })),
    );
    sync.requestSync();
  }

  const queueItem = (entity, payload) => queueItems(entity, [{ payload }]);
  const hasLocalCopy = (caseId) =>
    Boolean(cases.getCase(caseId) ?? outbox.getCaseItem(caseId));

  // Sync keeps a responder's copies current. A coordinator's are only a cache.
  const isKeptCurrent = (caseId) =>
    role === "responder" && hasLocalCopy(caseId);

  return {
    addReferrals: ({ caseId, services, note = "" }) =>
      queueItems(
        "referral",
        services.map((service) => ({
          payload: { id: createUuid(), caseId, serviceId: service.id, note },
          serviceName: service.name,
          servicePhone: service.phone,
        })),
      ),

    addAddendum: ({ caseId, text }) =>
      queueItem("addendum", {
        id: createUuid(),
        caseId,
        text,
        at: getTimestamp(clock),
      }),

    changeStatus: ({ caseId, from, to, note = "" }) =>
      queueItem("status_event", { caseId, from, to, note }),

    recordOutcome: ({ caseId, referralId, from, to }) =>
      queueItem("referral_outcome", { caseId, referralId, from, to }),

    /** Resolves once the case is on the phone and one view is logged, by its download or by a `case_view` item. */
    async openCase(caseId) {
      if (!hasLocalCopy(caseId)) await cases.loadRecords([caseId]);
      const isOfflineWithCopy =
        !connectivity.getState().isOnline && hasLocalCopy(caseId);
      if (!isKeptCurrent(caseId) && !isOfflineWithCopy) {
        try {
          await fetchCase(context, caseId);
          return;
        } catch (error) {
          if (!hasLocalCopy(caseId)) throw error;
        }
      }
      await queueItem("case_view", { caseId, at: getTimestamp(clock) });
    },

    /** Brings an open case up to date. */
    async refreshCase(caseId) {
      await sync.syncNow();
      if (!isKeptCurrent(caseId)) await fetchCase(context, caseId);
    },
  };
}
