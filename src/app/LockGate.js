import { useState } from "react";
import { StyleSheet, View } from "react-native";

import SheetHost from "~/components/SheetHost";
import { useIsLocked } from "~/hooks/useIsLocked";
import { useRuntime } from "~/hooks/useRuntime";
import { useShouldOfferBiometrics } from "~/hooks/useShouldOfferBiometrics";
import EnableBiometrics from "~/scenes/EnableBiometrics";
import Unlock from "~/scenes/Unlock";

/**
 * Shows Unlock or the biometric offer instead of `children`. They mount when first shown, so that
 * nothing is fetched before the first unlock, and keep their state while hidden.
 */
export default function LockGate({ children }) {
  const { lock } = useRuntime();
  const isLocked = useIsLocked();
  const isHidden = useShouldOfferBiometrics() || isLocked;
  const [wasShown, setWasShown] = useState(!isHidden);
  if (!isHidden && !wasShown) {
    setWasShown(true);
  }

  function recordTouch() {
    lock.recordActivity();
    return false;
  }

  return (
    <View style={styles.visible} onStartShouldSetResponderCapture={recordTouch}>
      <View style={isHidden ? styles.hidden : styles.visible}>
        {wasShown && <SheetHost>{children}</SheetHost>}
      </View>
      {isHidden && (isLocked ? <Unlock /> : <EnableBiometrics />)}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: "none" },
});
