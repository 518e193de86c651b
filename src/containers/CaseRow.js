import { useNavigation } from "@react-navigation/native";

import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import StatusTag from "~/components/StatusTag";
import Tag from "~/components/Tag";
import { DISPOSITIONS, formatCaseTitle, NEEDS } from "~/domain/caseLabels";
import { joinDetails } from "~/domain/formatText";
import { formatRecentTime } from "~/domain/formatTime";

/** One of a responder's own cases, which opens Case detail. `formatTime` formats its encounter time. */
export default function CaseRow({ caseRecord, formatTime = formatRecentTime }) {
  const navigation = useNavigation();
  const { id, needs, disposition, encounterAt, status, isFlagged } = caseRecord;

  return (
    <ListRow
      leading={<IconTile icon={NEEDS[needs[0]].icon} />}
      title={formatCaseTitle(caseRecord)}
      subtitle={joinDetails(
        DISPOSITIONS[disposition].label,
        formatTime(encounterAt),
      )}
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
