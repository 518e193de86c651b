import { Text as NativeText } from "react-native";

import { useTheme } from "~/theme";

/** `variant` is a key of `theme.typography`. `color` is a key of `theme.colors` or a color value. */
export default function Text({
  variant = "body",
  color = "onSurface",
  style,
  ...textProps
}) {
  const { colors, typography } = useTheme();

  return (
    <NativeText
      style={[typography[variant], { color: colors[color] ?? color }, style]}
      {...textProps}
    />
  );
}
