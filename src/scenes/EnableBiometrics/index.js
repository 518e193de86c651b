import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Footer from "~/components/Footer";
import Header from "~/components/Header";
import Notice from "~/components/Notice";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import { useHardwareBack } from "~/components/useHardwareBack";
import BiometricSetupError from "~/containers/account/BiometricSetupError";
import { useBiometricLabels } from "~/hooks/useBiometricLabels";
import { useBiometricSetup } from "~/hooks/useBiometricSetup";
import { useRuntime } from "~/hooks/useRuntime";
import { useUser } from "~/hooks/useUser";

export default function EnableBiometrics() {
  const { preferences } = useRuntime();
  const { displayName } = useUser();
  const { icon, name } = useBiometricLabels();
  const { enableBiometrics, result } = useBiometricSetup();
  useHardwareBack(preferences.disableBiometrics);

  return (
    <Screen>
      <Header title="You are signed in" subtitle={displayName} />
      <ScrollContent>
        <EmptyState
          icon={icon}
          title={`Unlock with ${name}`}
          message="Offramp locks when you step away. Get back in without typing your password."
        />
        <BiometricSetupError
          result={result}
          fallback={
            <Notice
              icon="account-multiple-outline"
              title="Is this phone shared?"
              message="Anyone with a face or fingerprint saved on it could open your account."
            />
          }
        />
      </ScrollContent>
      <Footer>
        <Button
          label="Not now"
          variant="tonal"
          onPress={preferences.disableBiometrics}
        />
        <Button label="Turn on" onPress={enableBiometrics} />
      </Footer>
    </Screen>
  );
}
