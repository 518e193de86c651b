import { useFormContext, useFormState } from "react-hook-form";
import { Keyboard } from "react-native";

import Button from "~/components/Button";
import Footer from "~/components/Footer";
import { createSubmitHandler } from "~/containers/createSubmitHandler";
import FormError from "~/containers/FormError";

/** Calls `onSubmit(values)` if the form is valid, and `onSettled` after every attempt. */
export default function SubmitFooter({ onSubmit, onSettled }) {
  const form = useFormContext();
  const { isSubmitting } = useFormState();

  async function handlePress() {
    Keyboard.dismiss();
    await createSubmitHandler(form, onSubmit)();
    onSettled();
  }

  return (
    <Footer notice={<FormError />}>
      <Button
        label="Submit assessment"
        isLoading={isSubmitting}
        onPress={handlePress}
      />
    </Footer>
  );
}
