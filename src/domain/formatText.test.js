import { formatCount, getInitials, joinDetails } from "./formatText";

test.each([
  [0, "0 cases"],
  [1, "1 case"],
  [1200, "1,200 cases"],
])("formats a count of %d as %s", (count, expected) => {
  expect(formatCount(count, "case")).toBe(expected);
});

test("omits empty details", () => {
  expect(joinDetails("Station 7", null, "", "Fire")).toBe("Station 7 · Fire");
});

test.each([
  ["Dana Okafor", "DO"],
  ["maria de la cruz", "MC"],
  ["Cher", "C"],
])("abbreviates %s as %s", (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
