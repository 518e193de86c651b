import createClient from "openapi-fetch";

import { ApiError, isUnreachableError } from "./ApiError";
import { runWithTimeout } from "./requestTimeout";
import { assertSuccess, readStream, throwTransportError } from "./responses";

/** @typedef {import("./apiTypes").paths} Paths */

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const SESSION_END_CODES = [
  "unauthenticated",
  "session_expired",
  "session_revoked",
  "user_deactivated",
];

/**
 * Creates a client whose methods resolve with the response body or reject with an ApiError.
 *
 * @param {object} options
 * @param {object} options.device
 * @param {() => string} options.getDeviceId
 * @param {(isReachable: boolean) => void} options.onReachability Called with the outcome of each request.
 * @param {() => string | null} [options.getToken] Omitted for public routes. While it returns null, nothing is sent.
 * @param {(code: string, token: string) => void} [options.onTokenRefused]
 * @param {AbortSignal} [options.signal] Cancels current and future requests.
 */
export function createApiClient({
  device,
  getDeviceId,
  onReachability,
  getToken,
  onTokenRefused,
  signal: clientSignal,
}) {
  /** @type {import("openapi-fetch").Client<Paths>} */
  const client = createClient({
    baseUrl: device.appInfo.apiUrl,
    fetch: device.http.fetch,
  });

  function reportFailure(error, token) {
    if (!(error instanceof ApiError) || error.code === "cancelled") return;
    onReachability(!isUnreachableError(error));
    if (error.status === 401 && SESSION_END_CODES.includes(error.code)) {
      onTokenRefused?.(error.code, token);
    }
  }

  /**
   * @param {string} method
   * @param {keyof Paths} path
   * @param {object} [options] openapi-fetch's options, with `timeoutMs`, the expected `contentType`,
   *   and `readResult`, which maps openapi-fetch's result to the resolved value.
   */
  async function sendRequest(method, path, options = {}) {
    const {
      timeoutMs = REQUEST_TIMEOUT_MS,
      contentType = "application/json",
      readResult = ({ data }) => data,
      ...init
    } = options;
    const token = getToken?.();
    if (token === null) throw new ApiError("session_expired");

    const headers = {
      ...init.headers,
      "X-Device-Id": getDeviceId(),
      Authorization: token && `Bearer ${token}`,
    };
    const cancelSignals = [clientSignal, init.signal].filter(Boolean);
    try {
      return await runWithTimeout(
        { timeoutMs, cancelSignals },
        async ({ signal, restartTimeout }) => {
          const result = await client
            .request(method, path, { ...init, headers, signal })
            .catch(throwTransportError);
          assertSuccess(result, contentType);
          onReachability(true);
          return readResult(result, restartTimeout);
        },
      );
    } catch (error) {
      reportFailure(error, token);
      throw error;
    }
  }

  return {
    GET: (path, options) => sendRequest("GET", path, options),
    POST: (path, options) => sendRequest("POST", path, options),
    PUT: (path, options) => sendRequest("PUT", path, options),
    PATCH: (path, options) => sendRequest("PATCH", path, options),
    DELETE: (path, options) => sendRequest("DELETE", path, options),

    uploadCsv: (path, { bytes, ...options }) =>
      sendRequest("POST", path, {
        ...options,
        body: bytes,
        bodySerializer: (body) => body,
        headers: { "Content-Type": "text/csv" },
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),

    /** Streams an export to `onChunk`. The timeout applies to the wait for each chunk. */
    downloadCsv: (path, { onStart, onChunk, ...options }) =>
      sendRequest("GET", path, {
        ...options,
        parseAs: "stream",
        contentType: "text/csv",
        readResult({ data: stream, response }, restartTimeout) {
          onStart?.({ rowCount: Number(response.headers.get("X-Row-Count")) });
          return readStream(stream, (bytes) => {
            restartTimeout();
            return onChunk(bytes);
          });
        },
      }),
  };
}
