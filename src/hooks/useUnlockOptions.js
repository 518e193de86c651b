import { useStore } from "zustand";

import {
  canUnlockWithBiometrics,
  MAX_PASSWORD_FAILURE_COUNT,
} from "~/stores/lockStore";

import { usePreferences } from "./usePreferences";
import { useRuntime } from "./useRuntime";

export function useUnlockOptions() {
  const { account, lock } = useRuntime();
  const biometricType = useStore(lock, (state) => state.biometricType);
  const { biometricFailureCount, passwordFailureCount } = useStore(account);
  const isBiometricsEnabled = usePreferences(
    (state) => state.isBiometricsEnabled,
  );

  return {
    biometricType,
    biometricFailureCount,
    canUseBiometrics: canUnlockWithBiometrics({
      biometricType,
      isBiometricsEnabled,
      biometricFailureCount,
    }),
    remainingPasswordAttempts:
      MAX_PASSWORD_FAILURE_COUNT - passwordFailureCount,
  };
}
