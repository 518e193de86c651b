import moment from "moment";

import { formatDate } from "./formatTime";

/** @typedef {{ from: string, to: string }} DateRange Inclusive calendar dates, as YYYY-MM-DD. */

export function formatIsoDate(date) {
  return moment(date).format(moment.HTML5_FMT.DATE);
}

/** Returns local midnight of `isoDate`. `new Date(isoDate)` would give midnight in UTC. */
export function parseIsoDate(isoDate) {
  return moment(isoDate).toDate();
}

/** Returns the current date in the IANA `timeZone`, which can differ from the phone's date. */
export function getToday(timeZone) {
  const date = new Intl.DateTimeFormat("en-US", { timeZone }).format(
    Date.now(),
  );
  return formatIsoDate(moment(date, "M/D/YYYY"));
}

/** Returns the `dayCount` days that end with `today`. */
export function getRecentDays(today, dayCount) {
  return {
    from: formatIsoDate(moment(today).subtract(dayCount - 1, "days")),
    to: today,
  };
}

/** Returns the last complete calendar `unit` (month, quarter or year) before `today`. */
export function getPreviousCalendarPeriod(today, unit) {
  const date = moment(today).subtract(1, unit);
  return {
    from: formatIsoDate(date.clone().startOf(unit)),
    to: formatIsoDate(date.endOf(unit)),
  };
}

/** Returns "Jan 2 – Jan 9". Both dates include their year if `from` is outside the current year. */
export function formatDateRange({ from, to }) {
  if (from === to) {
    return formatDate(from);
  }
  const dateFormat = moment().isSame(from, "year") ? "MMM D" : "ll";
  return `${moment(from).format(dateFormat)} – ${moment(to).format(dateFormat)}`;
}
