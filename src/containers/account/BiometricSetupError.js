import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { getBiometricSetupMessage } from "~/domain/biometricLabels";
import { useBiometricLabels } from "~/hooks/useBiometricLabels";
import { useDevice } from "~/hooks/useDevice";

/** Explains why a prompt with `result` did not turn on biometric unlock. With nothing to explain, it renders `fallback`. */
export default function BiometricSetupError({ result, fallback = null }) {
  const { links } = useDevice();
  const { name } = useBiometricLabels();
  const message = getBiometricSetupMessage(result, name);
  if (!message) return fallback;

  return (
    <Notice tone="red" message={message}>
      {result === "unavailable" && (
        <Button
          label="Open phone settings"
          icon="cog-outline"
          size="small"
          onPress={() => links.openSettings()}
        />
      )}
    </Notice>
  );
}
