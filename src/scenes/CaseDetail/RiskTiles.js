import { View } from "react-native";

import Text from "~/components/Text";
import { RISK_TYPES } from "~/domain/caseLabels";
import { formatRiskScore } from "~/domain/assessmentAnswers";
import { useIsNarrowLayout } from "~/hooks/useIsNarrowLayout";
import { makeStyles, useTheme } from "~/theme";

/** One tile per key of RISK_TYPES in `scores`: side by side, or stacked when they do not fit. */
export default function RiskTiles({ scores }) {
  const styles = useStyles();
  const { tones, riskTone } = useTheme();
  const hasColumns = !useIsNarrowLayout();

  return (
    <View style={hasColumns ? styles.columns : styles.rows}>
      {Object.entries(RISK_TYPES).map(([fieldName, { label }]) => {
        const score = scores[fieldName];
        const { background, foreground } = tones[riskTone[score]];
        return (
          <View
            key={fieldName}
            accessible
            style={[
              hasColumns ? styles.columnTile : styles.rowTile,
              { backgroundColor: background },
            ]}
          >
            <Text variant="caption" color={foreground}>
              {label}
            </Text>
            <Text variant="label" color={foreground}>
              {formatRiskScore(score)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  columns: { flexDirection: "row", gap: spacing.sm },
  columnTile: {
    flex: 1,
    flexDirection: "column-reverse",
    alignItems: "center",
    paddingVertical: 10,
    borderRadius: radius.control,
  },
  rows: { gap: spacing.xs },
  rowTile: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
  },
}));
