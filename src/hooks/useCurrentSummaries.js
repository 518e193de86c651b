import { useMemo } from "react";

import { groupItemsByCase } from "~/domain/outboxItems";
import { updateSummary } from "~/domain/pendingChanges";

import { useOutboxItems } from "./useOutboxItems";
import { useUserData } from "./useUserData";
import { useVisibleRecords } from "./useVisibleRecords";

/** Returns the queue rows `summaries` with the status changes that this phone knows of, sent or not. */
export function useCurrentSummaries(summaries) {
  const records = useVisibleRecords(useUserData().cases);
  const items = useOutboxItems();

  return useMemo(() => {
    const itemsByCaseId = groupItemsByCase(items);
    return summaries.map((summary) =>
      updateSummary(
        summary,
        records.get(summary.id)?.serverCopy,
        itemsByCaseId.get(summary.id) ?? [],
      ),
    );
  }, [summaries, records, items]);
}
