import { useState } from "react";

import { getBiometricSetupMessage } from "~/domain/biometricLabels";

import { useBiometricLabels } from "./useBiometricLabels";
import { useRuntime } from "./useRuntime";

/** `enableBiometrics` opens the OS prompt. `errorMessage` explains why the last prompt failed. */
export function useBiometricSetup() {
  const { lock } = useRuntime();
  const { name } = useBiometricLabels();
  const [result, setResult] = useState(null);

  async function enableBiometrics() {
    setResult(null);
    setResult(await lock.enableBiometrics(`Turn on ${name} for Offramp`));
  }

  return {
    enableBiometrics,
    errorMessage: getBiometricSetupMessage(result, name),
  };
}
