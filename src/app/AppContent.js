import { useFonts } from "expo-font";
import { useEffect } from "react";
import ErrorBoundary from "react-native-error-boundary";

import { useDevice } from "~/hooks/useDevice";
import { useSession } from "~/hooks/useSession";
import Navigation from "~/navigation";
import { getStackName } from "~/navigation/stacks";
import ErrorRecovery from "~/scenes/ErrorRecovery";
import StorageUnavailable from "~/scenes/StorageUnavailable";
import { FONT_ASSETS } from "~/theme";

import LockGate from "./LockGate";
import StorageProblemSheet from "./StorageProblemSheet";

export default function AppContent() {
  const { splashScreen } = useDevice();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const status = useSession((state) => state.status);
  const userId = useSession((state) => state.user?.id);
  const stackName = useSession(getStackName);
  const isReady =
    (areFontsLoaded || Boolean(fontError)) && status !== "loading";

  useEffect(() => {
    if (isReady) {
      splashScreen.hideSplashScreen();
    }
  }, [isReady, splashScreen]);

  if (!isReady) {
    return null;
  }
  if (status === "storageUnavailable") {
    return <StorageUnavailable />;
  }
  // The key discards every mounted screen when the user or their role changes.
  return (
    <ErrorBoundary FallbackComponent={ErrorRecovery}>
      <LockGate key={`${userId}:${stackName}`}>
        <Navigation stackName={stackName} />
        <StorageProblemSheet />
      </LockGate>
    </ErrorBoundary>
  );
}
