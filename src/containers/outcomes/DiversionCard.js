import { View } from "react-native";

import Card from "~/components/Card";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import {
  describeChange,
  formatDiversionCounts,
  formatRate,
} from "~/domain/outcomes";
import { makeStyles } from "~/theme";

import MonthlyChart from "./MonthlyChart";

const CHANGE_TAGS = {
  up: { icon: "arrow-up", tone: "green" },
  down: { icon: "arrow-down", tone: "orange" },
  unchanged: { icon: "equal", tone: "gray" },
};

export default function DiversionCard({ totals, previousTotals, months }) {
  const styles = useStyles();
  const change = describeChange(
    totals.diversionRate,
    previousTotals.diversionRate,
    formatRate,
  );

  return (
    <Card>
      <View accessible>
        <View style={styles.titleRow}>
          <Text variant="label">Diversion rate</Text>
          {change && (
            <Tag label={change.label} {...CHANGE_TAGS[change.direction]} />
          )}
        </View>
        <Text variant="display">{formatRate(totals.diversionRate)}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatDiversionCounts(totals)}
        </Text>
      </View>
      <MonthlyChart months={months} />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
}));
