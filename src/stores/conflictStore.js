import { ignoreStorageError } from "~/storage/StorageError";

import { createRecordStore } from "./recordStore";

/** Holds each change that lost a conflict, as `{ id, caseId, entity, attemptedValue, currentValue }`, until the user dismisses it. */
export function createConflictStore({ collection }) {
  const records = createRecordStore(collection);
  return {
    ...records,
    dismissConflict: (id) =>
      records.deleteRecords([id]).catch(ignoreStorageError),
  };
}
