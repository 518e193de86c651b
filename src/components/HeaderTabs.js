import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { makeStyles, MIN_TOUCH_TARGET_SIZE } from "~/theme";

import { MAX_HEADER_FONT_SCALE } from "./Header";
import Text from "./Text";

/** A segmented control inside a Header. `label` is the accessible name of the group. */
export default function HeaderTabs({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            borderless
            role="radio"
            aria-checked={isSelected}
            style={styles.touchTarget}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? "header" : "onHeader"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  track: {
    flexDirection: "row",
    borderRadius: radius.control,
    backgroundColor: colors.headerInset,
  },
  touchTarget: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colors.onHeader },
}));
