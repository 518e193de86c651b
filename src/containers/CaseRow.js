import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import StatusTag from "~/components/StatusTag";
import Tag from "~/components/Tag";
import { DISPOSITIONS, formatCaseTitle, NEEDS } from "~/domain/caseLabels";
import { joinDetails } from "~/domain/formatText";

/** One of a responder's own cases, which opens Case detail. `timeLabel` is its formatted encounter time. */
function CaseRow({ caseRecord, timeLabel }) {
  const navigation = useNavigation();
  const { id, needs, disposition, status, isFlagged } = caseRecord;

  return (
    <ListRow
      leading={<IconTile icon={NEEDS[needs[0]].icon} />}
      title={formatCaseTitle(caseRecord)}
      subtitle={joinDetails(DISPOSITIONS[disposition].label, timeLabel)}
      minTextWidth={124}
      trailing={
        isFlagged ? (
          <Tag label="Not sent" icon="alert-circle-outline" tone="red" />
        ) : (
          <StatusTag status={status} />
        )
      }
      onPress={() => navigation.navigate("CaseDetail", { caseId: id })}
    />
  );
}

export default memo(CaseRow);
