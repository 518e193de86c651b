import { View } from "react-native";

import { makeStyles } from "~/theme";

/** The outlined box around a text input and its accessories. */
export default function InputOutline({
  isFocused,
  hasError = false,
  children,
}) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.outline,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  outline: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.error },
}));
