import { getTimestamp } from "~/domain/clock";
import { createTaskQueue } from "~/domain/taskQueue";
import { ignoreStorageError } from "~/storage/StorageError";

import { createRecordStore } from "./recordStore";

/** Holds drafts as `{ id, discipline, values, updatedAt }`. A draft's ID is its case ID. */
export function createDraftStore({
  collection,
  outbox,
  cases,
  clock,
  onSubmit,
}) {
  const records = createRecordStore(collection);
  const enqueueSubmission = createTaskQueue();
  const closedDraftIds = new Set();

  function isSubmitted(caseId) {
    const caseItem = outbox.getCaseItem(caseId);
    return caseItem ? !caseItem.isRejected : cases.hasRecord(caseId);
  }

  /** Does nothing after the draft was submitted or discarded, so a late autosave cannot restore it. */
  const saveDraft = ({ id, discipline, values }) =>
    records.updateRecords(() =>
      closedDraftIds.has(id)
        ? []
        : [{ id, discipline, values, updatedAt: clock.getTime() }],
    );

  async function queueCase(assessment) {
    const caseId = assessment.id;
    if (isSubmitted(caseId)) return;

    const rejectedItem = outbox.getCaseItem(caseId);
    const payload = {
      ...assessment,
      queuedAt: rejectedItem?.payload.queuedAt ?? getTimestamp(clock),
    };
    if (rejectedItem) await outbox.resubmitItem(rejectedItem, payload);
    else await outbox.appendItems([{ entity: "case", caseId, payload }]);

    // The case is now safe. If the deletion fails, `deleteSubmittedDrafts` repeats it.
    closedDraftIds.add(caseId);
    await records.deleteRecords([caseId]).catch(ignoreStorageError);
    onSubmit({ isResubmission: Boolean(rejectedItem) });
  }

  return {
    ...records,
    getDraft: records.getRecord,
    saveDraft,

    /** Queues `assessment`, a CasePayload without `queuedAt`, then deletes its draft. */
    submitDraft: (assessment) => enqueueSubmission(() => queueCase(assessment)),

    async discardDraft(id) {
      closedDraftIds.add(id);
      try {
        await records.deleteRecords([id]);
      } catch (error) {
        closedDraftIds.delete(id);
        throw error;
      }
    },

    /** Creates a draft from a rejected case. Its item stays queued until the draft is submitted. */
    async reopenCase(caseId) {
      const caseItem = outbox.getCaseItem(caseId);
      if (!caseItem?.isRejected) return;
      closedDraftIds.delete(caseId);
      const { id, discipline, queuedAt, ...values } = caseItem.payload;
      if (!records.getRecord(id)) await saveDraft({ id, discipline, values });
    },

    /** Completes each submission that was interrupted between its two writes. */
    deleteSubmittedDrafts: () =>
      records
        .deleteRecords(
          records
            .getRecords()
            .map(({ id }) => id)
            .filter(isSubmitted),
        )
        .catch(ignoreStorageError),
  };
}
