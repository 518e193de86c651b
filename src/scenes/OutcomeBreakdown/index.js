import DataList from "~/components/DataList";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import { BREAKDOWNS } from "~/containers/outcomes/breakdowns";
import { useOutcomes } from "~/containers/outcomes/useOutcomes";
import QueryBanner from "~/containers/QueryBanner";
import { formatDateRange } from "~/domain/dateRange";

export default function OutcomeBreakdown({ navigation, route }) {
  const { breakdownName, filter } = route.params;
  const { title, getKey, Row } = BREAKDOWNS[breakdownName];
  const query = useOutcomes(filter);

  return (
    <Screen>
      <Header
        title={title}
        subtitle={formatDateRange(filter)}
        onBack={navigation.goBack}
      />
      <QueryBanner query={query} />
      <DataList
        items={query.data?.[breakdownName] ?? []}
        getKey={getKey}
        renderRow={(row) => <Row row={row} filter={filter} />}
        isLoading={query.isLoading}
        error={query.error}
        onRefresh={query.refresh}
      />
    </Screen>
  );
}
