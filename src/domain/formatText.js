import moment from "moment";

const numberFormat = new Intl.NumberFormat("en-US", {
  maximumFractionDigits: 1,
});

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Returns "1 case" or "1,200 cases". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatOrdinal(rank) {
  return moment.localeData().ordinal(rank);
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(" · ");
}

/** Returns the first letters of the first and last word of `displayName`. */
export function getInitials(displayName) {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(([firstLetter]) => firstLetter)
    .join("")
    .toUpperCase();
}
