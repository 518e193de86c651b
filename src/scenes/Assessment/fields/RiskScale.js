import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import Text from "~/components/Text";
import { RISK_LEVEL_LABELS } from "~/domain/caseLabels";
import { useIsNarrowLayout } from "~/hooks/useIsNarrowLayout";
import { makeStyles, MIN_TOUCH_TARGET_SIZE, useTheme } from "~/theme";

/** The four risk scores as radio buttons. The selected one takes its severity color. */
function RiskScale({ label, value, onChange }) {
  const styles = useStyles();
  const { riskTone, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  // In the narrow layout, "Moderate" does not fit a quarter of the card.
  const sizeStyle = useIsNarrowLayout()
    ? { minWidth: MIN_TOUCH_TARGET_SIZE * fontScale }
    : { flexBasis: 0 };

  return (
    <View role="radiogroup" aria-label={`${label} risk`} style={styles.scale}>
      {RISK_LEVEL_LABELS.map((levelLabel, score) => {
        const isSelected = score === value;
        const { background, foreground } = tones[riskTone[score]];
        return (
          <TouchableRipple
            key={score}
            borderless
            role="radio"
            aria-label={`${label} risk ${score}, ${levelLabel}`}
            aria-checked={isSelected}
            style={[styles.tile, sizeStyle]}
            onPress={() => onChange(score)}
          >
            <View
              style={[
                styles.content,
                isSelected && styles.selected,
                isSelected && {
                  borderColor: foreground,
                  backgroundColor: background,
                },
              ]}
            >
              <Text variant="title" color={isSelected ? foreground : undefined}>
                {score}
              </Text>
              <Text
                variant="caption"
                color={isSelected ? foreground : "onSurface"}
              >
                {levelLabel}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

export default memo(RiskScale);

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  scale: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, borderRadius: radius.control },
  content: {
    alignItems: "center",
    paddingVertical: 6,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
  },
  selected: { paddingVertical: 5, paddingHorizontal: 1, borderWidth: 2 },
}));
