import { ActivityIndicator } from "react-native";

import { useTheme } from "~/theme";

/**
 * The platform's indicator, because Paper's builds a graph of animated values on each mount.
 * `color` is a key of `theme.colors` or a color value.
 */
export default function Spinner({ color = "primary", ...indicatorProps }) {
  const { colors } = useTheme();

  return (
    <ActivityIndicator color={colors[color] ?? color} {...indicatorProps} />
  );
}
