import { StyleSheet, View } from "react-native";

import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import { formatCaseNumber, formatCaseTitle } from "~/domain/caseLabels";
import { CASE_STATUSES } from "~/domain/caseStatus";
import { joinDetails } from "~/domain/formatText";
import { formatTimeOfDay } from "~/domain/formatTime";
import { useCase } from "~/hooks/useCase";
import { useTheme } from "~/theme";

export default function NotificationRow({ notification, onPress }) {
  const { caseId, status, at, readAt } = notification;
  const { statusTone } = useTheme();
  const caseRecord = useCase(caseId);
  const { label, icon } = CASE_STATUSES[status];
  const isUnread = readAt === null;

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={statusTone[status]} />}
      title={label}
      titleColor={isUnread ? "onSurface" : "onSurfaceVariant"}
      subtitle={joinDetails(
        formatCaseNumber(caseId),
        caseRecord && formatCaseTitle(caseRecord),
      )}
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption" color="onSurfaceVariant">
            {formatTimeOfDay(at)}
          </Text>
          {isUnread && <Tag label="New" tone="yellow" />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: "flex-end", gap: 2 },
});
