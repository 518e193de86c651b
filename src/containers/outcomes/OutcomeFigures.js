import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import ListSkeleton from "~/components/ListSkeleton";

import BreakdownPreview from "./BreakdownPreview";
import CaseDistributions from "./CaseDistributions";
import DiversionCard from "./DiversionCard";
import ResolutionCards from "./ResolutionCards";

/** Renders `query`, the result of `useOutcomes(filter)`, as children of a ScrollContent. */
export default function OutcomeFigures({ query, filter }) {
  const outcomes = query.data;
  if (!outcomes) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refresh} />
    ) : (
      <ListSkeleton />
    );
  }

  const { agencyTotals: totals, previousTotals, months } = outcomes;
  if (totals.caseCount === 0 && totals.resolvedCount === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title="No cases in this period"
        message="Figures appear as responders submit assessments. To see earlier cases, choose other dates."
      />
    );
  }

  return (
    <>
      <DiversionCard
        totals={totals}
        previousTotals={previousTotals}
        months={months}
      />
      <ResolutionCards totals={totals} previousTotals={previousTotals} />
      {!filter.teamId && (
        <BreakdownPreview
          breakdownName="teams"
          outcomes={outcomes}
          filter={filter}
        />
      )}
      {totals.caseCount > 0 && <CaseDistributions outcomes={outcomes} />}
      <BreakdownPreview
        breakdownName="services"
        outcomes={outcomes}
        filter={filter}
      />
    </>
  );
}
