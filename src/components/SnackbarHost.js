import { createContext, use, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";

import { useAnnouncement } from "./useAnnouncement";

const BOTTOM_BAR_HEIGHT = 80;

const ShowSnackbarContext = createContext(null);
const SetOffsetContext = createContext(null);

/** Shows one message at a time above the tab bar or Footer. Touches pass through it. */
export default function SnackbarHost({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const [offset, setOffset] = useState(0);
  const showSnackbar = useCallback((message) => {
    setSnackbar((previous) => ({ message, key: (previous?.key ?? 0) + 1 }));
  }, []);
  useAnnouncement(snackbar?.message);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <View style={styles.container}>
        <SetOffsetContext value={setOffset}>{children}</SetOffsetContext>
        {snackbar && (
          <View
            style={[styles.overlay, { bottom: BOTTOM_BAR_HEIGHT + offset }]}
          >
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

/** Raises the snackbar by `offset` dp while the calling component is mounted. */
export function useSnackbarOffset(offset) {
  const setOffset = use(SetOffsetContext);

  useEffect(() => {
    setOffset(offset);
    return () => setOffset(0);
  }, [offset, setOffset]);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: {
    position: "absolute",
    top: 0,
    right: 8,
    left: 8,
    pointerEvents: "none",
  },
});
