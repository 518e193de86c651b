import { useState } from "react";

import Header from "~/components/Header";
import PullToRefresh from "~/components/PullToRefresh";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import OutcomeFigures from "~/containers/outcomes/OutcomeFigures";
import OutcomesExportButton from "~/containers/outcomes/OutcomesExportButton";
import { useOutcomes } from "~/containers/outcomes/useOutcomes";
import QueryBanner from "~/containers/QueryBanner";
import SessionExpiryBanner from "~/containers/SessionExpiryBanner";
import { formatDateRange, getRecentDays, getToday } from "~/domain/dateRange";
import { useUser } from "~/hooks/useUser";

import PeriodTabs from "./PeriodTabs";
import SetupChecklist from "./SetupChecklist";
import { useSetupSteps } from "./useSetupSteps";

export default function Outcomes() {
  const { timeZone } = useUser();
  const [{ dayCount, customRange }, setPeriod] = useState({ dayCount: 30 });
  const range = customRange ?? getRecentDays(getToday(timeZone), dayCount);
  const query = useOutcomes(range);
  const setupSteps = useSetupSteps();
  const isSettingUp = setupSteps.some(({ isDone }) => !isDone);
  const hasCases = query.data?.agencyTotals.caseCount > 0;

  return (
    <Screen>
      <Header
        title="Outcomes"
        subtitle={formatDateRange(range)}
        actions={<OutcomesExportButton filter={range} />}
      >
        <PeriodTabs dayCount={dayCount} range={range} onChange={setPeriod} />
      </Header>
      <SessionExpiryBanner />
      <QueryBanner query={query} />
      <ScrollContent
        refreshControl={<PullToRefresh onRefresh={query.refresh} />}
      >
        {isSettingUp && <SetupChecklist steps={setupSteps} />}
        {(hasCases || !isSettingUp) && (
          <OutcomeFigures query={query} filter={range} />
        )}
      </ScrollContent>
    </Screen>
  );
}
