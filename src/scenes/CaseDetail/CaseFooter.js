import Button from "~/components/Button";
import Footer from "~/components/Footer";
import { isFinalStatus } from "~/domain/caseStatus";
import { useIsNarrowLayout } from "~/hooks/useIsNarrowLayout";

export default function CaseFooter({ caseRecord, isCoordinator, onOpenSheet }) {
  const canChangeStatus = !isFinalStatus(caseRecord.status);
  const hasReferrals = caseRecord.referrals.length > 0;
  const buttonSize =
    useIsNarrowLayout() && canChangeStatus && hasReferrals ? "small" : "medium";

  if (!isCoordinator) {
    return (
      <Footer>
        <Button
          label="Add addendum"
          icon="note-plus-outline"
          onPress={() => onOpenSheet("addendum")}
        />
      </Footer>
    );
  }
  if (!canChangeStatus && !hasReferrals) {
    return null;
  }
  return (
    <Footer>
      {hasReferrals && (
        <Button
          label="Record outcome"
          variant="tonal"
          size={buttonSize}
          onPress={() => onOpenSheet("outcome")}
        />
      )}
      {canChangeStatus && (
        <Button
          label="Change status"
          size={buttonSize}
          onPress={() => onOpenSheet("status")}
        />
      )}
    </Footer>
  );
}
