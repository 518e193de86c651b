import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from "react-native-paper";

import tokens from "./tokens.json";
import { typography } from "./typography";

export const MIN_TOUCH_TARGET_SIZE = 48;

const [xs, sm, md, lg, xl, xxl] = tokens.spacing;

const fonts = {
  ...configureFonts({
    config: {
      fontFamily: typography.body.fontFamily,
      fontWeight: "normal",
      letterSpacing: 0,
    },
  }),
  labelMedium: typography.tab,
};

function buildTheme(paperTheme, { colors, tones }) {
  return {
    ...paperTheme,
    roundness: tokens.radius.control,
    fonts,
    colors: {
      ...paperTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      secondaryContainer: colors.primaryContainer,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.surface,
      success: tones.green.foreground,
      backdrop: "rgba(8, 18, 32, 0.6)",
      headerInset: "rgba(0, 0, 0, 0.18)",
      headerTrack: "rgba(255, 255, 255, 0.28)",
      badge: "#ffd43b",
      onBadge: tokens.light.colors.onSurface,
      logoBackground: tokens.light.colors.header,
      logoForeground: tokens.light.colors.onHeader,
      logoAccent: tokens.dark.colors.primary,
    },
    tones,
    statusTone: tokens.statusTone,
    riskTone: tokens.riskTone,
    spacing: { xs, sm, md, lg, xl, xxl },
    radius: tokens.radius,
    typography,
  };
}

export const lightTheme = buildTheme(MD3LightTheme, tokens.light);
export const darkTheme = buildTheme(MD3DarkTheme, tokens.dark);
