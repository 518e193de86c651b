import { emailSchema, newPasswordSchema } from "./accountRules";

test.each([
  ["9 characters", "x".repeat(9), false],
  ["10 characters", "x".repeat(10), true],
  ["5 emoji, which are 10 UTF-16 code units", "🚒".repeat(5), false],
  ["72 bytes", "é".repeat(36), true],
  ["73 bytes", `${"é".repeat(36)}x`, false],
])("validates a new password of %s", (_, password, expected) => {
  expect(newPasswordSchema.isValidSync(password)).toBe(expected);
});

test("keeps the spaces around a password", () => {
  expect(newPasswordSchema.validateSync(" two words ")).toBe(" two words ");
});

test("trims an email", () => {
  expect(emailSchema.validateSync(" dana@example.org ")).toBe(
    "dana@example.org",
  );
});
