import { yupResolver } from "@hookform/resolvers/yup";
import { useForm, useWatch } from "react-hook-form";

import Notice from "~/components/Notice";
import RadioList from "~/components/RadioList";
import { useSnackbar } from "~/components/SnackbarHost";
import ChoiceField from "~/containers/fields/ChoiceField";
import TextField from "~/containers/fields/TextField";
import FormSheet from "~/containers/FormSheet";
import { statusChangeSchema } from "~/domain/caseChangeSchemas";
import {
  CASE_STATUSES,
  getNextStatuses,
  isFinalStatus,
} from "~/domain/caseStatus";
import { buildOptions } from "~/domain/options";
import { MAX_LENGTHS } from "~/domain/textRules";
import { useSessionHold } from "~/hooks/useSessionHold";
import { useUserData } from "~/hooks/useUserData";

export default function StatusSheet({ caseRecord, onDismiss }) {
  const { caseActions } = useUserData();
  const showSnackbar = useSnackbar();
  // `from` keeps the status that the user saw, so a change in the meantime becomes a conflict.
  const form = useForm({
    resolver: yupResolver(statusChangeSchema),
    defaultValues: {
      from: caseRecord.status,
      to: getNextStatuses(caseRecord.status)[0],
      note: "",
    },
  });
  const [from, to] = useWatch({ control: form.control, name: ["from", "to"] });
  const { label } = CASE_STATUSES[to];
  useSessionHold();

  async function changeStatus(values) {
    await caseActions.changeStatus({ caseId: caseRecord.id, ...values });
    showSnackbar(`Moved to ${label}`);
  }

  return (
    <FormSheet
      form={form}
      title="Change status"
      subtitle={`${caseRecord.createdByName} will be notified.`}
      submitLabel={`Move to ${label}`}
      onSubmit={changeStatus}
      onDismiss={onDismiss}
    >
      <ChoiceField
        isLabelHidden
        name="to"
        label="New status"
        component={RadioList}
        options={buildOptions(CASE_STATUSES).filter(({ value }) =>
          getNextStatuses(from).includes(value),
        )}
      />
      {isFinalStatus(to) && (
        <Notice tone="yellow" message="The case cannot be reopened." />
      )}
      <TextField
        isOptional
        multiline
        name="note"
        label="Note"
        maxLength={MAX_LENGTHS.note}
      />
    </FormSheet>
  );
}
