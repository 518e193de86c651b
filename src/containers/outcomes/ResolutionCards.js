import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import CardGrid from "~/components/CardGrid";
import Text from "~/components/Text";
import { formatNumber } from "~/domain/formatText";
import { describeChange, formatMedianDays } from "~/domain/outcomes";

const FIGURES = [
  { name: "resolvedCount", label: "Cases resolved", formatValue: formatNumber },
  {
    name: "medianResolutionDays",
    label: "Median to resolution",
    formatValue: formatMedianDays,
  },
];

export default function ResolutionCards({ totals, previousTotals }) {
  return (
    <CardGrid>
      {FIGURES.map(({ name, label, formatValue }) => {
        const change = describeChange(
          totals[name],
          previousTotals[name],
          formatValue,
        );
        return (
          <Card key={name} accessible style={styles.card}>
            <Text variant="headline">{formatValue(totals[name])}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {label}
            </Text>
            {change && (
              <Text variant="captionStrong" color="onSurfaceVariant">
                {change.label}
              </Text>
            )}
          </Card>
        );
      })}
    </CardGrid>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 0 } });
