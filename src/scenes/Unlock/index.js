import { StatusBar } from "expo-status-bar";
import { BackHandler } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import SheetHost from "~/components/SheetHost";
import { useHardwareBack } from "~/components/useHardwareBack";
import { useCompactLayout } from "~/hooks/useCompactLayout";
import { useSession } from "~/hooks/useSession";
import { useUser } from "~/hooks/useUser";
import { makeStyles, useTheme } from "~/theme";

import ExitButton from "./ExitButton";
import UnlockMethods from "./UnlockMethods";
import UnlockTitle from "./UnlockTitle";

export default function Unlock() {
  const styles = useStyles();
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const { isCompact, handleLayout } = useCompactLayout();
  const { displayName } = useUser();
  const isRestricted = useSession((state) => state.status === "restricted");
  // Without a handler, the back button would navigate the hidden stack.
  useHardwareBack(() => BackHandler.exitApp());

  return (
    <SheetHost>
      <Screen onLayout={handleLayout}>
        <StatusBar style={dark ? "light" : "dark"} />
        <ScrollContent
          style={{ marginTop: insets.top }}
          contentContainerStyle={styles.content}
        >
          <UnlockTitle
            subtitle={
              isRestricted
                ? `Record an assessment as ${displayName}`
                : `Signed in as ${displayName}`
            }
            isCompact={isCompact}
          />
          <UnlockMethods />
          <ExitButton isRestricted={isRestricted} />
        </ScrollContent>
      </Screen>
    </SheetHost>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.xl },
}));
