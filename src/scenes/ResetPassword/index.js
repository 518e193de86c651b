import { object } from "yup";

import Button from "~/components/Button";
import { useSnackbar } from "~/components/SnackbarHost";
import AccountCodeField from "~/containers/account/AccountCodeField";
import AccountFormScreen from "~/containers/account/AccountFormScreen";
import { useLinkedCode } from "~/containers/account/AccountLinkProvider";
import NewPasswordField from "~/containers/account/NewPasswordField";
import { useAccountForm } from "~/containers/account/useAccountForm";
import { accountCodeSchema, newPasswordSchema } from "~/domain/accountRules";
import { useRuntime } from "~/hooks/useRuntime";

const schema = object({ code: accountCodeSchema, password: newPasswordSchema });

/** `route.params.email`, if given, is the address for which a code was just requested. */
export default function ResetPassword({ navigation, route }) {
  const email = route.params?.email ?? "";
  const { auth } = useRuntime();
  const showSnackbar = useSnackbar();
  const { form, submitForm, getSubmitButtonProps } = useAccountForm({
    schema,
    defaultValues: { code: useLinkedCode(), password: "" },
    invalidCodeMessage:
      "This code is wrong, used or expired. Check it, or get a new one.",
    async onSubmit(values) {
      await auth.resetPassword(values);
      showSnackbar("Password changed. Sign in with it now.");
      navigation.popToTop();
    },
  });

  return (
    <AccountFormScreen
      form={form}
      headerTitle="Reset password"
      headerSubtitle="Step 2 of 2"
      title={email ? "Check your email" : "Choose a new password"}
      message={
        email
          ? `If ${email} has an account, we sent it a link and a code. Both work for one hour.`
          : "This signs you out on every phone. Drafts and unsent cases are kept."
      }
      footer={<Button {...getSubmitButtonProps("Save password")} />}
    >
      <AccountCodeField
        label="Reset code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <NewPasswordField name="password" onSubmitEditing={submitForm} />
      <Button
        label="Get a new code"
        variant="text"
        size="small"
        onPress={() => navigation.popTo("ForgotPassword", { email })}
      />
    </AccountFormScreen>
  );
}
