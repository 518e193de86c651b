import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";

import { useSnackbar } from "~/components/SnackbarHost";
import TextField from "~/containers/fields/TextField";
import FormSheet from "~/containers/FormSheet";
import { addendumSchema } from "~/domain/caseChangeSchemas";
import { MAX_LENGTHS } from "~/domain/textRules";
import { useSessionHold } from "~/hooks/useSessionHold";
import { useUserData } from "~/hooks/useUserData";

export default function AddendumSheet({ caseRecord, onBeforeSave, onDismiss }) {
  const { caseActions } = useUserData();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: yupResolver(addendumSchema),
    defaultValues: { text: "" },
  });
  useSessionHold();

  async function addAddendum({ text }) {
    onBeforeSave();
    await caseActions.addAddendum({ caseId: caseRecord.id, text });
    showSnackbar("Addendum saved");
  }

  return (
    <FormSheet
      form={form}
      title="Add addendum"
      subtitle="It carries your name and cannot be changed later."
      submitLabel="Save addendum"
      onSubmit={addAddendum}
      onDismiss={onDismiss}
    >
      <TextField
        multiline
        name="text"
        label="Correction or new detail"
        maxLength={MAX_LENGTHS.narrative}
      />
    </FormSheet>
  );
}
