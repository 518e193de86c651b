import { useEffect } from "react";

import { useServerQuery } from "~/hooks/useServerQuery";
import { useUserData } from "~/hooks/useUserData";

/** Returns the server's counts for the query parameters `query`, and reloads them after each successful sync. */
export function useQueueCounts(query, offlineName) {
  const { queryClient, sync } = useUserData();

  useEffect(
    () =>
      sync.subscribe((state, previousState) => {
        if (previousState.isSyncing && !state.isSyncing && !state.error) {
          queryClient.invalidateQueries({ queryKey: ["queueCounts"] });
        }
      }),
    [queryClient, sync],
  );

  return useServerQuery({
    queryKey: ["queueCounts", query],
    offlineName,
    fetchData: (api) => api.GET("/cases/counts", { params: { query } }),
  }).data;
}
