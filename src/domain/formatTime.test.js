import {
  formatDate,
  formatElapsedTime,
  formatRecentTime,
  formatTimeAgo,
} from "./formatTime";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-09T12:00") });
});

test.each([
  ["2027-01-09T01:42", "1:42 AM"],
  ["2027-01-08T23:59", "Yesterday"],
  ["2027-01-04T09:00", "Jan 4"],
])("formats the recent time %s as %s", (time, expected) => {
  expect(formatRecentTime(time)).toBe(expected);
});

test("includes the year in a date outside the current year", () => {
  expect(formatDate("2026-12-03T09:00")).toBe("Dec 3, 2026");
});

test.each([
  ["2027-01-09T11:20", "40 min"],
  ["2027-01-09T11:00", "1 hour"],
  ["2027-01-08T12:01", "23 hours"],
  ["2027-01-03T10:00", "6 days"],
])("formats the time since %s as %s", (time, expected) => {
  expect(formatElapsedTime(time)).toBe(expected);
});

test("treats a time ahead of the phone's clock as just now", () => {
  expect(formatTimeAgo("2028-01-09T12:00")).toBe("just now");
});
