import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import IconHalo from "~/components/IconHalo";
import Notice from "~/components/Notice";
import { useBiometricLabels } from "~/hooks/useBiometricLabels";

export default function BiometricUnlock({ hasFailed, onPrompt }) {
  const { icon, name } = useBiometricLabels();

  return (
    <>
      <View style={styles.illustration}>
        <IconHalo icon={icon} tone={hasFailed ? "red" : "blue"} />
      </View>
      {hasFailed && <Notice tone="red" message="Not recognized. Try again." />}
      <Button label={`Unlock with ${name}`} onPress={onPrompt} />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, justifyContent: "center" },
});
