/** Settles as `promise` does, or rejects once `timeoutMs` has passed. */
export function rejectAfterTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Native call timed out: timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
