import { useEffect, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { RecordActivityContext } from "~/components/RecordActivityContext";
import SheetHost from "~/components/SheetHost";
import { useIsLocked } from "~/hooks/useIsLocked";
import { useRuntime } from "~/hooks/useRuntime";
import { useShouldOfferBiometrics } from "~/hooks/useShouldOfferBiometrics";
import EnableBiometrics from "~/scenes/EnableBiometrics";
import Unlock from "~/scenes/Unlock";

import PrivacyCover from "./PrivacyCover";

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

  // A hidden input must not keep the keyboard. The subscription runs before Unlock focuses its own field.
  useEffect(
    () =>
      lock.subscribe((state, previousState) => {
        if (state.isLocked && !previousState.isLocked) {
          Keyboard.dismiss();
        }
      }),
    [lock],
  );

  function recordTouch() {
    lock.recordActivity();
    return false;
  }

  return (
    <View style={styles.visible} onStartShouldSetResponderCapture={recordTouch}>
      <View style={isHidden ? styles.hidden : styles.visible}>
        <RecordActivityContext value={lock.recordActivity}>
          {wasShown && <SheetHost>{children}</SheetHost>}
        </RecordActivityContext>
        <PrivacyCover />
      </View>
      {isHidden && (isLocked ? <Unlock /> : <EnableBiometrics />)}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: "none" },
});
