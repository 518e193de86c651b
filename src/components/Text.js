import { Text as NativeText } from "react-native";

import { makeStyles, useTheme } from "~/theme";

// Headings scale less than body text, as in both systems, so that a long word fits 320 dp.
const MAX_FONT_SCALES = { display: 1.4, headline: 1.6, title: 1.8 };

/** `variant` is a key of `theme.typography`. `color` is a key of `theme.colors` or a color value. */
export default function Text({
  variant = "body",
  color = "onSurface",
  style,
  ...textProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], { color: colors[color] ?? color }, style]}
      {...textProps}
    />
  );
}

const useStyles = makeStyles(({ typography }) => typography);
