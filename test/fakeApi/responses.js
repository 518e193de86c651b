export function buildJsonResponse(body, status = 200, headers = {}) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "Content-Type": "application/json", ...headers },
  });
}

export function buildErrorBody(code, details) {
  return { code, message: `code=${code}`, fieldErrors: [], ...details };
}

/** `details` can set `fieldErrors`, `line` and `retryAfterSeconds`. */
export function buildErrorResponse(code, status = 400, details = {}) {
  return buildJsonResponse(buildErrorBody(code, details), status);
}

export function buildCaptivePortalResponse(status = 200) {
  return new Response("<html>Accept the Wi-Fi terms</html>", {
    status,
    headers: { "Content-Type": "text/html" },
  });
}

/** A route handler for a request that fails in transit. */
export function throwNetworkError() {
  throw new TypeError("Network request failed");
}

/** A route handler for a request that is never answered. */
export function withholdResponse() {
  return new Promise(() => {});
}
