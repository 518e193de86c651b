import { useState } from "react";

import { getErrorMessage } from "~/domain/errorMessages";

import BottomSheet from "./BottomSheet";
import Button from "./Button";
import Notice from "./Notice";
import Text from "./Text";

/**
 * Asks before an action; `message` names what is lost. It calls `onDismiss` after `onConfirm`
 * resolves, and stays open with the error if `onConfirm` rejects.
 */
export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = true,
  onConfirm,
  onDismiss,
  children,
}) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  async function handleConfirm() {
    setIsPending(true);
    setError(null);
    try {
      await onConfirm();
      onDismiss();
    } catch (confirmError) {
      setError(confirmError);
      setIsPending(false);
    }
  }

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isPending}
            onPress={handleConfirm}
          />
          <Button
            label={cancelLabel}
            variant="tonal"
            onPress={() => onDismiss()}
          />
        </>
      }
    >
      <Text color="onSurfaceVariant">{message}</Text>
      {children}
      {error && <Notice tone="red" message={getErrorMessage(error)} />}
    </BottomSheet>
  );
}
