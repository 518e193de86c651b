import { useState } from "react";

import AccountSetupForm from "./AccountSetupForm";
import InvitationCodeForm from "./InvitationCodeForm";

export default function AcceptInvitation() {
  const [invitation, setInvitation] = useState(null);

  return invitation ? (
    <AccountSetupForm invitation={invitation} />
  ) : (
    <InvitationCodeForm onFound={setInvitation} />
  );
}
