import {
  formatDateRange,
  getPreviousCalendarPeriod,
  getRecentDays,
  getToday,
} from "./dateRange";

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-01-09T03:00:00Z") });
});

test("takes today's date from the given time zone", () => {
  expect(getToday("America/Los_Angeles")).toBe("2027-01-08");
});

test("includes today in the recent days", () => {
  expect(getRecentDays("2027-01-09", 30)).toEqual({
    from: "2026-12-11",
    to: "2027-01-09",
  });
});

test.each([
  ["month", "2027-02-01", "2027-02-28"],
  ["quarter", "2026-10-01", "2026-12-31"],
  ["year", "2026-01-01", "2026-12-31"],
])("returns the calendar %s before March 31", (unit, from, to) => {
  expect(getPreviousCalendarPeriod("2027-03-31", unit)).toEqual({ from, to });
});

test.each([
  ["2027-01-02", "2027-01-02", "Jan 2"],
  ["2027-01-02", "2027-01-09", "Jan 2 – Jan 9"],
  ["2026-12-11", "2027-01-09", "Dec 11, 2026 – Jan 9, 2027"],
])("formats the range from %s to %s", (from, to, expected) => {
  expect(formatDateRange({ from, to })).toBe(expected);
});
