import { formatDateRange } from "~/domain/dateRange";
import { joinDetails } from "~/domain/formatText";

export const EMPTY_FILTER = {
  caseNumber: null,
  includeLists: false,
  user: null,
  range: null,
};

/** Returns the query parameters of GET /audit and GET /audit/export. */
export function buildAuditQuery({ caseNumber, includeLists, user, range }) {
  return {
    ...(caseNumber && { caseNumber, includeLists }),
    userId: user?.id,
    ...range,
  };
}

/** Returns the active filters in words, or "" if there are none. */
export function describeFilter({ caseNumber, user, range }) {
  return joinDetails(
    caseNumber && `Case ${caseNumber}`,
    user?.displayName,
    range && formatDateRange(range),
  );
}
