import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import Logo from "~/components/Logo";
import { useRuntime } from "~/hooks/useRuntime";
import { makeStyles } from "~/theme";

/**
 * Covers the app while it is in the background. No timer runs there, so on return the OS draws the
 * last screen before the app can check the lock's timeouts.
 */
export default function PrivacyCover() {
  const styles = useStyles();
  const isInBackground = useStore(
    useRuntime().lock,
    (state) => state.isInBackground,
  );
  if (!isInBackground) return null;

  return (
    <View testID="privacy-cover" style={styles.cover}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.logoBackground,
    pointerEvents: "none",
  },
}));
