import { useMemo } from "react";

import { useUserData } from "./useUserData";
import { useVisibleRecords } from "./useVisibleRecords";

/** Returns the user's drafts, the last saved first. */
export function useDrafts() {
  const records = useVisibleRecords(useUserData().drafts);
  return useMemo(
    () =>
      [...records.values()].sort(
        (first, second) => second.updatedAt - first.updatedAt,
      ),
    [records],
  );
}
