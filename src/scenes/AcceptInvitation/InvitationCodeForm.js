import { useEffect, useEffectEvent } from "react";
import { object } from "yup";

import Button from "~/components/Button";
import AccountCodeField from "~/containers/account/AccountCodeField";
import AccountFormScreen from "~/containers/account/AccountFormScreen";
import { useLinkedCode } from "~/containers/account/AccountLinkProvider";
import { useAccountForm } from "~/containers/account/useAccountForm";
import { accountCodeSchema } from "~/domain/accountRules";
import { useRuntime } from "~/hooks/useRuntime";

import { INVALID_INVITATION_MESSAGE } from "./messages";

const schema = object({ code: accountCodeSchema });

/** Calls `onFound` with the invitation and its `code`. A code from a link is submitted at once. */
export default function InvitationCodeForm({ onFound }) {
  const { auth } = useRuntime();
  const linkedCode = useLinkedCode();
  const { form, submitForm, getSubmitButtonProps } = useAccountForm({
    schema,
    defaultValues: { code: linkedCode },
    invalidCodeMessage: INVALID_INVITATION_MESSAGE,
    async onSubmit({ code }) {
      onFound({ ...(await auth.getInvitation(code)), code });
    },
  });
  const submitLinkedCode = useEffectEvent(submitForm);

  useEffect(() => {
    if (linkedCode) {
      submitLinkedCode();
    }
  }, [linkedCode]);

  return (
    <AccountFormScreen
      form={form}
      headerTitle="Accept invitation"
      headerSubtitle="Step 1 of 3"
      title="Join your agency"
      message="Open the link in your invitation email on this phone, or enter its code here."
      footer={<Button {...getSubmitButtonProps("Continue")} />}
    >
      <AccountCodeField
        autoFocus={!linkedCode}
        label="Invitation code"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
    </AccountFormScreen>
  );
}
