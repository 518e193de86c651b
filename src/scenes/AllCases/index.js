import { useDeferredValue, useMemo, useState } from "react";

import Button from "~/components/Button";
import DataList from "~/components/DataList";
import EmptyState from "~/components/EmptyState";
import FilterBar from "~/components/FilterBar";
import FilterChip from "~/components/FilterChip";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import SearchBar from "~/components/SearchBar";
import CaseRow from "~/containers/CaseRow";
import SyncBanner from "~/containers/SyncBanner";
import { formatCount, formatNumber } from "~/domain/formatText";
import { formatDay, formatTimeOfDay } from "~/domain/formatTime";
import { useCases } from "~/hooks/useCases";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useDownloadError } from "~/hooks/useDownloadError";
import { useUserData } from "~/hooks/useUserData";

import { CASE_FILTERS, filterCases } from "./filterCases";

const DEFAULT_CRITERIA = { filterName: "all", query: "" };

function formatMatchCount(matchCount, caseCount) {
  const total = formatCount(caseCount, "case");
  return matchCount === caseCount
    ? `${total} on this phone`
    : `${formatNumber(matchCount)} of ${total}`;
}

export default function AllCases({ navigation }) {
  const { sync } = useUserData();
  const { cases, isLoading } = useCases();
  const error = useDownloadError();
  const now = useCurrentTime();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const appliedCriteria = useDeferredValue(criteria);
  const matches = useMemo(
    () => filterCases(cases, appliedCriteria),
    [cases, appliedCriteria],
  );
  const hasCases = cases.length > 0;

  const filters = (
    <>
      <SearchBar
        label="Search cases"
        placeholder="Place, need or case number"
        value={criteria.query}
        onChangeText={(query) => setCriteria({ ...criteria, query })}
      />
      <FilterBar>
        {Object.entries(CASE_FILTERS).map(([filterName, { label }]) => (
          <FilterChip
            key={filterName}
            role="radio"
            label={label}
            isSelected={filterName === criteria.filterName}
            onPress={() => setCriteria({ ...criteria, filterName })}
          />
        ))}
      </FilterBar>
    </>
  );

  const emptyState = hasCases ? (
    <EmptyState
      icon="magnify"
      tone="gray"
      title="No cases match"
      message="Try other words or another filter. A case leaves this phone 30 days after it ends."
    >
      <Button
        label="Show all cases"
        variant="tonal"
        onPress={() => setCriteria(DEFAULT_CRITERIA)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="clipboard-text-outline"
      title="No cases yet"
      message="Each assessment that you submit is listed here until 30 days after its case ends."
    >
      <Button
        label="New assessment"
        icon="plus-circle"
        onPress={() => navigation.navigate("Assessment")}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <Header
        title="All cases"
        subtitle={hasCases && formatMatchCount(matches.length, cases.length)}
        onBack={navigation.goBack}
      />
      <SyncBanner />
      <DataList
        items={matches}
        getSectionTitle={({ encounterAt }) => formatDay(encounterAt, now)}
        renderRow={(caseRecord) => (
          <CaseRow
            caseRecord={caseRecord}
            timeLabel={formatTimeOfDay(caseRecord.encounterAt)}
          />
        )}
        header={hasCases && filters}
        emptyState={emptyState}
        isLoading={isLoading}
        error={hasCases ? null : error}
        onRefresh={sync.syncNow}
      />
    </Screen>
  );
}
