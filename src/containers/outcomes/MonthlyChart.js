import moment from "moment";
import { useRef } from "react";
import { ScrollView, View } from "react-native";

import Text from "~/components/Text";
import { formatDiversionCounts, formatRate } from "~/domain/outcomes";
import { makeStyles } from "~/theme";

const MAX_BAR_HEIGHT = 72;

function describeMonth(totals) {
  const figures =
    totals.caseCount === 0
      ? "no cases"
      : `${formatRate(totals.diversionRate)} diverted, ${formatDiversionCounts(totals)}`;
  return `${moment(totals.month).format("MMMM YYYY")}: ${figures}`;
}

/** One bar per month, from zero to its diversion rate. It opens at the latest month when it overflows. */
export default function MonthlyChart({ months }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);
  const maxRate = Math.max(
    ...months.map(({ diversionRate }) => diversionRate ?? 0),
  );

  const showLatestMonth = () =>
    scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      tabIndex={0}
      role="group"
      aria-label="Diversion rate by month"
      contentContainerStyle={styles.chart}
      onContentSizeChange={showLatestMonth}
      onLayout={showLatestMonth}
    >
      {months.map((totals, index) => (
        <View
          key={totals.month}
          accessible
          role="img"
          aria-label={describeMonth(totals)}
          style={styles.column}
        >
          <Text variant="caption" color="onSurfaceVariant">
            {formatRate(totals.diversionRate)}
          </Text>
          <View
            style={[
              styles.bar,
              index < months.length - 1 && styles.earlierBar,
              totals.diversionRate > 0 && {
                height: (MAX_BAR_HEIGHT * totals.diversionRate) / maxRate,
              },
            ]}
          />
          <Text variant="caption" color="onSurfaceVariant">
            {moment(totals.month).format("MMM")}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  chart: { flexGrow: 1, alignItems: "flex-end", gap: spacing.sm },
  column: { flexGrow: 1, alignItems: "center", gap: 2, minWidth: 34 },
  bar: {
    alignSelf: "stretch",
    minHeight: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.primary,
  },
  earlierBar: { opacity: 0.45 },
}));
