import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { makeStyles, MIN_TOUCH_TARGET_SIZE, useTheme } from "~/theme";

import Icon from "./Icon";
import Spinner from "./Spinner";
import Text from "./Text";

const TEXT_VARIANTS = { small: "label", medium: "bodyStrong", large: "title" };
const ICON_SIZES = { small: 18, medium: 22, large: 30 };

function getButtonColors({ colors, tones }, variant, disabled) {
  const enabledColors = {
    primary: { background: colors.primary, foreground: colors.onPrimary },
    tonal: {
      background: colors.primaryContainer,
      foreground: colors.onPrimaryContainer,
    },
    danger: { background: colors.error, foreground: colors.onError },
    dangerTonal: tones.red,
    header: { background: colors.headerInset, foreground: colors.onHeader },
    text: { foreground: colors.primary },
  }[variant];
  if (!disabled) {
    return enabledColors;
  }
  return variant === "text"
    ? { foreground: colors.onSurfaceVariant }
    : tones.gray;
}

/**
 * Built on TouchableRipple because Paper's Button truncates its label at large font scales.
 *
 * `variant` is primary, tonal, danger, dangerTonal, header or text. `size` is small, medium or large.
 */
export default function Button({
  label,
  icon,
  variant = "primary",
  size = "medium",
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { background, foreground } = getButtonColors(
    useTheme(),
    variant,
    disabled,
  );

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background },
        style,
      ]}
      {...touchableProps}
    >
      <View style={styles.content}>
        {isLoading && <Spinner aria-hidden color={foreground} />}
        {icon && !isLoading && (
          <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
        )}
        <Text
          variant={TEXT_VARIANTS[size]}
          color={foreground}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  button: {
    justifyContent: "center",
    minWidth: MIN_TOUCH_TARGET_SIZE,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  small: { minHeight: MIN_TOUCH_TARGET_SIZE },
  medium: { minHeight: 52 },
  large: { minHeight: 72, borderRadius: radius.card },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: "center" },
}));
