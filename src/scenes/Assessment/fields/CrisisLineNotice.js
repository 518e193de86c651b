import { useWatch } from "react-hook-form";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { HIGH_RISK_SCORE } from "~/domain/caseLabels";
import { useDialer } from "~/hooks/useDialer";

const CRISIS_LINE = { url: "tel:988", label: "988" };

/** Offers a call to 988 while the suicide risk is high. */
export default function CrisisLineNotice() {
  const dialTarget = useDialer();
  const riskScore = useWatch({ name: "riskSuicide", exact: true });

  if (riskScore !== HIGH_RISK_SCORE) {
    return null;
  }
  return (
    <Notice
      tone="red"
      title="High suicide risk"
      message="The 988 Suicide & Crisis Lifeline answers 24 hours a day."
    >
      <Button
        label="Call 988"
        icon="phone"
        variant="danger"
        onPress={() => dialTarget(CRISIS_LINE)}
      />
    </Notice>
  );
}
