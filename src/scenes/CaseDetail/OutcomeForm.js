import { useForm } from "react-hook-form";

import RadioList from "~/components/RadioList";
import { useSnackbar } from "~/components/SnackbarHost";
import ChoiceField from "~/containers/fields/ChoiceField";
import FormSheet from "~/containers/FormSheet";
import { REFERRAL_OUTCOMES } from "~/domain/caseLabels";
import { buildOptions } from "~/domain/options";
import { useSessionHold } from "~/hooks/useSessionHold";
import { useUserData } from "~/hooks/useUserData";

const OUTCOME_OPTIONS = buildOptions(REFERRAL_OUTCOMES);

export default function OutcomeForm({ caseId, referral, onDismiss }) {
  const { caseActions } = useUserData();
  const showSnackbar = useSnackbar();
  const form = useForm({ defaultValues: { outcome: referral.outcome } });
  useSessionHold();

  async function recordOutcome({ outcome }) {
    if (outcome === referral.outcome) return;
    await caseActions.recordOutcome({
      caseId,
      referralId: referral.id,
      from: referral.outcome,
      to: outcome,
    });
    showSnackbar("Outcome saved");
  }

  return (
    <FormSheet
      form={form}
      title="Record outcome"
      subtitle={referral.serviceName}
      submitLabel="Save outcome"
      onSubmit={recordOutcome}
      onDismiss={onDismiss}
    >
      <ChoiceField
        isLabelHidden
        name="outcome"
        label="Outcome"
        component={RadioList}
        options={OUTCOME_OPTIONS}
      />
    </FormSheet>
  );
}
