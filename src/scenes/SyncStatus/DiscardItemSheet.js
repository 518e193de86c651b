import ConfirmSheet from "~/components/ConfirmSheet";
import { useSnackbar } from "~/components/SnackbarHost";
import { formatCaseNumber } from "~/domain/caseLabels";
import { useUserData } from "~/hooks/useUserData";

import { describeItem } from "./describeItem";

export default function DiscardItemSheet({ item, onDismiss }) {
  const { drafts, outbox } = useUserData();
  const showSnackbar = useSnackbar();
  const { title } = describeItem(item);
  const itemName = title.toLowerCase();
  const caseNumber = formatCaseNumber(item.caseId);
  const isCase = item.entity === "case";

  async function discardItem() {
    if (isCase) {
      await drafts.discardDraft(item.caseId);
    }
    await outbox.discardItem(item.id);
    showSnackbar(`${title} discarded`);
  }

  return (
    <ConfirmSheet
      title={`Discard this ${itemName}?`}
      message={
        isCase
          ? `Case ${caseNumber} has not been sent. It will be deleted from this phone with its referrals and addenda. This cannot be undone.`
          : `This ${itemName} for case ${caseNumber} will never be sent. The rest of the case is not affected.`
      }
      confirmLabel={`Discard ${itemName}`}
      cancelLabel="Keep it"
      onConfirm={discardItem}
      onDismiss={onDismiss}
    />
  );
}
