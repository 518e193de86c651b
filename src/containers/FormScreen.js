import { useNavigation } from "@react-navigation/native";
import { FormProvider, useFormState } from "react-hook-form";

import Button from "~/components/Button";
import Footer from "~/components/Footer";
import Header from "~/components/Header";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";

import { createSubmitHandler } from "./createSubmitHandler";
import FormError from "./FormError";
import UnsavedChangesGuard from "./UnsavedChangesGuard";

/** A pushed screen with the fields of `form`. While `isGuarded`, it asks before it discards changes. */
export default function FormScreen({
  form,
  title,
  subtitle,
  submitLabel,
  fieldMessages,
  isGuarded = true,
  onSubmit,
  children,
}) {
  const navigation = useNavigation();
  const { isSubmitting } = useFormState({ control: form.control });

  return (
    <FormProvider {...form}>
      <Screen>
        <Header title={title} subtitle={subtitle} onBack={navigation.goBack} />
        <ScrollContent>{children}</ScrollContent>
        <Footer notice={<FormError />}>
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={createSubmitHandler(form, onSubmit, fieldMessages)}
          />
        </Footer>
        {isGuarded && <UnsavedChangesGuard />}
      </Screen>
    </FormProvider>
  );
}
