const MAX_BATCH_SIZE = 50;

// A quarter of the server's body limit, so that a batch can finish within the timeout on a slow link.
const MAX_BATCH_BYTE_COUNT = 256 * 1024;

/** Tracks how many records a request may carry: one after a failure, then twice as many after each success. */
export function createBatchLimit() {
  let size = MAX_BATCH_SIZE;
  return {
    getSize: () => size,
    recordSuccess() {
      size = Math.min(size * 2, MAX_BATCH_SIZE);
    },
    /** A smaller request helps on a slow link and isolates a record that breaks the request. It cannot help offline. */
    recordFailure(error) {
      if (error.code !== "offline") size = 1;
    },
  };
}

/** Returns the fields of an outbox item that the API takes. */
export function buildRequestItem({ id, entity, payload }) {
  return { id, entity, payload };
}

/**
 * Returns the next items to send, in queue order. An item that cannot be sent holds back the later
 * items of its case, unless it is a rejected item other than the case itself.
 *
 * @param {import("~/domain/outboxItems").OutboxItem[]} items
 * @param {{ maxSize: number, canSendItem: (item: object) => boolean }} options
 */
export function selectBatch(items, { maxSize, canSendItem }) {
  const encoder = new TextEncoder();
  const blockedCaseIds = new Set();
  const batch = [];
  let byteCount = 0;

  for (const item of items) {
    if (blockedCaseIds.has(item.caseId)) continue;
    if (!canSendItem(item)) {
      if (!item.isRejected || item.entity === "case") {
        blockedCaseIds.add(item.caseId);
      }
      continue;
    }
    byteCount += encoder.encode(JSON.stringify(buildRequestItem(item))).length;
    if (batch.length > 0 && byteCount > MAX_BATCH_BYTE_COUNT) break;
    batch.push(item);
    if (batch.length === maxSize) break;
  }
  return batch;
}
