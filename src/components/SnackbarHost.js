import { createContext, use, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { useAnnouncement } from "./useAnnouncement";

const ShowSnackbarContext = createContext(null);

/** Shows one message at a time above the tab bar or Footer. Touches pass through it. */
export default function SnackbarHost({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback((message) => {
    setSnackbar((previous) => ({ message, key: (previous?.key ?? 0) + 1 }));
  }, []);
  useAnnouncement(snackbar?.message);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <View style={styles.container}>
        {children}
        {snackbar && (
          <View style={styles.overlay}>
            <Snackbar
              key={snackbar.key}
              visible
              pointerEvents="none"
              duration={Snackbar.DURATION_SHORT}
              testID="snackbar"
              onDismiss={() => setSnackbar(null)}
            >
              {snackbar.message}
            </Snackbar>
          </View>
        )}
      </View>
    </ShowSnackbarContext>
  );
}

/** Returns `showSnackbar(message)`. */
export function useSnackbar() {
  return use(ShowSnackbarContext);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: {
    position: "absolute",
    top: 0,
    right: 8,
    bottom: 80,
    left: 8,
    pointerEvents: "none",
  },
});
