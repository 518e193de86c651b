import Card from "~/components/Card";
import { DISPOSITIONS, NEEDS } from "~/domain/caseLabels";
import { formatDiversionCounts, formatRate } from "~/domain/outcomes";

import DistributionCard from "./DistributionCard";
import RateBar from "./RateBar";

export default function CaseDistributions({ outcomes }) {
  const { agencyTotals, arrestableOffense, dispositions, needs } = outcomes;

  return (
    <>
      {arrestableOffense.caseCount > 0 && (
        <Card title="Arrestable offenses" icon="scale-balance">
          <RateBar
            label="Diverted instead of arrest"
            value={formatRate(arrestableOffense.diversionRate)}
            rate={arrestableOffense.diversionRate}
            caption={`${formatDiversionCounts(arrestableOffense)} with a misdemeanor or felony`}
          />
        </Card>
      )}
      <DistributionCard
        title="Dispositions"
        icon="call-split"
        rows={dispositions}
        totalCount={agencyTotals.caseCount}
        getLabel={({ disposition }) => DISPOSITIONS[disposition].label}
      />
      <DistributionCard
        title="Needs"
        icon="format-list-checks"
        rows={needs}
        totalCount={agencyTotals.caseCount}
        getLabel={({ need }) => NEEDS[need].label}
      />
    </>
  );
}
