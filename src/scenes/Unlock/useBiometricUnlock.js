import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useRuntime } from "~/hooks/useRuntime";

/**
 * Returns `promptUser` and the `result` of the last prompt. While `isAutomatic`, it prompts once
 * each time that the app is in the foreground: the OS refuses a prompt from the background.
 */
export function useBiometricUnlock(isAutomatic) {
  const { device, lock } = useRuntime();
  const [result, setResult] = useState(null);
  const isPromptOpenRef = useRef(false);

  async function promptUser() {
    if (isPromptOpenRef.current) {
      return;
    }
    isPromptOpenRef.current = true;
    setResult(await lock.unlockWithBiometrics("Unlock Offramp"));
    isPromptOpenRef.current = false;
  }

  const promptAutomatically = useEffectEvent(promptUser);

  useEffect(() => {
    if (!isAutomatic) {
      return undefined;
    }
    let isPromptDue = true;

    function handleAppState(appState) {
      // Some Android prompts background the app themselves, and a cancelled prompt must not reopen.
      if (appState === "background" && !isPromptOpenRef.current) {
        isPromptDue = true;
      }
      if (appState === "active" && isPromptDue) {
        isPromptDue = false;
        promptAutomatically();
      }
    }

    handleAppState(device.appState.getState());
    return device.appState.subscribe(handleAppState);
  }, [device, isAutomatic]);

  return { promptUser, result };
}
