import { object } from "yup";

import Button from "~/components/Button";
import AccountFormScreen from "~/containers/account/AccountFormScreen";
import ReadOnlyEmail from "~/containers/account/ReadOnlyEmail";
import { useAccountForm } from "~/containers/account/useAccountForm";
import PasswordField from "~/containers/fields/PasswordField";
import { currentPasswordSchema } from "~/domain/accountRules";
import { useRuntime } from "~/hooks/useRuntime";
import { useUser } from "~/hooks/useUser";

const schema = object({ password: currentPasswordSchema });

export default function RenewSession({ navigation }) {
  const { auth } = useRuntime();
  const { email } = useUser();
  const { form, submitForm, getSubmitButtonProps } = useAccountForm({
    schema,
    defaultValues: { password: "" },
    async onSubmit({ password }) {
      await auth.signIn({ email, password });
      navigation.navigate("VerifyCode");
    },
  });

  return (
    <AccountFormScreen
      form={form}
      headerTitle="Sign in again"
      title="Stay signed in"
      message="Sign in now to start a new 12-hour session. Your work stays as it is."
      footer={<Button {...getSubmitButtonProps("Continue")} />}
    >
      <ReadOnlyEmail email={email} />
      <PasswordField
        autoFocus
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </AccountFormScreen>
  );
}
