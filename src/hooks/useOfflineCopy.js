import { hashKey } from "@tanstack/react-query";
import { useStore } from "zustand";

import { ignoreStorageError } from "~/storage/StorageError";

import { useRuntime } from "./useRuntime";
import { useUserData } from "./useUserData";

/**
 * Keeps the last result of a query in encrypted storage, one per `offlineName`. `copy` is null
 * unless that result belongs to `queryKey`. Without `offlineName`, nothing is stored.
 */
export function useOfflineCopy(offlineName, queryKey) {
  const { clock } = useRuntime();
  const { offlineCopies } = useUserData();
  const record = useStore(offlineCopies, () =>
    offlineCopies.getRecord(offlineName),
  );
  const queryHash = hashKey(queryKey);

  /** Stores `data` in the background and returns it. */
  function saveCopy(data) {
    if (offlineName) {
      offlineCopies
        .saveRecord({
          id: offlineName,
          queryHash,
          data,
          fetchedAt: clock.getTime(),
        })
        .catch(ignoreStorageError);
    }
    return data;
  }

  return { copy: record?.queryHash === queryHash ? record : null, saveCopy };
}
