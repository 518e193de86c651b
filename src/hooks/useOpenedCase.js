import { useQuery } from "@tanstack/react-query";
import { useEffect, useId, useState } from "react";
import { useStore } from "zustand";

import { ApiError } from "~/network/ApiError";

import { useCase } from "./useCase";
import { useUserData } from "./useUserData";

/** Opens a case for Case detail. The case is returned only after its one view is logged. */
export function useOpenedCase(caseId) {
  const { caseActions, cases, inbox, queryClient } = useUserData();
  const localCase = useCase(caseId);
  const fetchedAt = useStore(
    cases,
    () => cases.getRecord(caseId)?.fetchedAt ?? null,
  );
  const [refreshError, setRefreshError] = useState(null);

  // The key is unique to this screen, so two screens that show one case log a view each.
  const opening = useQuery(
    {
      queryKey: ["openedCase", caseId, useId()],
      queryFn: () => caseActions.openCase(caseId).then(() => true),
      staleTime: (query) => (query.state.data ? "static" : 0),
    },
    queryClient,
  );
  const isOpen = opening.isSuccess;

  // An arrival is read as well if it comes while its case is on screen, as it does right after Submit.
  const hasUnreadArrival = useStore(inbox, () =>
    inbox
      .getInbox()
      .entries.some(
        (entry) =>
          entry.caseId === caseId &&
          entry.status === "submitted" &&
          entry.readAt === null,
      ),
  );
  useEffect(() => {
    if (isOpen) inbox.markCaseRead(caseId);
  }, [inbox, caseId, isOpen, hasUnreadArrival]);

  function refreshCase() {
    setRefreshError(null);
    return isOpen
      ? caseActions.refreshCase(caseId).catch(setRefreshError)
      : opening.refetch();
  }

  const caseRecord = isOpen ? localCase : null;
  const removalError = isOpen && !caseRecord ? new ApiError("not_found") : null;

  return {
    caseRecord,
    fetchedAt,
    isLoading: opening.isPending,
    error: opening.error ?? removalError ?? refreshError,
    refresh: refreshCase,
  };
}
