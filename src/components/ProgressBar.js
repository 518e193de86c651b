import { View } from "react-native";

import { makeStyles } from "~/theme";

/** `fraction` is between 0 and 1. `label` is the accessible name. */
export default function ProgressBar({ fraction, label, style }) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    overflow: "hidden",
    borderRadius: 4,
    backgroundColor: colors.outlineVariant,
  },
  fill: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));
