import { useMemo } from "react";

import { useUserData } from "./useUserData";
import { useVisibleRecords } from "./useVisibleRecords";

/** Returns the changes that lost a conflict and that the user has not dismissed. */
export function useConflicts() {
  const records = useVisibleRecords(useUserData().conflicts);
  return useMemo(() => [...records.values()], [records]);
}
