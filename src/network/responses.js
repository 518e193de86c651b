import { ApiError } from "./ApiError";

/** A rejection handler for fetch and for reads of a body. The original message can quote the body, so it is dropped. */
export function throwTransportError(error) {
  throw new ApiError(
    error.name === "SyntaxError" ? "unexpected_response" : "offline",
  );
}

/**
 * Throws unless the openapi-fetch result is a success of type `contentType`. A captive portal or a
 * proxy can answer with any status, so a failure counts as the API's only if it has the API's error body.
 */
export function assertSuccess({ response, error }, contentType) {
  const { ok, status, headers } = response;
  if (
    status === 204 ||
    (ok && headers.get("Content-Type")?.startsWith(contentType))
  ) {
    return;
  }

  const hasErrorBody =
    typeof error?.code === "string" && Array.isArray(error.fieldErrors);
  throw hasErrorBody
    ? new ApiError(error.code, { ...error, status })
    : new ApiError("unexpected_response", { status });
}

/** Passes each chunk of `stream` to `onChunk`, and waits for it before reading the next. */
export async function readStream(stream, onChunk) {
  const reader = stream.getReader();
  const readChunk = () => reader.read().catch(throwTransportError);
  for (let chunk = await readChunk(); !chunk.done; chunk = await readChunk()) {
    await onChunk(chunk.value);
  }
}
