import { useNavigation } from "@react-navigation/native";
import { object } from "yup";

import Button from "~/components/Button";
import { verificationCodeSchema } from "~/domain/accountRules";
import { useChallenge } from "~/hooks/useChallenge";
import { useRuntime } from "~/hooks/useRuntime";

import AccountFormScreen from "./AccountFormScreen";
import ResendCodeButton from "./ResendCodeButton";
import { useAccountForm } from "./useAccountForm";
import VerificationCodeField from "./VerificationCodeField";

const schema = object({ code: verificationCodeSchema });

/** After one of these errors, no code answers the challenge. */
const FINAL_ERROR_CODES = [
  "challenge_expired",
  "sign_in_locked",
  "user_deactivated",
];

function getWording({ mfaMethod, phoneSuffix }) {
  return mfaMethod === "sms"
    ? {
        title: "Check your messages",
        message: `We texted a code to your number ending in ${phoneSuffix}. It works for 5 minutes.`,
        invalidCodeMessage: "That code is not valid. Check it and try again.",
      }
    : {
        title: "Open your authenticator",
        message:
          "Enter the code that your authenticator app shows for Offramp.",
        invalidCodeMessage:
          "That code is not valid or was already used. Enter the next one.",
      };
}

/**
 * Asks for the code of the current challenge and starts the session. `children` are instructions
 * above the field; with them, the keyboard does not open by itself.
 */
export default function ChallengeScreen({
  onVerified,
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const { auth } = useRuntime();
  const challenge = useChallenge();
  const { title, message, invalidCodeMessage } = getWording(challenge);
  const { form, submitForm, submitErrorCode, getSubmitButtonProps } =
    useAccountForm({
      schema,
      defaultValues: { code: "" },
      reValidateMode: "onSubmit",
      invalidCodeMessage,
      async onSubmit({ code }, { setValue }) {
        try {
          await auth.verifyCode(code);
        } catch (error) {
          if (error.code === "invalid_code") {
            setValue("code", "");
          }
          throw error;
        }
        onVerified?.();
      },
    });

  if (FINAL_ERROR_CODES.includes(submitErrorCode)) {
    return (
      <AccountFormScreen
        {...screenProps}
        form={form}
        title="You need a new code"
        message={
          challenge.totpSecret
            ? "Starting again makes a new setup key, so first remove Offramp from your authenticator app."
            : "A code stops working after 5 minutes or 5 wrong attempts."
        }
        footer={
          <Button label="Start again" onPress={() => navigation.goBack()} />
        }
      />
    );
  }

  return (
    <AccountFormScreen
      title={title}
      message={message}
      {...screenProps}
      form={form}
      footer={<Button {...getSubmitButtonProps("Verify")} />}
    >
      {children}
      <VerificationCodeField autoFocus={!children} onComplete={submitForm} />
      {challenge.mfaMethod === "sms" && <ResendCodeButton />}
    </AccountFormScreen>
  );
}
