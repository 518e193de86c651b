import {
  DISPOSITIONS,
  formatCaseNumber,
  formatNeeds,
} from "~/domain/caseLabels";
import { CASE_STATUSES, isFinalStatus } from "~/domain/caseStatus";

export const CASE_FILTERS = {
  all: { label: "All", includesCase: () => true },
  open: { label: "Open", includesCase: ({ status }) => !isFinalStatus(status) },
  ended: {
    label: "Ended",
    includesCase: ({ status }) => isFinalStatus(status),
  },
  unsynced: { label: "Unsynced", includesCase: ({ isPending }) => isPending },
};

// The subject and the narrative are left out, because reading them must log a view.
function buildSearchText(caseRecord) {
  return [
    formatCaseNumber(caseRecord.id),
    caseRecord.locationNote,
    caseRecord.incidentNumber,
    formatNeeds(caseRecord.needs),
    DISPOSITIONS[caseRecord.disposition].label,
    CASE_STATUSES[caseRecord.status].label,
  ].join(" ");
}

function normalizeText(text) {
  return text.toLowerCase().replaceAll("-", "");
}

/** Returns the `cases` that pass `CASE_FILTERS[filterName]` and contain every word of `query`. */
export function filterCases(cases, { filterName, query }) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  const filteredCases = cases.filter(CASE_FILTERS[filterName].includesCase);
  if (words.length === 0) {
    return filteredCases;
  }
  return filteredCases.filter((caseRecord) => {
    const searchText = normalizeText(buildSearchText(caseRecord));
    return words.every((word) => searchText.includes(word));
  });
}
