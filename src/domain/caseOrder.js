/** Returns a copy of `cases` with the latest `encounterAt` first. */
export function sortCasesByEncounter(cases) {
  return cases
    .map((caseRecord) => ({
      caseRecord,
      time: Date.parse(caseRecord.encounterAt),
    }))
    .sort((first, second) => second.time - first.time)
    .map(({ caseRecord }) => caseRecord);
}
