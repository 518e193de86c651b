import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { makeStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

/** One outlined option of a ChoiceGrid or RadioList. `role` is radio or checkbox. */
export default function ChoiceTile({
  role,
  label,
  description,
  icon,
  isSelected,
  style,
  onPress,
}) {
  const styles = useStyles();
  const color = isSelected ? "onPrimaryContainer" : "onSurface";

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      onPress={onPress}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} size={22} color={color} />}
        <View style={styles.texts}>
          <Text variant="label" color={color} style={!icon && styles.centered}>
            {label}
          </Text>
          {Boolean(description) && (
            <Text variant="caption" color="onSurfaceVariant">
              {description}
            </Text>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tile: {
    justifyContent: "center",
    minHeight: 52,
    padding: spacing.sm + 1,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
  centered: { textAlign: "center" },
}));
