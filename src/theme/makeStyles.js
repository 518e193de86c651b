import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { darkTheme, lightTheme } from "./themes";

/** Returns a hook that selects the style sheet that `buildStyles(theme)` defines for the current theme. */
export function makeStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
