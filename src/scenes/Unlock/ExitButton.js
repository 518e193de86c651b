import { useState } from "react";

import Button from "~/components/Button";
import SignOutKeepingUnsentSheet from "~/containers/account/SignOutKeepingUnsentSheet";
import { useRuntime } from "~/hooks/useRuntime";

/** Leads to Sign in without unlocking. Restricted mode has no session to sign out of. */
export default function ExitButton({ isRestricted }) {
  const { session } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={isRestricted ? "Back to sign in" : "Sign out"}
        variant="text"
        size="small"
        onPress={() =>
          isRestricted ? session.endRestrictedMode() : setIsConfirming(true)
        }
      />
      {isConfirming && (
        <SignOutKeepingUnsentSheet
          message="Your drafts and unsent cases stay on this phone until you sign in again. If you forgot your password, you can reset it after signing out."
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
