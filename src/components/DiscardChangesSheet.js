import ConfirmSheet from "./ConfirmSheet";

export default function DiscardChangesSheet({ onConfirm, onDismiss }) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  );
}
