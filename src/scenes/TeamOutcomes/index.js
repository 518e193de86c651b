import Header from "~/components/Header";
import PullToRefresh from "~/components/PullToRefresh";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import OutcomeFigures from "~/containers/outcomes/OutcomeFigures";
import OutcomesExportButton from "~/containers/outcomes/OutcomesExportButton";
import { useOutcomes } from "~/containers/outcomes/useOutcomes";
import QueryBanner from "~/containers/QueryBanner";
import { formatDateRange } from "~/domain/dateRange";

export default function TeamOutcomes({ navigation, route }) {
  const { teamName, filter } = route.params;
  const query = useOutcomes(filter);

  return (
    <Screen>
      <Header
        title={teamName}
        subtitle={formatDateRange(filter)}
        actions={<OutcomesExportButton filter={filter} />}
        onBack={navigation.goBack}
      />
      <QueryBanner query={query} />
      <ScrollContent
        refreshControl={<PullToRefresh onRefresh={query.refresh} />}
      >
        <OutcomeFigures query={query} filter={filter} />
      </ScrollContent>
    </Screen>
  );
}
