import { object } from "yup";

import Button from "~/components/Button";
import { useSnackbar } from "~/components/SnackbarHost";
import AccountFormScreen from "~/containers/account/AccountFormScreen";
import NewPasswordField from "~/containers/account/NewPasswordField";
import ReadOnlyEmail from "~/containers/account/ReadOnlyEmail";
import { useAccountForm } from "~/containers/account/useAccountForm";
import PasswordField from "~/containers/fields/PasswordField";
import UnsavedChangesGuard from "~/containers/UnsavedChangesGuard";
import {
  currentPasswordSchema,
  newPasswordSchema,
} from "~/domain/accountRules";
import { useRuntime } from "~/hooks/useRuntime";
import { useUser } from "~/hooks/useUser";

const schema = object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema.test(
    "isChanged",
    "Choose a password that differs from your current one.",
    (newPassword, { parent }) => newPassword !== parent.currentPassword,
  ),
});

const FIELD_MESSAGES = {
  currentPassword: { incorrect: "This is not your current password." },
};

export default function ChangePassword({ navigation }) {
  const { auth } = useRuntime();
  const { email } = useUser();
  const showSnackbar = useSnackbar();
  const { form, submitForm, getSubmitButtonProps } = useAccountForm({
    schema,
    defaultValues: { currentPassword: "", newPassword: "" },
    fieldMessages: FIELD_MESSAGES,
    async onSubmit(passwords) {
      await auth.changePassword(passwords);
      showSnackbar("Password changed.");
      navigation.goBack();
    },
  });

  return (
    <AccountFormScreen
      form={form}
      headerTitle="Change password"
      title="Choose a new password"
      message="You stay signed in here, and are signed out on every other phone."
      footer={<Button {...getSubmitButtonProps("Save password")} />}
    >
      <ReadOnlyEmail email={email} />
      <PasswordField
        name="currentPassword"
        label="Current password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <NewPasswordField name="newPassword" onSubmitEditing={submitForm} />
      <UnsavedChangesGuard />
    </AccountFormScreen>
  );
}
