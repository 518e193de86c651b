import { useNavigation } from "@react-navigation/native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Footer from "~/components/Footer";
import Header from "~/components/Header";
import Notice from "~/components/Notice";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import { useAnnouncement } from "~/components/useAnnouncement";

const ENDED_STATES = {
  challenge_expired: {
    icon: "timer-sand-complete",
    tone: "yellow",
    title: "You need a new code",
  },
  sign_in_locked: {
    icon: "lock-clock",
    tone: "red",
    title: "Sign-in is locked",
  },
  user_deactivated: {
    icon: "account-off-outline",
    tone: "red",
    title: "You cannot sign in",
  },
};

/** Reports whether no code can answer a challenge after `errorCode`. */
export function isChallengeEnded(errorCode) {
  return errorCode in ENDED_STATES;
}

export default function ChallengeEndedScreen({
  headerTitle,
  errorCode,
  errorMessage,
  hasSetupKey,
}) {
  const navigation = useNavigation();
  useAnnouncement(errorMessage);

  return (
    <Screen>
      <Header title={headerTitle} onBack={navigation.goBack} />
      <ScrollContent>
        <EmptyState {...ENDED_STATES[errorCode]} message={errorMessage} />
        {hasSetupKey && (
          <Notice message="You will get a new setup key, so first remove Offramp from your authenticator app." />
        )}
      </ScrollContent>
      <Footer>
        <Button label="Start again" onPress={() => navigation.goBack()} />
      </Footer>
    </Screen>
  );
}
