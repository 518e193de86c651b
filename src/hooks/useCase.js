import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { isCaseChange } from "~/domain/outboxItems";
import { applyPendingChanges } from "~/domain/pendingChanges";

import { useUser } from "./useUser";
import { useUserData } from "./useUserData";

/** Returns the phone's copy of a case with its unsent changes applied, or null. Logs no view. */
export function useCase(caseId) {
  const user = useUser();
  const { cases, outbox } = useUserData();
  const serverCopy = useStore(cases, () => cases.getCase(caseId));
  const items = useStore(
    outbox,
    useShallow(() =>
      outbox
        .getItems()
        .filter((item) => item.caseId === caseId && isCaseChange(item)),
    ),
  );
  return useMemo(
    () => applyPendingChanges(serverCopy, items, user),
    [serverCopy, items, user],
  );
}
