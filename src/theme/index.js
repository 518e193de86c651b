export { useTheme } from "react-native-paper";

export { makeStyles } from "./makeStyles";
export { darkTheme, lightTheme, MIN_TOUCH_TARGET_SIZE } from "./themes";
export { FONT_ASSETS } from "./typography";
