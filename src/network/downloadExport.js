import { ApiError } from "./ApiError";

const LINE_FEED = 0x0a;

function countLines(bytes) {
  let lineCount = 0;
  for (
    let index = bytes.indexOf(LINE_FEED);
    index !== -1;
    index = bytes.indexOf(LINE_FEED, index + 1)
  ) {
    lineCount += 1;
  }
  return lineCount;
}

/**
 * Streams the CSV export at `path` into `file`, and resolves with its row count. Calls
 * `onProgress(percentage)` after each chunk. Rejects with `export_truncated` if rows are missing.
 */
export async function downloadExport({
  api,
  path,
  query,
  file,
  signal,
  onProgress,
}) {
  let expectedLineCount;
  let lineCount = 0;

  await api.downloadCsv(path, {
    params: { query },
    signal,
    onStart({ rowCount }) {
      expectedLineCount = rowCount + 1;
    },
    async onChunk(bytes) {
      await file.writeChunk(bytes);
      lineCount += countLines(bytes);
      onProgress(Math.floor((100 * lineCount) / expectedLineCount));
    },
  });
  // A proxy can turn an aborted stream into a response that ends normally.
  if (lineCount !== expectedLineCount) {
    throw new ApiError("export_truncated");
  }
  return lineCount - 1;
}
