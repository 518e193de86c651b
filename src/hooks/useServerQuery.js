import { useQuery } from "@tanstack/react-query";

import { useOfflineCopy } from "./useOfflineCopy";
import { useUserData } from "./useUserData";

/**
 * Reads server data with `fetchData(api)`. With `offlineName`, the last stored result is returned
 * until a request succeeds, so `data` and `error` can both be set.
 */
export function useServerQuery({
  queryKey,
  fetchData,
  enabled = true,
  offlineName,
}) {
  const { api, queryClient } = useUserData();
  const { copy, saveCopy } = useOfflineCopy(offlineName, queryKey);
  const query = useQuery(
    { queryKey, enabled, queryFn: async () => saveCopy(await fetchData(api)) },
    queryClient,
  );
  const data = query.data ?? copy?.data;

  return {
    refresh: () => query.refetch(),
    data,
    error: query.error,
    isLoading: query.isLoading && data === undefined,
    updatedAt: query.dataUpdatedAt || (copy?.fetchedAt ?? null),
  };
}
