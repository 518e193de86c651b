import { getErrorMessage, getFieldErrorMessage } from "~/domain/errorMessages";

/**
 * Returns a handler that validates `form` and calls `onSubmit(values)`. If `onSubmit` rejects, each
 * of the error's `fieldErrors` is set on its field, any other error shows in FormError, and the
 * values stay. `fieldMessages` overrides the wording, as in `{ email: { duplicate: "…" } }`.
 */
export function createSubmitHandler(form, onSubmit, fieldMessages = {}) {
  function showError(error) {
    const fieldErrors = (error.fieldErrors ?? []).filter(
      ({ field }) => form.getValues(field) !== undefined,
    );
    for (const fieldError of fieldErrors) {
      const message =
        fieldMessages[fieldError.field]?.[fieldError.code] ??
        getFieldErrorMessage(fieldError);
      form.setError(
        fieldError.field,
        { message },
        { shouldFocus: fieldError === fieldErrors[0] },
      );
    }
    if (fieldErrors.length === 0) {
      form.setError("root.submit", {
        type: error.code,
        message: getErrorMessage(error),
      });
    }
  }

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  }

  return () => form.handleSubmit(submitValues)();
}
