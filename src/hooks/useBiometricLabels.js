import { getBiometricLabels } from "~/domain/biometricLabels";

import { useDevice } from "./useDevice";
import { useUnlockOptions } from "./useUnlockOptions";

/** Returns the `icon` and `name` of this phone's biometric method. */
export function useBiometricLabels() {
  const { biometricType } = useUnlockOptions();
  return getBiometricLabels(biometricType, useDevice().appInfo.platform);
}
