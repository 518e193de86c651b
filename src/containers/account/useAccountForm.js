import { yupResolver } from "@hookform/resolvers/yup";
import { useForm, useFormState } from "react-hook-form";

import { isUnreachableError } from "~/network/ApiError";

import { createSubmitHandler } from "../createSubmitHandler";

/**
 * Creates a form whose `submitForm` does nothing while a submission runs, because each one can count
 * toward a lockout. An `invalid_code` response shows `invalidCodeMessage` on the field "code", or in
 * FormError if the form has none. `submitError` is what FormError shows; its `type` is the error code.
 */
export function useAccountForm({
  schema,
  fieldMessages,
  invalidCodeMessage,
  onSubmit,
  ...formOptions
}) {
  const form = useForm({ resolver: yupResolver(schema), ...formOptions });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const submitError = errors.root?.submit;

  async function submitValues(values) {
    try {
      await onSubmit(values, form);
    } catch (error) {
      if (error.code !== "invalid_code") {
        throw error;
      }
      form.setError(
        "code" in values ? "code" : "root.submit",
        { type: error.code, message: invalidCodeMessage },
        { shouldFocus: true },
      );
    }
  }

  async function submitForm() {
    if (!isSubmitting) {
      await createSubmitHandler(form, submitValues, fieldMessages)();
    }
  }

  return {
    form,
    submitForm,
    submitError,
    getSubmitButtonProps: (label) => ({
      label: isUnreachableError({ code: submitError?.type }) ? "Retry" : label,
      isLoading: isSubmitting,
      onPress: submitForm,
    }),
  };
}
