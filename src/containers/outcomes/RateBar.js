import { View } from "react-native";

import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import { makeStyles } from "~/theme";

/** A bar for `rate`, with `value` as its text alternative. `variant` is the text variant of `label`. */
export default function RateBar({
  label,
  value,
  rate,
  caption,
  variant = "label",
}) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant={variant} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar fraction={rate ?? 0} />
      </View>
      {Boolean(caption) && (
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { gap: 6 },
  labels: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  label: { flex: 1 },
}));
