import { createRecordStore } from "./recordStore";

const INITIAL_SYNC_STATE = {
  id: "sync",
  cursor: undefined,
  profileRevision: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
};
const RECENT_CASES_ID = "recentCases";

export function createMetadataStore({ collection }) {
  const records = createRecordStore(collection);

  /** `clockOffsetMs` is the server's clock minus the phone's, as of `lastSyncedAt`. */
  const getSyncState = () =>
    records.getRecord(INITIAL_SYNC_STATE.id) ?? INITIAL_SYNC_STATE;

  return {
    ...records,
    getSyncState,
    updateSyncState: (changes) =>
      records.updateRecords(() => [{ ...getSyncState(), ...changes }]),
    getRecentCaseIds: () => records.getRecord(RECENT_CASES_ID)?.caseIds ?? [],
    saveRecentCaseIds: (caseIds) =>
      records.saveRecord({ id: RECENT_CASES_ID, caseIds }),
  };
}
