import { formatCount } from "./formatText";

const DEFAULT_ERROR_MESSAGE = "Something went wrong. Try again.";

const ERROR_MESSAGES = {
  offline: "No connection. Check your signal and try again.",
  timeout: "The server took too long to answer. Try again.",
  unexpected_response:
    "Offramp could not reach its server. If this Wi-Fi has a sign-in page, open it or switch to mobile data.",
  storage_write_failed:
    "This phone could not save. Free up some storage and try again.",
  storage_read_failed: "This phone's storage could not be read. Try again.",
  service_unavailable: "The server is unavailable. Try again in a moment.",
  internal_error: "The server had a problem. Try again in a moment.",
  validation_failed:
    "Some details were not accepted. Check them and try again.",
  payload_too_large: "This is too large to send.",
  export_truncated: "The download stopped before the end. Try again.",
  unauthenticated: "Sign in again to continue.",
  session_expired: "Your 12-hour session has ended. Sign in again.",
  session_revoked: "You were signed out. Sign in again.",
  user_deactivated: "Your account has been deactivated. Contact your admin.",
  too_many_unlock_attempts:
    "You were signed out after 5 wrong passwords. Sign in again.",
  invalid_credentials: "The email or password is incorrect.",
  invalid_code: "That code is not valid. Check it and try again.",
  challenge_expired: "That code has expired. Start again to get a new one.",
  sms_unavailable: "The text message could not be sent. Try again in a moment.",
  forbidden: "Your role does not allow this.",
  not_found: "This is no longer available.",
  conflict: "Someone else changed this first.",
  invalid_transition: "The case cannot move to that status.",
  consent_required: "Referrals need the person's consent.",
  referral_limit_reached: "This case already has 5 referrals.",
  duplicate_referral: "This case is already referred to that service.",
  dependency_failed: "Waiting for an earlier change to this case to send.",
  last_admin:
    "Your agency needs at least one active admin. Make someone else an admin first.",
};

const FIELD_ERROR_MESSAGES = {
  required: "This is required.",
  invalid: "This is not valid.",
  too_short: "This is too short.",
  too_long: "This is too long.",
  too_common: "This password is too easy to guess. Choose another.",
  incorrect: "This is incorrect.",
  duplicate: "This is already in use.",
  not_found: "This no longer exists. Choose another.",
};

/** Returns the user's wording for `error`. The server's own message is never shown. */
export function getErrorMessage({ code, retryAfterSeconds = 60 }) {
  if (code === "sign_in_locked" || code === "rate_limited") {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    return `Too many attempts. Try again in ${formatCount(minuteCount, "minute")}.`;
  }
  return ERROR_MESSAGES[code] ?? DEFAULT_ERROR_MESSAGE;
}

export function getFieldErrorMessage({ code }) {
  return FIELD_ERROR_MESSAGES[code] ?? FIELD_ERROR_MESSAGES.invalid;
}
