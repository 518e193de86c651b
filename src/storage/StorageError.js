export class StorageError extends Error {
  /**
   * @param {"storage_read_failed" | "storage_write_failed"} code
   * @param {unknown} [cause]
   */
  constructor(code, cause) {
    super(`Device storage failed: code=${code}`, { cause });
    this.name = "StorageError";
    this.code = code;
  }
}

/** A rejection handler for a write that the caller can proceed without. The storage layer has already reported it. */
export function ignoreStorageError(error) {
  if (!(error instanceof StorageError)) throw error;
}

/** Runs `write`. A failure is reported through `onProblem` and rethrown as a StorageError. */
export async function runWrite(write, onProblem) {
  try {
    await write();
  } catch (error) {
    onProblem("storage_write_failed");
    throw new StorageError("storage_write_failed", error);
  }
}
