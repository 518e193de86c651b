/** The fake clock's time at the start of each test. It is local noon, so the date is the same in every time zone. */
export const TEST_START_TIME = new Date(2026, 5, 10, 12);
