import { act, renderHook } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { createSubmitHandler } from "./createSubmitHandler";

const buildError = (field) => ({
  code: "validation_failed",
  fieldErrors: [{ field, code: "duplicate", message: "server text" }],
});

/** Returns the form's errors after a submission that rejects with `error`. */
async function submitWithError(error, fieldMessages) {
  const { result } = renderHook(() => {
    const form = useForm({ defaultValues: { email: "dana@example.org" } });
    return { form, errors: form.formState.errors };
  });
  const onSubmit = jest.fn().mockRejectedValue(error);
  await act(createSubmitHandler(result.current.form, onSubmit, fieldMessages));
  return result.current.errors;
}

test("sets a field error on its field, in the user's wording", async () => {
  const errors = await submitWithError(buildError("email"));

  expect(errors).toEqual({ email: { message: "This is already in use." } });
});

test("prefers the wording in fieldMessages", async () => {
  const errors = await submitWithError(buildError("email"), {
    email: { duplicate: "Already invited." },
  });

  expect(errors.email.message).toBe("Already invited.");
});

test("sets an error for an unknown field on the form", async () => {
  const errors = await submitWithError(buildError("teamId"));

  expect(errors.root.submit.message).toMatch(/were not accepted/);
});

test("never shows the message of an unexpected error", async () => {
  const errors = await submitWithError(new TypeError("internal text"));

  expect(errors.root.submit.message).toBe("Something went wrong. Try again.");
});
