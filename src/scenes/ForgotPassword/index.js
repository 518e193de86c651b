import { object } from "yup";

import Button from "~/components/Button";
import AccountFormScreen from "~/containers/account/AccountFormScreen";
import EmailField from "~/containers/account/EmailField";
import { useAccountForm } from "~/containers/account/useAccountForm";
import { emailSchema } from "~/domain/accountRules";
import { useRuntime } from "~/hooks/useRuntime";

const schema = object({ email: emailSchema });

/** `route.params.email` fills in the form. */
export default function ForgotPassword({ navigation, route }) {
  const { auth } = useRuntime();
  const { form, submitForm, getSubmitButtonProps } = useAccountForm({
    schema,
    defaultValues: { email: route.params.email },
    async onSubmit({ email }) {
      await auth.requestPasswordReset(email);
      navigation.navigate("ResetPassword", { email });
    },
  });

  return (
    <AccountFormScreen
      form={form}
      headerTitle="Reset password"
      headerSubtitle="Step 1 of 2"
      title="Forgot your password?"
      message="We will email you a link and a code for choosing a new one."
      footer={<Button {...getSubmitButtonProps("Send reset email")} />}
    >
      <EmailField
        autoFocus={!route.params.email}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label="I already have a code"
        variant="text"
        size="small"
        onPress={() => navigation.navigate("ResetPassword")}
      />
    </AccountFormScreen>
  );
}
