import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { object, string } from "yup";

import Button from "~/components/Button";
import RadioList from "~/components/RadioList";
import AccountFormScreen from "~/containers/account/AccountFormScreen";
import NewPasswordField from "~/containers/account/NewPasswordField";
import ReadOnlyEmail from "~/containers/account/ReadOnlyEmail";
import { useAccountForm } from "~/containers/account/useAccountForm";
import ChoiceField from "~/containers/fields/ChoiceField";
import PhoneField from "~/containers/fields/PhoneField";
import UnsavedChangesGuard from "~/containers/UnsavedChangesGuard";
import { newPasswordSchema } from "~/domain/accountRules";
import { buildOptions } from "~/domain/options";
import { isCompletePhoneNumber } from "~/domain/phoneNumbers";
import { useRuntime } from "~/hooks/useRuntime";

import { INVALID_INVITATION_MESSAGE } from "./messages";

const MFA_OPTIONS = buildOptions({
  totp: {
    label: "Authenticator app",
    description: "The more secure choice",
  },
  sms: {
    label: "Text message",
    description: "Sent to your mobile number",
  },
});

const schema = object({
  password: newPasswordSchema,
  mfaMethod: string().required(),
  phone: string().when("mfaMethod", {
    is: "sms",
    then: (phone) =>
      phone.test(
        "isComplete",
        "Enter your full mobile number, with its area code.",
        isCompletePhoneNumber,
      ),
    otherwise: (phone) => phone.strip(),
  }),
});

export default function AccountSetupForm({ invitation }) {
  const { code, email, displayName, agencyName, phone, mfaMethods } =
    invitation;
  const navigation = useNavigation();
  const { auth } = useRuntime();
  const { form, getSubmitButtonProps } = useAccountForm({
    schema,
    defaultValues: { password: "", mfaMethod: mfaMethods[0], phone },
    invalidCodeMessage: INVALID_INVITATION_MESSAGE,
    async onSubmit(values) {
      await auth.acceptInvitation({ ...values, code });
      navigation.navigate("SecondFactorSetup");
    },
  });
  const mfaMethod = useWatch({ control: form.control, name: "mfaMethod" });

  return (
    <AccountFormScreen
      form={form}
      headerTitle="Accept invitation"
      headerSubtitle="Step 2 of 3"
      title={`Welcome, ${displayName}`}
      message={`${agencyName} invited you. Choose how you will sign in.`}
      footer={<Button {...getSubmitButtonProps("Continue")} />}
    >
      <ReadOnlyEmail email={email} />
      <NewPasswordField name="password" />
      <ChoiceField
        name="mfaMethod"
        label="Get sign-in codes by"
        component={RadioList}
        options={MFA_OPTIONS.filter(({ value }) => mfaMethods.includes(value))}
      />
      {mfaMethod === "sms" && (
        <PhoneField
          autoFocus={!phone}
          name="phone"
          label="Mobile number"
          autoComplete="tel"
        />
      )}
      <UnsavedChangesGuard />
    </AccountFormScreen>
  );
}
