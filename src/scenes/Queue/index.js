import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";

import Header from "~/components/Header";
import IconButton from "~/components/IconButton";
import Screen from "~/components/Screen";
import { useHardwareBack } from "~/components/useHardwareBack";
import ConflictNotice from "~/containers/ConflictNotice";
import QueryBanner from "~/containers/QueryBanner";
import SessionExpiryBanner from "~/containers/SessionExpiryBanner";
import SyncBanner from "~/containers/SyncBanner";
import { joinDetails } from "~/domain/formatText";
import { formatRecentTime } from "~/domain/formatTime";
import {
  DEFAULT_QUEUE_FILTER,
  formatQueueCount,
  STATUS_FILTERS,
} from "~/domain/queue";
import { useConflicts } from "~/hooks/useConflicts";
import { useSyncStatus } from "~/hooks/useSyncStatus";

import CaseSearch from "./CaseSearch";
import EmptyQueue from "./EmptyQueue";
import QueueFilters from "./QueueFilters";
import SummaryList from "./SummaryList";
import { useQueue } from "./useQueue";

function formatCaseCount(caseCount, filter) {
  const noun = filter.status === "open" ? "open case" : "case";
  return `${formatQueueCount(caseCount)} ${noun}${caseCount === 1 ? "" : "s"}`;
}

export default function Queue({ navigation }) {
  const [filter, setFilter] = useState(DEFAULT_QUEUE_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const { list, rows, caseCount, highRiskCount } = useQueue(filter);
  const conflicts = useConflicts();
  const { isOnline, unsyncedCount } = useSyncStatus();
  const isStale = Boolean(list.firstPage && (!isOnline || list.error));
  useHardwareBack(() => setIsSearching(false), useIsFocused() && isSearching);

  const openCase = (caseId) => navigation.navigate("CaseDetail", { caseId });

  if (isSearching) {
    return (
      <CaseSearch onOpenCase={openCase} onClose={() => setIsSearching(false)} />
    );
  }
  return (
    <Screen>
      <Header
        title="Queue"
        subtitle={joinDetails(
          caseCount === undefined
            ? STATUS_FILTERS[filter.status].label
            : formatCaseCount(caseCount, filter),
          isStale
            ? `as of ${formatRecentTime(list.updatedAt)}`
            : "oldest first",
        )}
        actions={
          <IconButton
            icon="magnify"
            label="Search cases"
            variant="header"
            onPress={() => setIsSearching(true)}
          />
        }
      />
      <SessionExpiryBanner />
      {isStale && unsyncedCount === 0 ? (
        <QueryBanner query={list} />
      ) : (
        <SyncBanner />
      )}
      <SummaryList
        list={list}
        rows={rows}
        header={
          <>
            {conflicts.map((conflict) => (
              <ConflictNotice
                key={conflict.id}
                conflict={conflict}
                onOpenCase={openCase}
              />
            ))}
            <QueueFilters
              filter={filter}
              highRiskCount={highRiskCount}
              onChange={setFilter}
            />
          </>
        }
        emptyState={<EmptyQueue filter={filter} onChangeFilter={setFilter} />}
        onOpenCase={openCase}
      />
    </Screen>
  );
}
