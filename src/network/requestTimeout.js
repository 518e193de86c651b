import { ApiError } from "./ApiError";

/**
 * Runs `sendRequest({ signal, restartTimeout })`. Aborts it and rejects with `timeout` after
 * `timeoutMs`, or with `cancelled` when one of `cancelSignals` aborts.
 */
export async function runWithTimeout(
  { timeoutMs, cancelSignals },
  sendRequest,
) {
  if (cancelSignals.some((signal) => signal.aborted)) {
    throw new ApiError("cancelled");
  }

  const controller = new AbortController();
  let timer;
  let rejectRequest;
  const interruption = new Promise((_, reject) => {
    rejectRequest = reject;
  });

  function abortRequest(code) {
    rejectRequest(new ApiError(code));
    controller.abort();
  }

  function restartTimeout() {
    clearTimeout(timer);
    timer = setTimeout(() => abortRequest("timeout"), timeoutMs);
  }

  const cancelRequest = () => abortRequest("cancelled");
  cancelSignals.forEach((signal) =>
    signal.addEventListener("abort", cancelRequest),
  );
  restartTimeout();
  try {
    return await Promise.race([
      interruption,
      sendRequest({ signal: controller.signal, restartTimeout }),
    ]);
  } catch (error) {
    // Releases the connection of a response whose body was not read to its end.
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
    cancelSignals.forEach((signal) =>
      signal.removeEventListener("abort", cancelRequest),
    );
  }
}
