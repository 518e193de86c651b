import { createContext, use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

const SetSheetCountContext = createContext(null);

/**
 * Renders BottomSheets above `children`, which it hides from screen readers while a sheet is open.
 * Sheets are not native modals, so the lock screen and the app switcher protection cover them.
 */
export default function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <Portal.Host>
        <View
          aria-hidden={sheetCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </SetSheetCountContext>
  );
}

/** Counts the calling component as an open sheet of the nearest SheetHost while it is mounted. */
export function useSheetRegistration() {
  const setSheetCount = use(SetSheetCountContext);

  useEffect(() => {
    setSheetCount((sheetCount) => sheetCount + 1);
    return () => setSheetCount((sheetCount) => sheetCount - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
