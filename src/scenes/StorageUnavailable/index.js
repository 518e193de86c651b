import Button from "~/components/Button";
import MessageScreen from "~/components/MessageScreen";
import { useRuntime } from "~/hooks/useRuntime";

export default function StorageUnavailable() {
  const { session } = useRuntime();

  return (
    <MessageScreen
      icon="shield-key-outline"
      tone="yellow"
      title="Secure storage is unavailable"
      message="Offramp cannot open this phone's secure storage right now. Nothing has been deleted. If this continues, restart the phone."
    >
      <Button
        label="Sign out"
        variant="tonal"
        onPress={() => session.signOutKeepingUnsent()}
      />
      <Button label="Retry" onPress={() => session.restoreSession()} />
    </MessageScreen>
  );
}
