/**
 * @typedef {import("./apiTypes").components["schemas"]} Schemas
 * @typedef {Schemas["ErrorCode"] | "offline" | "timeout" | "unexpected_response" | "cancelled" | "export_truncated"} ApiErrorCode
 */

const UNREACHABLE_CODES = ["offline", "timeout", "unexpected_response"];

export class ApiError extends Error {
  /**
   * @param {ApiErrorCode} code
   * @param {Partial<Schemas["Error"]> & { status?: number }} [details]
   */
  constructor(
    code,
    { status, fieldErrors = [], line, retryAfterSeconds } = {},
  ) {
    super(`API request failed: code=${code}`);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.line = line;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Reports whether `error` means that no answer came from the API. The request may still have been applied. */
export function isUnreachableError(error) {
  return UNREACHABLE_CODES.includes(error.code);
}
