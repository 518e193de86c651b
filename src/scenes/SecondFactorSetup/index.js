import ChallengeScreen from "~/containers/account/ChallengeScreen";
import { useChallenge } from "~/hooks/useChallenge";

import AuthenticatorKey from "./AuthenticatorKey";

const HEADER_PROPS = {
  headerTitle: "Set up sign-in codes",
  headerSubtitle: "Step 3 of 3",
};

export default function SecondFactorSetup() {
  const { totpUri, totpSecret } = useChallenge();
  if (!totpSecret) {
    return <ChallengeScreen {...HEADER_PROPS} />;
  }

  return (
    <ChallengeScreen
      {...HEADER_PROPS}
      title="Link your authenticator"
      message="Add Offramp to your authenticator app, then enter the code that it shows."
    >
      <AuthenticatorKey totpUri={totpUri} totpSecret={totpSecret} />
    </ChallengeScreen>
  );
}
