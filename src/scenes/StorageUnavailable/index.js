import { useState } from "react";

import Button from "~/components/Button";
import MessageScreen from "~/components/MessageScreen";
import { useSnackbar } from "~/components/SnackbarHost";
import SignOutKeepingUnsentSheet from "~/containers/account/SignOutKeepingUnsentSheet";
import { useRuntime } from "~/hooks/useRuntime";

export default function StorageUnavailable() {
  const { session } = useRuntime();
  const showSnackbar = useSnackbar();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  async function retryRestore() {
    await session.restoreSession();
    if (session.getState().status === "storageUnavailable") {
      showSnackbar("Secure storage is still unavailable.");
    }
  }

  return (
    <>
      <MessageScreen
        icon="shield-key-outline"
        tone="yellow"
        title="Secure storage is unavailable"
        message="Offramp cannot open this phone's secure storage right now. Nothing has been deleted. If this continues, restart the phone."
      >
        <Button
          label="Sign out"
          variant="tonal"
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <Button label="Retry" onPress={retryRestore} />
      </MessageScreen>
      {isConfirmingSignOut && (
        <SignOutKeepingUnsentSheet
          message="Your drafts and unsent cases stay on this phone until you sign in again."
          onDismiss={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
