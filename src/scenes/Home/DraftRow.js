import { useNavigation } from "@react-navigation/native";

import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import { formatSectionProgress } from "~/domain/assessmentSections";
import { formatCaseTitle } from "~/domain/caseLabels";
import { joinDetails } from "~/domain/formatText";
import { formatDateTime, formatTimeAgo } from "~/domain/formatTime";
import { useCurrentTime } from "~/hooks/useCurrentTime";

export default function DraftRow({ draft: { id, values, updatedAt } }) {
  const navigation = useNavigation();
  const now = useCurrentTime();

  return (
    <ListRow
      hasChevron
      leading={<IconTile icon="pencil-outline" tone="gray" />}
      title={formatCaseTitle(values) || formatDateTime(values.encounterAt)}
      subtitle={joinDetails(
        formatSectionProgress(values),
        `saved ${formatTimeAgo(updatedAt, now)}`,
      )}
      onPress={() => navigation.navigate("Assessment", { draftId: id })}
    />
  );
}
