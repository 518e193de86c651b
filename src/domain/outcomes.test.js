import { describeChange, formatMedianDays, formatRate } from "./outcomes";

test("distinguishes a rate of zero from no rate", () => {
  expect([formatRate(0), formatRate(null)]).toEqual(["0%", "–"]);
});

test("uses the singular for a median that rounds to one day", () => {
  expect(formatMedianDays(1.02)).toBe("1 day");
});

test.each([
  [0.64, 0.59, "Up from 59%"],
  [0.5, 0.59, "Down from 59%"],
  [0.591, 0.589, "No change"],
])("describes a rate of %d after %d as %s", (rate, previousRate, expected) => {
  expect(describeChange(rate, previousRate, formatRate).label).toBe(expected);
});

test("describes no change when the previous period has no value", () => {
  expect(describeChange(0.64, null, formatRate)).toBeNull();
});
