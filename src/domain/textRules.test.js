import { buildTextSchema } from "./textRules";

test("counts a surrogate pair as one character", () => {
  expect(buildTextSchema(3).isValidSync("🚒🚒🚒")).toBe(true);
});

test("rejects text over maxLength and names the limit", () => {
  expect(() => buildTextSchema(4000).validateSync("a".repeat(4001))).toThrow(
    "Shorten this to 4,000 characters or fewer.",
  );
});
