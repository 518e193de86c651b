import { useState } from "react";

import Button from "~/components/Button";

import SignOutSheet from "./SignOutSheet";

export default function SignOutButton() {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Sign out"
        icon="logout"
        variant="dangerTonal"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SignOutSheet onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  );
}
