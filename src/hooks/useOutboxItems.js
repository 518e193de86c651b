import { useMemo } from "react";

import { isCaseChange, sortItems } from "~/domain/outboxItems";

import { useUserData } from "./useUserData";
import { useVisibleRecords } from "./useVisibleRecords";

/**
 * Returns the unsent changes in queue order, without `case_view` items.
 *
 * @returns {import("~/domain/outboxItems").OutboxItem[]}
 */
export function useOutboxItems() {
  const records = useVisibleRecords(useUserData().outbox);
  return useMemo(
    () => sortItems(records.values()).filter(isCaseChange),
    [records],
  );
}
