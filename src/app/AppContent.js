import { useFonts } from "expo-font";
import { useEffect } from "react";
import ErrorBoundary from "react-native-error-boundary";

import AccountLinkProvider from "~/containers/account/AccountLinkProvider";
import { useDevice } from "~/hooks/useDevice";
import { useSession } from "~/hooks/useSession";
import Navigation from "~/navigation";
import { getStackName } from "~/navigation/stacks";
import ErrorRecovery from "~/scenes/ErrorRecovery";
import StorageUnavailable from "~/scenes/StorageUnavailable";
import { FONT_ASSETS } from "~/theme";

import AccountLinkSheet from "./AccountLinkSheet";
import LockGate from "./LockGate";
import StorageProblemSheet from "./StorageProblemSheet";

function SessionContent() {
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
  // The key discards every mounted screen when the user or their role changes. AccountLinkSheet is
  // outside the lock, because a user who opens a password reset link cannot unlock.
  return (
    <ErrorBoundary FallbackComponent={ErrorRecovery}>
      <LockGate key={`${userId}:${stackName}`}>
        <Navigation stackName={stackName} />
        <StorageProblemSheet />
      </LockGate>
      <AccountLinkSheet />
    </ErrorBoundary>
  );
}

export default function AppContent() {
  return (
    <AccountLinkProvider>
      <SessionContent />
    </AccountLinkProvider>
  );
}
