import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { FormProvider, useFormState } from "react-hook-form";

import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import DiscardChangesSheet from "~/components/DiscardChangesSheet";

import { createSubmitHandler } from "./createSubmitHandler";
import FormError from "./FormError";

/**
 * A BottomSheet with the fields of `form`. It calls `onDismiss` after `onSubmit(values)` resolves,
 * and asks before it discards changes.
 */
export default function FormSheet({
  form,
  title,
  subtitle,
  submitLabel,
  fieldMessages,
  onSubmit,
  onDismiss,
  children,
}) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  // The iOS back gesture works through an open sheet, and would remove its screen.
  usePreventRemove(isDirty, () => setIsConfirmingDiscard(true));

  async function submitValues(values) {
    await onSubmit(values);
    onDismiss();
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardChangesSheet
        onConfirm={onDismiss}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={createSubmitHandler(form, submitValues, fieldMessages)}
        />
      }
      onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : onDismiss}
    >
      <FormProvider {...form}>
        <FormError />
        {children}
      </FormProvider>
    </BottomSheet>
  );
}
