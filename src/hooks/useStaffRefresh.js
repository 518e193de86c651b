import { useUserData } from "./useUserData";

const STAFF_QUERY_NAMES = ["agency", "teams", "users"];

/** Returns a function that reloads everything that a change to a user or a team affects. */
export function useStaffRefresh() {
  const { queryClient, sync } = useUserData();

  return function refreshStaff() {
    // The change can be to the admin's own profile, which a sync pass reloads.
    sync.requestSync();
    return queryClient.invalidateQueries({
      predicate: ({ queryKey }) => STAFF_QUERY_NAMES.includes(queryKey[0]),
    });
  };
}
