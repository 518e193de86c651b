import ErrorState from "~/components/ErrorState";
import Header from "~/components/Header";
import ListSkeleton from "~/components/ListSkeleton";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import CaseUnavailable from "~/containers/CaseUnavailable";
import { formatCaseNumber } from "~/domain/caseLabels";
import { useOpenedCase } from "~/hooks/useOpenedCase";

import CaseBanner from "./CaseBanner";
import CaseBody from "./CaseBody";
import CaseHeader from "./CaseHeader";

function Placeholder({ error, onRetry }) {
  if (!error) {
    return <ListSkeleton />;
  }
  return error.code === "not_found" ? (
    <CaseUnavailable />
  ) : (
    <ErrorState error={error} onRetry={onRetry} />
  );
}

export default function CaseDetail({ navigation, route }) {
  const { caseId } = route.params;
  const { caseRecord, error, refresh, fetchedAt } = useOpenedCase(caseId);
  const title = `Case ${formatCaseNumber(caseId)}`;

  if (!caseRecord) {
    return (
      <Screen>
        <Header title={title} onBack={navigation.goBack} />
        <ScrollContent>
          <Placeholder error={error} onRetry={refresh} />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <CaseHeader
        title={title}
        caseRecord={caseRecord}
        onBack={navigation.goBack}
      />
      <CaseBanner
        caseRecord={caseRecord}
        fetchedAt={fetchedAt}
        refreshError={error}
        onRefresh={refresh}
      />
      <CaseBody caseRecord={caseRecord} onRefresh={refresh} />
    </Screen>
  );
}
