import { useNavigation } from "@react-navigation/native";

import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import RowGroup from "~/components/RowGroup";
import SwitchRow from "~/components/SwitchRow";
import BiometricSetupError from "~/containers/account/BiometricSetupError";
import { formatTimeOfDay } from "~/domain/formatTime";
import { useBiometricLabels } from "~/hooks/useBiometricLabels";
import { useBiometricSetup } from "~/hooks/useBiometricSetup";
import { usePreferences } from "~/hooks/usePreferences";
import { useRuntime } from "~/hooks/useRuntime";
import { useSession } from "~/hooks/useSession";
import { useUnlockOptions } from "~/hooks/useUnlockOptions";

import Section from "./Section";

export default function SecuritySection() {
  const navigation = useNavigation();
  const { preferences } = useRuntime();
  const { icon, name } = useBiometricLabels();
  const { enableBiometrics, result } = useBiometricSetup();
  const isAvailable = useUnlockOptions().biometricType !== null;
  const isEnabled = usePreferences((state) => state.isBiometricsEnabled);
  const expiresAt = useSession((state) => state.expiresAt);

  return (
    <Section title="Security">
      <BiometricSetupError result={result} />
      <RowGroup>
        <SwitchRow
          leading={
            <IconTile icon={icon} tone={isAvailable ? "blue" : "gray"} />
          }
          title="Biometric unlock"
          subtitle={
            isAvailable
              ? `Unlock with ${name}`
              : `Set up ${name} on this phone first`
          }
          value={isEnabled}
          disabled={!isAvailable && !isEnabled}
          onChange={
            isEnabled ? preferences.disableBiometrics : enableBiometrics
          }
        />
        <ListRow
          hasChevron
          leading={<IconTile icon="key-outline" />}
          title="Change password"
          onPress={() => navigation.navigate("ChangePassword")}
        />
        <ListRow
          hasChevron
          leading={<IconTile icon="timer-sand" />}
          title="Sign in again"
          subtitle={`Session ends at ${formatTimeOfDay(expiresAt)}`}
          onPress={() => navigation.navigate("RenewSession")}
        />
      </RowGroup>
    </Section>
  );
}
