import { StatusBar } from "expo-status-bar";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import KeyboardAvoidingFrame from "~/components/KeyboardAvoidingFrame";
import SheetHost from "~/components/SheetHost";
import SnackbarHost from "~/components/SnackbarHost";
import { usePreferences } from "~/hooks/usePreferences";
import { darkTheme, lightTheme } from "~/theme";

export default function UiProviders({ children }) {
  const systemColorScheme = useColorScheme();
  const themePreference = usePreferences((state) => state.theme);
  const colorScheme =
    themePreference === "system" ? systemColorScheme : themePreference;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={colorScheme === "dark" ? darkTheme : lightTheme}>
          <StatusBar style="light" />
          <KeyboardAvoidingFrame>
            <SnackbarHost>
              <SheetHost>{children}</SheetHost>
            </SnackbarHost>
          </KeyboardAvoidingFrame>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
