import { KeyboardAvoidingView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles } from "~/theme";

/**
 * Shrinks the whole app to the area above the keyboard, as an edge-to-edge window does not resize.
 * The offset moves the bottom safe area padding of footers and sheets behind the keyboard.
 */
export default function KeyboardAvoidingFrame({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.surface },
}));
