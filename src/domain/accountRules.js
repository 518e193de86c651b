import { string } from "yup";

import { countCodePoints } from "./textRules";

export const VERIFICATION_CODE_LENGTH = 6;

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_BYTE_COUNT = 72;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters. Try a few words.`;

export const emailSchema = string()
  .trim()
  .required("Enter a work email.")
  .email("Enter an email such as name@agency.gov.");

export const currentPasswordSchema = string().required("Enter your password.");

/** The server also rejects common passwords. */
export const newPasswordSchema = string()
  .test(
    "minLength",
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
  )
  .test(
    "maxByteCount",
    "This password is too long. Choose a shorter one.",
    (password) =>
      new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTE_COUNT,
  );

/** An invitation code or a password reset code. */
export const accountCodeSchema = string()
  .trim()
  .required("Enter the code from the email.");

export const verificationCodeSchema = string().length(
  VERIFICATION_CODE_LENGTH,
  `Enter all ${VERIFICATION_CODE_LENGTH} digits.`,
);
