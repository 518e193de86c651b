import { useState } from "react";

import Button from "~/components/Button";
import { useBiometricLabels } from "~/hooks/useBiometricLabels";
import { usePreferences } from "~/hooks/usePreferences";
import { useUnlockOptions } from "~/hooks/useUnlockOptions";

import BiometricUnlock from "./BiometricUnlock";
import PasswordUnlock from "./PasswordUnlock";
import { useBiometricUnlock } from "./useBiometricUnlock";

/** Offers biometrics while they can be used, and the password otherwise or on request. */
export default function UnlockMethods() {
  const { biometricType, canUseBiometrics } = useUnlockOptions();
  const { name } = useBiometricLabels();
  const isEnabled = usePreferences((state) => state.isBiometricsEnabled);
  const [isPasswordChosen, setIsPasswordChosen] = useState(false);
  const { promptUser, result } = useBiometricUnlock(
    canUseBiometrics && !isPasswordChosen,
  );

  if (!isEnabled) {
    return <PasswordUnlock />;
  }
  if (biometricType === null || result === "unavailable") {
    return (
      <PasswordUnlock
        reason={`Offramp cannot use ${name} right now. Enter your password.`}
      />
    );
  }
  if (!canUseBiometrics) {
    return (
      <PasswordUnlock
        reason={`Too many failed attempts with ${name}. Enter your password.`}
      />
    );
  }
  return (
    <>
      {isPasswordChosen ? (
        <PasswordUnlock />
      ) : (
        <BiometricUnlock
          hasFailed={result === "failed"}
          onPrompt={promptUser}
        />
      )}
      <Button
        label={isPasswordChosen ? `Use ${name}` : "Use password"}
        variant="tonal"
        onPress={() => setIsPasswordChosen(!isPasswordChosen)}
      />
    </>
  );
}
