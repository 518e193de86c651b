import { useRef, useState } from "react";

import PullToRefresh from "~/components/PullToRefresh";
import ScrollContent from "~/components/ScrollContent";
import { useUser } from "~/hooks/useUser";

import AddendaCard from "./AddendaCard";
import AddendumSheet from "./AddendumSheet";
import AssessmentCard from "./AssessmentCard";
import CaseConflicts from "./CaseConflicts";
import CaseFooter from "./CaseFooter";
import OutcomeSheet from "./OutcomeSheet";
import ReferralsCard from "./ReferralsCard";
import StatusSheet from "./StatusSheet";
import SummaryCard from "./SummaryCard";
import TimelineCard from "./TimelineCard";

export default function CaseBody({ caseRecord, onRefresh }) {
  const isCoordinator = useUser().role === "coordinator";
  const scrollViewRef = useRef(null);
  const [sheetName, setSheetName] = useState(null);
  const hasNewAddendumRef = useRef(false);
  const sheetProps = { caseRecord, onDismiss: () => setSheetName(null) };

  function handleContentSizeChange() {
    if (hasNewAddendumRef.current) scrollViewRef.current.scrollToEnd();
    hasNewAddendumRef.current = false;
  }

  return (
    <>
      <ScrollContent
        ref={scrollViewRef}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        onContentSizeChange={handleContentSizeChange}
      >
        <CaseConflicts
          caseId={caseRecord.id}
          onNewConflict={() => scrollViewRef.current.scrollTo({ y: 0 })}
        />
        <SummaryCard caseRecord={caseRecord} />
        <ReferralsCard caseRecord={caseRecord} />
        <TimelineCard statusEvents={caseRecord.statusEvents} />
        <AssessmentCard caseRecord={caseRecord} />
        <AddendaCard
          addenda={caseRecord.addenda}
          onAdd={isCoordinator ? () => setSheetName("addendum") : null}
        />
      </ScrollContent>
      <CaseFooter
        caseRecord={caseRecord}
        isCoordinator={isCoordinator}
        onOpenSheet={setSheetName}
      />
      {sheetName === "status" && <StatusSheet {...sheetProps} />}
      {sheetName === "outcome" && <OutcomeSheet {...sheetProps} />}
      {sheetName === "addendum" && (
        <AddendumSheet
          {...sheetProps}
          onBeforeSave={() => {
            hasNewAddendumRef.current = true;
          }}
        />
      )}
    </>
  );
}
