import { formatCount, formatNumber } from "./formatText";

const NO_VALUE = "–";

/** Formats `rate`, from 0 to 1, as a whole percentage, and null as a dash. */
export function formatRate(rate) {
  return rate === null ? NO_VALUE : `${Math.round(rate * 100)}%`;
}

export function formatMedianDays(dayCount) {
  return dayCount === null
    ? NO_VALUE
    : formatCount(Math.round(dayCount * 10) / 10, "day");
}

/** Returns "137 of 214 cases". */
export function formatDiversionCounts({ divertedCount, caseCount }) {
  return `${formatNumber(divertedCount)} of ${formatCount(caseCount, "case")}`;
}

/**
 * Compares a figure with the previous period's, as `formatValue` displays them. Returns
 * `{ direction, label }`, where `direction` is up, down or unchanged, or null if either is null.
 */
export function describeChange(value, previousValue, formatValue) {
  if (value === null || previousValue === null) {
    return null;
  }
  if (formatValue(value) === formatValue(previousValue)) {
    return { direction: "unchanged", label: "No change" };
  }
  return value > previousValue
    ? { direction: "up", label: `Up from ${formatValue(previousValue)}` }
    : { direction: "down", label: `Down from ${formatValue(previousValue)}` };
}
