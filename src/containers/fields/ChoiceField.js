import { useController } from "react-hook-form";

import ChoiceGrid from "~/components/ChoiceGrid";
import FieldLayout from "~/components/FieldLayout";

/** Binds the form field `name` to `component`: ChoiceGrid, RadioList or another with `label`, `value` and `onChange`. */
export default function ChoiceField({
  name,
  label,
  isLabelHidden,
  isOptional,
  hint,
  component: Choices = ChoiceGrid,
  ...choiceProps
}) {
  const { field, fieldState } = useController({ name });

  return (
    <FieldLayout
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <Choices
        label={label}
        value={field.value}
        onChange={field.onChange}
        {...choiceProps}
      />
    </FieldLayout>
  );
}
