import moment from "moment";

import { formatCount } from "./formatText";

function isToday(time, now) {
  return moment(now).isSame(time, "day");
}

/** Returns "11:20 PM". */
export function formatTimeOfDay(time) {
  return moment(time).format("LT");
}

/** Returns the time of day with a no-break space, for text that wraps. */
export function formatNonBreakingTime(time) {
  return formatTimeOfDay(time).replace(" ", "\u00a0");
}

/** Returns "Jan 8", or "Dec 3, 2026" outside the current year. */
export function formatDate(time) {
  return moment(time).format(moment().isSame(time, "year") ? "MMM D" : "ll");
}

/** Returns "Jan 8, 11:20 PM". */
export function formatDateTime(time) {
  return `${formatDate(time)}, ${formatTimeOfDay(time)}`;
}

/** Returns "Today", "Yesterday" or the date. */
export function formatDay(time, now = Date.now()) {
  if (isToday(time, now)) {
    return "Today";
  }
  return moment(now).subtract(1, "day").isSame(time, "day")
    ? "Yesterday"
    : formatDate(time);
}

/** Returns the time of day for today, and the day otherwise. */
export function formatRecentTime(time, now = Date.now()) {
  return isToday(time, now) ? formatTimeOfDay(time) : formatDay(time, now);
}

/** Returns the duration from `time` to `now`: "40 min", "3 hours" or "6 days". */
export function formatElapsedTime(time, now = Date.now()) {
  const duration = moment.duration(moment(now).diff(time));
  if (duration.asHours() < 1) {
    return `${Math.max(1, Math.floor(duration.asMinutes()))} min`;
  }
  return duration.asDays() < 1
    ? formatCount(Math.floor(duration.asHours()), "hour")
    : formatCount(Math.floor(duration.asDays()), "day");
}

/** Returns "just now" or "4 min ago". */
export function formatTimeAgo(time, now = Date.now()) {
  return moment(now).diff(time, "minutes") < 1
    ? "just now"
    : `${formatElapsedTime(time, now)} ago`;
}
