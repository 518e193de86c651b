import { useIsLocked } from "./useIsLocked";
import { useIsSignedIn } from "./useIsSignedIn";
import { usePreferences } from "./usePreferences";
import { useUnlockOptions } from "./useUnlockOptions";

export function useShouldOfferBiometrics() {
  const isSignedIn = useIsSignedIn();
  const isLocked = useIsLocked();
  const wasOffered = usePreferences((state) => state.wasBiometricsOffered);
  const { biometricType } = useUnlockOptions();
  return isSignedIn && !isLocked && !wasOffered && biometricType !== null;
}
