import { ApiError } from "~/network/ApiError";
import { ignoreStorageError } from "~/storage/StorageError";

import { buildRequestItem, createBatchLimit, selectBatch } from "./batches";
import { isConflict, resolveConflict } from "./conflicts";

const FLAG_ATTEMPT_COUNT = 10;

function isAcknowledged(item, { status, error }) {
  // A view of a case that was discarded before it arrived has no case to be logged against.
  const isOrphanedView =
    item.entity === "case_view" &&
    status === "rejected" &&
    error.code === "not_found";
  return status === "applied" || status === "duplicate" || isOrphanedView;
}

function buildFailedItem(item, { status, error }, { isConnected }) {
  const attempts = isConnected ? item.attempts + 1 : item.attempts;
  const isRejected = status === "rejected";
  return {
    ...item,
    attempts,
    lastError: { code: error.code, fieldErrors: error.fieldErrors ?? [] },
    isRejected,
    isFlagged: isRejected || attempts >= FLAG_ATTEMPT_COUNT,
  };
}

/** Sends the outbox to `POST /outbox` and applies the results. */
export function createOutboxSender(context, backoff) {
  const { api, outbox, cases, drafts, connectivity, isSignedIn } = context;
  const batchLimit = createBatchLimit();
  const rejectedIdsToRetry = new Set();
  let batchInFlight = [];

  function canSendItem(item) {
    if (!item.isRejected) return backoff.isItemDue(item);
    // If a reopened case were accepted as it was, the corrections in its draft would be lost.
    return rejectedIdsToRetry.has(item.id) && !drafts.hasRecord(item.caseId);
  }

  async function recordFailures(failures) {
    const replacements = failures
      // A retry that failed without a rejection keeps the earlier rejection and its error.
      .filter(
        ({ item, result }) => !item.isRejected || result.status === "rejected",
      )
      .map(({ item, result }) => [
        item,
        buildFailedItem(item, result, connectivity.getState()),
      ]);
    replacements.forEach(([, failedItem]) => backoff.postponeItem(failedItem));
    await outbox.replaceItems(replacements).catch(ignoreStorageError);
  }

  async function sendBatch(batch) {
    const response = await api.POST("/outbox", {
      body: { items: batch.map(buildRequestItem) },
    });
    const outcomes = batch.map((item, index) => ({
      item,
      result: response?.results?.[index],
    }));
    if (outcomes.some(({ item, result }) => result?.id !== item.id)) {
      throw new ApiError("unexpected_response");
    }
    const acknowledged = outcomes.filter(({ item, result }) =>
      isAcknowledged(item, result),
    );
    const conflicting = outcomes.filter(({ item, result }) =>
      isConflict(item, result),
    );
    const failed = outcomes.filter(
      (outcome) =>
        !acknowledged.includes(outcome) && !conflicting.includes(outcome),
    );

    // The copies are stored before the items are deleted, so a crash in between only causes a replay.
    await cases.saveCases(response.cases);
    await outbox.deleteRecords(acknowledged.map(({ item }) => item.id));
    await recordFailures(failed);
    for (const { item } of conflicting) await resolveConflict(context, item);
  }

  const selectNextBatch = () =>
    selectBatch(outbox.getItems(), {
      maxSize: batchLimit.getSize(),
      canSendItem,
    });

  return {
    /** Sends batches until no item is due. Rejects at the first batch that fails as a whole. */
    async sendDueItems() {
      for (
        let batch = selectNextBatch();
        batch.length > 0;
        batch = selectNextBatch()
      ) {
        batch.forEach(({ id }) => rejectedIdsToRetry.delete(id));
        batchInFlight = batch;
        try {
          await sendBatch(batch);
          batchLimit.recordSuccess();
        } catch (error) {
          batchLimit.recordFailure(error);
          if (isSignedIn()) {
            await recordFailures(
              batch.map((item) => ({
                item,
                result: { status: "failed", error },
              })),
            );
          }
          throw error;
        } finally {
          batchInFlight = [];
        }
      }
    },

    isSendingItem: (itemId) => batchInFlight.some(({ id }) => id === itemId),

    /** Allows each rejected item one more attempt. A rejection is otherwise permanent. */
    retryRejectedItems() {
      outbox
        .getItems()
        .filter((item) => item.isRejected)
        .forEach(({ id }) => rejectedIdsToRetry.add(id));
    },
  };
}
