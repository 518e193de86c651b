import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles, useTheme } from "~/theme";

import ButtonRow from "./ButtonRow";

/** Holds a screen's buttons above the keyboard and the safe area. The primary button is last. `notice` renders above them. */
export default function Footer({ notice, onLayout, children }) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      onLayout={onLayout}
    >
      {notice}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
