import ChallengeScreen from "~/containers/account/ChallengeScreen";
import { useIsSignedIn } from "~/hooks/useIsSignedIn";

export default function VerifyCode({ navigation }) {
  // A first sign-in replaces the whole stack, and a renewal keeps it.
  const isRenewal = useIsSignedIn();

  return (
    <ChallengeScreen
      headerTitle="Verify code"
      onVerified={isRenewal ? navigation.popToTop : undefined}
    />
  );
}
