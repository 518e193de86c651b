import { getErrorMessage } from "./errorMessages";

test("rounds the remaining lockout time up to whole minutes", () => {
  expect(
    getErrorMessage({ code: "sign_in_locked", retryAfterSeconds: 841 }),
  ).toBe("Too many attempts. Try again in 15 minutes.");
});

test("hides the message of an unknown error", () => {
  expect(getErrorMessage(new Error("pq: relation does not exist"))).toBe(
    "Something went wrong. Try again.",
  );
});
