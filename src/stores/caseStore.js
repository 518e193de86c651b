import { sortCasesByEncounter } from "~/domain/caseOrder";

import { createRecordStore } from "./recordStore";

const RECENT_CASE_COUNT = 20;

/** Holds the server's copies of cases, as `{ id, serverCopy, fetchedAt }`. */
export function createCaseStore({ collection, metadata, clock }) {
  const records = createRecordStore(collection);
  const getCase = (caseId) => records.getRecord(caseId)?.serverCopy;
  const getCases = () =>
    records.getRecords().map(({ serverCopy }) => serverCopy);

  function updateRecentCaseIds(savedIds) {
    const candidateIds = new Set([...metadata.getRecentCaseIds(), ...savedIds]);
    const sortedCases = sortCasesByEncounter(
      [...candidateIds].map(getCase).filter(Boolean),
    );
    return metadata.saveRecentCaseIds(
      sortedCases.slice(0, RECENT_CASE_COUNT).map(({ id }) => id),
    );
  }

  return {
    ...records,
    getCase,
    getCases,

    /** Loads only the cases that Home shows, so that launch time does not depend on the case count. */
    loadRecentCases: () => records.loadRecords(metadata.getRecentCaseIds()),

    /** Stores each copy unless the phone has a higher `version`. */
    async saveCases(serverCopies) {
      if (serverCopies.length === 0) return;
      await records.updateRecords(() =>
        serverCopies
          .filter(({ id, version }) => version >= (getCase(id)?.version ?? 0))
          .map((serverCopy) => ({
            id: serverCopy.id,
            serverCopy,
            fetchedAt: clock.getTime(),
          })),
      );
      await updateRecentCaseIds(serverCopies.map(({ id }) => id));
    },
  };
}
