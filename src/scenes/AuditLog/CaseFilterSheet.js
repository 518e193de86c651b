import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import TextField from "~/containers/fields/TextField";
import FormSheet from "~/containers/FormSheet";
import { formatCaseNumber } from "~/domain/caseLabels";

const schema = object({
  caseNumber: string()
    .transform((text) => text.replace(/[\s-]/g, ""))
    .matches(
      /^[0-9a-f]{8}$/i,
      "Enter the 8 characters of a case number, such as 7F3A-91C2.",
    ),
});

export default function CaseFilterSheet({ onApply, onDismiss }) {
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { caseNumber: "" },
  });

  return (
    <FormSheet
      form={form}
      title="Filter by case"
      submitLabel="Apply"
      onSubmit={({ caseNumber }) => onApply(formatCaseNumber(caseNumber))}
      onDismiss={onDismiss}
    >
      <TextField
        name="caseNumber"
        label="Case number"
        placeholder="7F3A-91C2"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
