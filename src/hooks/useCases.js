import { useMemo } from "react";

import { sortCasesByEncounter } from "~/domain/caseOrder";
import { groupItemsByCase } from "~/domain/outboxItems";
import { applyPendingChanges } from "~/domain/pendingChanges";

import { useHasSynced } from "./useHasSynced";
import { useIsDownloadLoading } from "./useIsDownloadLoading";
import { useOutboxItems } from "./useOutboxItems";
import { useUser } from "./useUser";
import { useUserData } from "./useUserData";
import { useVisibleRecords } from "./useVisibleRecords";

/** Returns the cases on the phone with their unsent changes applied, the latest encounter first. */
export function useCases() {
  const user = useUser();
  const { cases: caseStore } = useUserData();
  const records = useVisibleRecords(caseStore);
  const items = useOutboxItems();
  const hasSynced = useHasSynced();
  const isLoading = useIsDownloadLoading(caseStore, hasSynced);

  const cases = useMemo(() => {
    const itemsByCaseId = groupItemsByCase(items);
    const caseIds = new Set([...records.keys(), ...itemsByCaseId.keys()]);
    const caseRecords = [...caseIds].map((caseId) =>
      applyPendingChanges(
        records.get(caseId)?.serverCopy,
        itemsByCaseId.get(caseId) ?? [],
        user,
      ),
    );
    return sortCasesByEncounter(caseRecords.filter(Boolean));
  }, [records, items, user]);

  return { cases, isLoading: isLoading && cases.length === 0 };
}
