import { getTimestamp } from "~/domain/clock";
import { isCaseChange, sortItems } from "~/domain/outboxItems";

import { createRecordStore } from "./recordStore";

const SEQUENCE_DIGIT_COUNT = 10;
const INITIAL_ITEM_STATE = {
  attempts: 0,
  lastError: null,
  isRejected: false,
  isFlagged: false,
};

export function createOutboxStore({ collection, crypto, clock }) {
  const records = createRecordStore(collection);

  // The order is part of the ID, so it depends neither on the clock nor on a record being readable.
  let lastSequence = collection.storedIds.reduce(
    (maximum, id) => Math.max(maximum, parseInt(id, 10)),
    0,
  );

  function buildItem(fields) {
    lastSequence += 1;
    const id = `${String(lastSequence).padStart(SEQUENCE_DIGIT_COUNT, "0")}-${crypto.createUuid()}`;
    return {
      ...fields,
      ...INITIAL_ITEM_STATE,
      id,
      createdAt: getTimestamp(clock),
    };
  }

  return {
    ...records,

    /** @returns {import("~/domain/outboxItems").OutboxItem[]} */
    getItems: () => sortItems(records.getRecords()),

    getCaseItem: (caseId) =>
      records
        .getRecords()
        .find((item) => item.entity === "case" && item.caseId === caseId),

    /** Appends one item for each `{ entity, caseId, payload }`, in a single write. */
    appendItems: (itemFields) =>
      records.updateRecords(() => itemFields.map(buildItem)),

    /** Gives `item` a new payload and clears its failures, at the same index in the queue. */
    resubmitItem: (item, payload) =>
      records.saveRecord({ ...item, ...INITIAL_ITEM_STATE, payload }),

    /** Applies `[oldItem, newItem]` pairs, except where the user has discarded or resubmitted `oldItem`. */
    replaceItems: (replacements) =>
      records.updateRecords(() =>
        replacements
          .filter(([oldItem]) => records.getRecord(oldItem.id) === oldItem)
          .map(([, newItem]) => newItem),
      ),

    /** Discards a change. A `case` item takes the other changes to its case with it. A `case_view` is never discarded. */
    discardItem(itemId) {
      const target = records.getRecord(itemId);
      const isTargeted = (item) =>
        item === target ||
        (target?.entity === "case" && item.caseId === target.caseId);
      const items = records
        .getRecords()
        .filter(isCaseChange)
        .filter(isTargeted);
      return records.deleteRecords(items.map(({ id }) => id));
    },
  };
}
