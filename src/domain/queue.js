import moment from "moment";

import { RISK_LEVEL_LABELS, RISK_TYPES } from "./caseLabels";
import { CASE_STATUSES, isFinalStatus } from "./caseStatus";
import { formatNumber } from "./formatText";

/** The server stops counting at this value. */
export const MAX_QUEUE_COUNT = 1000;

const WAITING_THRESHOLD_HOURS = 24;
const MIN_LISTED_RISK_SCORE = 2;
const QUEUE_STATUSES = Object.keys(CASE_STATUSES).filter(
  (status) => status !== "draft" && status !== "queued",
);

export const STATUS_FILTERS = {
  open: {
    label: "Open",
    description: "Not yet resolved or closed",
    statuses: QUEUE_STATUSES.filter((status) => !isFinalStatus(status)),
  },
  ...Object.fromEntries(
    QUEUE_STATUSES.map((status) => [
      status,
      { label: CASE_STATUSES[status].label, statuses: [status] },
    ]),
  ),
  all: { label: "All statuses", statuses: QUEUE_STATUSES },
};

export const DEFAULT_QUEUE_FILTER = {
  status: "open",
  teamId: null,
  isHighRisk: false,
};

export function isDefaultQueueFilter(filter) {
  return Object.entries(DEFAULT_QUEUE_FILTER).every(
    ([key, value]) => filter[key] === value,
  );
}

export function formatQueueCount(count) {
  return `${formatNumber(count)}${count >= MAX_QUEUE_COUNT ? "+" : ""}`;
}

export function isWaiting({ status, submittedAt }, now) {
  return (
    status === "submitted" &&
    moment(now).diff(submittedAt, "hours", true) > WAITING_THRESHOLD_HOURS
  );
}

/** Returns `{ score, label }` for each risk with the highest score in `summary`, if that is Moderate or High. */
export function listHighestRisks(summary) {
  const fieldNames = Object.keys(RISK_TYPES);
  const score = Math.max(
    MIN_LISTED_RISK_SCORE,
    ...fieldNames.map((fieldName) => summary[fieldName]),
  );
  return fieldNames
    .filter((fieldName) => summary[fieldName] === score)
    .map((fieldName) => ({
      score,
      label: `${RISK_LEVEL_LABELS[score]} ${RISK_TYPES[fieldName].label.toLowerCase()} risk`,
    }));
}
