import { useServerQuery } from "./useServerQuery";

const TEAMS_QUERY = {
  queryKey: ["teams"],
  offlineName: "teams",
  fetchData: (api) => api.GET("/teams"),
};

/** Returns the result of useServerQuery, with the agency's `teams`. */
export function useTeams() {
  const query = useServerQuery(TEAMS_QUERY);
  return { ...query, teams: query.data?.items ?? [] };
}
