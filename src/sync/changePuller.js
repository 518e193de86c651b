import { ApiError } from "~/network/ApiError";

import { createBatchLimit } from "./batches";
import { deleteCases } from "./retention";

/** Downloads the pages of `GET /sync`. */
export function createChangePuller(context) {
  const { api, cases, metadata, clock, onCasesChanged } = context;
  const pageLimit = createBatchLimit();
  let hasStoredPage = false;

  function readPage({ data: page, response }) {
    if (!Array.isArray(page?.cases)) throw new ApiError("unexpected_response");
    const serverDate = response.headers.get("Date");
    return {
      ...page,
      clockOffsetMs: serverDate ? Date.parse(serverDate) - clock.getTime() : 0,
    };
  }

  async function fetchPage() {
    // Starting over downloads the cases whose stored copies are unreadable.
    const shouldStartOver = !hasStoredPage && cases.getUnloadedIds().length > 0;
    const since = shouldStartOver ? undefined : metadata.getSyncState().cursor;
    try {
      const query = { since, limit: pageLimit.getSize() };
      const page = await api.GET("/sync", {
        params: { query },
        readResult: readPage,
      });
      pageLimit.recordSuccess();
      return page;
    } catch (error) {
      pageLimit.recordFailure(error);
      throw error;
    }
  }

  /** Stores every change since the stored cursor, and resolves with the last page. */
  return async function pullChanges() {
    let changedCaseCount = 0;
    let page;
    do {
      page = await fetchPage();
      await cases.saveCases(page.cases);
      await deleteCases(context, page.expiredCaseIds);
      const { cursor, clockOffsetMs } = page;
      await metadata.updateSyncState({
        cursor,
        clockOffsetMs,
        lastSyncedAt: clock.getTime(),
      });
      hasStoredPage = true;
      changedCaseCount += page.cases.length;
    } while (page.hasMore);

    if (changedCaseCount > 0) onCasesChanged();
    return page;
  };
}
