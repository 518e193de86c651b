import { useState, useSyncExternalStore } from "react";
import { Keyboard } from "react-native";
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import Footer from "./Footer";
import { useSnackbarOffset } from "./SnackbarHost";

function subscribeToKeyboard(listener) {
  const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map(
    (eventName) => Keyboard.addListener(eventName, listener),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The Footer of a tab. The tab bar already fills the bottom safe area, and both hide while the keyboard is open. */
export default function TabFooter({ children }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible(),
  );
  const [height, setHeight] = useState(0);
  useSnackbarOffset(isKeyboardVisible ? 0 : height);

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <Footer
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {children}
      </Footer>
    </SafeAreaInsetsContext>
  );
}
