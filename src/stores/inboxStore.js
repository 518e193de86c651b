import { getTimestamp } from "~/domain/clock";
import { ignoreStorageError } from "~/storage/StorageError";

import { createRecordStore } from "./recordStore";

const EMPTY_INBOX = {
  id: "inbox",
  entries: [],
  unsentReadIds: [],
  syncCursor: null,
};

/** Holds the newest notifications in one record. `syncCursor` is the sync cursor at their download. */
export function createInboxStore({ collection, clock }) {
  const records = createRecordStore(collection);
  const getInbox = () => records.getRecord(EMPTY_INBOX.id) ?? EMPTY_INBOX;

  /** `getChanges` returns the fields to change, or null to write nothing. */
  const updateInbox = (getChanges) =>
    records.updateRecords(() => {
      const changes = getChanges(getInbox());
      return changes ? [{ ...getInbox(), ...changes }] : [];
    });

  function applyReadMarks(entries, ids) {
    const readIds = new Set(ids);
    const readAt = getTimestamp(clock);
    return entries.map((entry) =>
      readIds.has(entry.id) ? { ...entry, readAt } : entry,
    );
  }

  const markEntriesRead = (isSelected) =>
    updateInbox(({ entries, unsentReadIds }) => {
      const ids = entries
        .filter((entry) => entry.readAt === null && isSelected(entry))
        .map(({ id }) => id);
      if (ids.length === 0) return null;
      return {
        entries: applyReadMarks(entries, ids),
        unsentReadIds: [...unsentReadIds, ...ids],
      };
    }).catch(ignoreStorageError);

  return {
    ...records,
    getInbox,
    markAllRead: () => markEntriesRead(() => true),
    markCaseRead: (caseId) =>
      markEntriesRead((entry) => entry.caseId === caseId),

    acknowledgeReadMarks: (ids) =>
      updateInbox(({ unsentReadIds }) => ({
        unsentReadIds: unsentReadIds.filter((id) => !ids.includes(id)),
      })),

    replaceEntries: (entries, syncCursor) =>
      updateInbox(({ unsentReadIds }) => ({
        entries: applyReadMarks(entries, unsentReadIds),
        syncCursor,
      })),

    deleteCaseNotifications: (caseIds) =>
      updateInbox(({ entries }) => ({
        entries: entries.filter(({ caseId }) => !caseIds.includes(caseId)),
      })),
  };
}
