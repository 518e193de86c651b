import { useWindowDimensions, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import StatusTag from "~/components/StatusTag";
import Tag from "~/components/Tag";
import TagRow from "~/components/TagRow";
import Text from "~/components/Text";
import {
  formatCaseNumber,
  formatNeeds,
  HIGH_RISK_SCORE,
} from "~/domain/caseLabels";
import { joinDetails } from "~/domain/formatText";
import { formatElapsedTime } from "~/domain/formatTime";
import { isWaiting, listHighestRisks } from "~/domain/queue";
import { makeStyles, useTheme } from "~/theme";

const MIN_TITLE_WIDTH = 130;

function CaseAge({ summary, now }) {
  const elapsedTime = formatElapsedTime(summary.submittedAt, now);

  return isWaiting(summary, now) ? (
    <Text variant="label" color="error">
      Waiting {elapsedTime}
    </Text>
  ) : (
    <Text variant="caption" color="onSurfaceVariant">
      {elapsedTime}
    </Text>
  );
}

export default function SummaryRow({ summary, now, onPress }) {
  const styles = useStyles();
  const { riskTone } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <TouchableRipple role="button" testID="queue-row" onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.titleLine}>
          <Text
            variant="bodyStrong"
            style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          >
            {formatNeeds(summary.needs)}
          </Text>
          <CaseAge summary={summary} now={now} />
        </View>
        <Text
          variant="caption"
          color="onSurfaceVariant"
          style={styles.subtitle}
        >
          {joinDetails(formatCaseNumber(summary.id), summary.teamName)}
        </Text>
        <TagRow>
          <StatusTag status={summary.status} />
          {listHighestRisks(summary).map(({ score, label }) => (
            <Tag
              key={label}
              label={label}
              icon={score === HIGH_RISK_SCORE ? "alert" : "alert-outline"}
              tone={riskTone[score]}
            />
          ))}
          {summary.isPending && (
            <Tag
              label={summary.isFlagged ? "Not sent" : "Not sent yet"}
              icon="cloud-upload-outline"
              tone={summary.isFlagged ? "red" : "gray"}
            />
          )}
        </TagRow>
      </View>
    </TouchableRipple>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  subtitle: { marginBottom: spacing.sm },
}));
