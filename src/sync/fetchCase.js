import { ignoreStorageError } from "~/storage/StorageError";

/** Reports whether `error` means that the user may no longer read a case. */
export function isCaseUnavailableError(error) {
  return error.code === "not_found" || error.code === "forbidden";
}

/** Downloads a case, which logs a view on the server, and stores it. The copy of an unavailable case is deleted. */
export async function fetchCase({ api, cases }, caseId) {
  try {
    const serverCopy = await api.GET("/cases/{id}", {
      params: { path: { id: caseId } },
    });
    await cases.saveCases([serverCopy]);
    return serverCopy;
  } catch (error) {
    if (isCaseUnavailableError(error)) {
      await cases.deleteRecords([caseId]).catch(ignoreStorageError);
    }
    throw error;
  }
}
