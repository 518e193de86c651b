import { useState } from "react";

import BottomSheet from "~/components/BottomSheet";
import ListRow from "~/components/ListRow";
import RowGroup from "~/components/RowGroup";
import TagRow from "~/components/TagRow";

import OutcomeForm from "./OutcomeForm";
import OutcomeTag from "./OutcomeTag";

/** Asks which referral, if the case has several, then for its outcome. */
export default function OutcomeSheet({ caseRecord, onDismiss }) {
  const { id: caseId, referrals } = caseRecord;
  const [chosenReferral, setChosenReferral] = useState(
    referrals.length === 1 ? referrals[0] : null,
  );

  if (chosenReferral) {
    return (
      <OutcomeForm
        caseId={caseId}
        referral={chosenReferral}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <BottomSheet
      title="Record outcome"
      subtitle="Choose the referral."
      onDismiss={onDismiss}
    >
      <RowGroup>
        {referrals.map((referral) => (
          <ListRow
            key={referral.id}
            hasChevron
            title={referral.serviceName}
            onPress={() => setChosenReferral(referral)}
          >
            <TagRow>
              <OutcomeTag outcome={referral.outcome} />
            </TagRow>
          </ListRow>
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
