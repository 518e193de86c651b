import Button from "~/components/Button";
import MessageScreen from "~/components/MessageScreen";

export default function ErrorRecovery({ resetError }) {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="red"
      title="Something went wrong"
      message="This screen could not be shown. Your drafts and unsent cases are still saved on this phone."
    >
      <Button label="Reopen Offramp" onPress={resetError} />
    </MessageScreen>
  );
}
