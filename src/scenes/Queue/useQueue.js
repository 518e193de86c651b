import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { HIGH_RISK_SCORE } from "~/domain/caseLabels";
import {
  isDefaultQueueFilter,
  MAX_QUEUE_COUNT,
  STATUS_FILTERS,
} from "~/domain/queue";
import { useCurrentSummaries } from "~/hooks/useCurrentSummaries";
import { useIsLocked } from "~/hooks/useIsLocked";
import { usePagedQuery } from "~/hooks/usePagedQuery";
import { useUserData } from "~/hooks/useUserData";

import { useQueueCounts } from "./useQueueCounts";

/** Returns the paged query for `filter`, its rows with this phone's changes applied, and the counts. */
export function useQueue(filter) {
  const { queryClient, sync } = useUserData();
  const { statuses } = STATUS_FILTERS[filter.status];
  const countQuery = { status: statuses, teamId: filter.teamId ?? undefined };
  const minRiskScore = filter.isHighRisk ? HIGH_RISK_SCORE : undefined;
  // The app opens on the default filter, so another filter must not replace its offline copy.
  const offlineName = isDefaultQueueFilter(filter) ? "queue" : "queue-filtered";

  const list = usePagedQuery({
    queryKey: ["queue", filter],
    offlineName,
    fetchPage: (api, cursor) =>
      api.GET("/cases", {
        params: { query: { ...countQuery, minRiskScore, cursor } },
      }),
  });
  // A case that left the filter stays listed until the server confirms the change.
  const rows = useCurrentSummaries(list.items).filter(
    ({ status, isPending }) => isPending || statuses.includes(status),
  );
  const counts = useQueueCounts(countQuery, `${offlineName}-counts`);
  const caseCount = filter.isHighRisk
    ? counts?.highRiskCount
    : counts?.caseCount;

  // Each page request writes an audit entry, so rows reload only when the count shows that they are outdated.
  const isOutdated =
    Boolean(counts && list.firstPage) &&
    !list.hasMore &&
    caseCount !== Math.min(rows.length, MAX_QUEUE_COUNT);
  const isLocked = useIsLocked();
  const shouldReload = useIsFocused() && !isLocked && isOutdated;
  useEffect(() => {
    if (shouldReload) {
      queryClient.invalidateQueries(
        { queryKey: ["queue"] },
        { cancelRefetch: false },
      );
    }
  }, [queryClient, shouldReload, caseCount]);

  return {
    list: {
      ...list,
      refresh: () => Promise.all([list.refresh(), sync.syncNow()]),
    },
    rows,
    caseCount,
    highRiskCount: counts?.highRiskCount,
  };
}
