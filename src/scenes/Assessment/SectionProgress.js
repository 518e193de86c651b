import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { ASSESSMENT_SECTIONS } from "~/domain/assessmentSections";
import { makeStyles } from "~/theme";

/** One segment per section, filled once that section is complete. */
export default function SectionProgress() {
  const styles = useStyles();
  const completionFlags = useWatch({
    compute: (values) =>
      ASSESSMENT_SECTIONS.map((section) => section.isComplete(values)),
  });
  const completeCount = completionFlags.filter(Boolean).length;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Sections complete"
      aria-valuemin={0}
      aria-valuemax={completionFlags.length}
      aria-valuenow={completeCount}
      aria-valuetext={`${completeCount} of ${completionFlags.length}`}
      style={styles.track}
    >
      {completionFlags.map((isComplete, index) => (
        <View
          key={index}
          style={[styles.segment, isComplete && styles.complete]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  track: { flexDirection: "row", gap: spacing.xs, marginTop: -spacing.xs },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.headerTrack,
  },
  complete: { backgroundColor: colors.onHeader },
}));
