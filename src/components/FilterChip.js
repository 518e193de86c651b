import { Pressable, View } from "react-native";

import { makeStyles, MIN_TOUCH_TARGET_SIZE } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

/** A filter toggle. With `trailingIcon` it is a button: "menu-down" opens a sheet, "close" clears the filter. */
export default function FilterChip({
  label,
  isSelected = false,
  trailingIcon,
  ...pressableProps
}) {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "onSurface";
  const roleProps = trailingIcon
    ? { role: "button" }
    : { role: "checkbox", "aria-checked": isSelected };

  return (
    <Pressable
      style={({ pressed }) => [styles.touchTarget, pressed && styles.pressed]}
      {...roleProps}
      {...pressableProps}
    >
      <View
        style={[
          styles.chip,
          isSelected && styles.selected,
          trailingIcon && styles.chipWithIcon,
        ]}
      >
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  touchTarget: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_TARGET_SIZE,
    maxWidth: 260,
  },
  pressed: { opacity: 0.7 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: MIN_TOUCH_TARGET_SIZE,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.sheet,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  chipWithIcon: { paddingRight: spacing.sm },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
