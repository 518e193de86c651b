import { useServerQuery } from "~/hooks/useServerQuery";

/** Reads the figures for `filter`: `{ from, to }` and an optional `teamId`. */
export function useOutcomes(filter) {
  return useServerQuery({
    queryKey: ["outcomes", filter],
    offlineName: filter.teamId ? undefined : "outcomes",
    fetchData: (api) => api.GET("/outcomes", { params: { query: filter } }),
  });
}
