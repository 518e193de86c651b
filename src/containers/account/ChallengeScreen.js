import { object } from "yup";

import Button from "~/components/Button";
import { verificationCodeSchema } from "~/domain/accountRules";
import { useChallenge } from "~/hooks/useChallenge";
import { useRuntime } from "~/hooks/useRuntime";

import AccountFormScreen from "./AccountFormScreen";
import ChallengeEndedScreen, { isChallengeEnded } from "./ChallengeEndedScreen";
import ResendCodeButton from "./ResendCodeButton";
import { useAccountForm } from "./useAccountForm";
import VerificationCodeField from "./VerificationCodeField";

const schema = object({ code: verificationCodeSchema });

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
  const { auth } = useRuntime();
  const challenge = useChallenge();
  const { title, message, invalidCodeMessage } = getWording(challenge);
  const { form, submitForm, submitError, getSubmitButtonProps } =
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

  if (isChallengeEnded(submitError?.type)) {
    return (
      <ChallengeEndedScreen
        headerTitle={screenProps.headerTitle}
        errorCode={submitError.type}
        errorMessage={submitError.message}
        hasSetupKey={Boolean(challenge.totpSecret)}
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
