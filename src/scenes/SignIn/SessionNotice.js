import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { getErrorMessage } from "~/domain/errorMessages";
import { useCanRecordOffline } from "~/hooks/useCanRecordOffline";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useRuntime } from "~/hooks/useRuntime";
import { useSession } from "~/hooks/useSession";

/** Says why the last session ended, or what works offline. Only the offer to record outranks a submit error. */
export default function SessionNotice({ hasSubmitError }) {
  const { session } = useRuntime();
  const endReason = useSession((state) => state.endReason);
  const isOnline = useIsOnline();
  const canRecordOffline = useCanRecordOffline();

  if (canRecordOffline) {
    return (
      <Notice
        tone="yellow"
        icon="cloud-off-outline"
        title="Session ended. You are offline."
        message="You can still record an assessment. It is sent after you sign in."
      >
        <Button
          label="Record an assessment"
          icon="plus-circle"
          onPress={() => session.startRestrictedMode()}
        />
      </Notice>
    );
  }
  if (hasSubmitError) {
    return null;
  }
  return (
    <>
      {endReason && (
        <Notice
          tone={endReason === "user_deactivated" ? "red" : "blue"}
          title={getErrorMessage({ code: endReason })}
          message="Unsent work is kept on this phone."
        />
      )}
      {!isOnline && (
        <Notice
          tone="yellow"
          icon="cloud-off-outline"
          message="Offline. Signing in needs a connection."
        />
      )}
    </>
  );
}
