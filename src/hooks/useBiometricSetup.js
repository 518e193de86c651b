import { useState } from "react";

import { useBiometricLabels } from "./useBiometricLabels";
import { useRuntime } from "./useRuntime";

/** `enableBiometrics` opens the OS prompt. `result` is that of the last prompt, or null. */
export function useBiometricSetup() {
  const { lock } = useRuntime();
  const { name } = useBiometricLabels();
  const [result, setResult] = useState(null);

  async function enableBiometrics() {
    setResult(null);
    setResult(await lock.enableBiometrics(`Turn on ${name} for Offramp`));
  }

  return { enableBiometrics, result };
}
