import { useWatch } from "react-hook-form";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { useSnackbar } from "~/components/SnackbarHost";
import { HIGH_RISK_SCORE } from "~/domain/caseLabels";
import { useDevice } from "~/hooks/useDevice";

/** Offers a call to 988 while the suicide risk is high. */
export default function CrisisLineNotice() {
  const { links } = useDevice();
  const showSnackbar = useSnackbar();
  const riskScore = useWatch({ name: "riskSuicide", exact: true });

  async function callCrisisLine() {
    if (!(await links.openUrl("tel:988"))) {
      showSnackbar("This device cannot make calls. Dial 988 on a phone.");
    }
  }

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
        onPress={callCrisisLine}
      />
    </Notice>
  );
}
