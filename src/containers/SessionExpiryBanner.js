import { useNavigation } from "@react-navigation/native";

import Banner from "~/components/Banner";
import { formatNonBreakingTime } from "~/domain/formatTime";
import { useSession } from "~/hooks/useSession";

/** Offers to sign in again during the last 30 minutes of the session. */
export default function SessionExpiryBanner() {
  const navigation = useNavigation();
  const isExpiringSoon = useSession((state) => state.isExpiringSoon);
  const expiresAt = useSession((state) => state.expiresAt);
  if (!isExpiringSoon) {
    return null;
  }

  return (
    <Banner
      icon="timer-sand"
      tone="orange"
      message={`Session ends at ${formatNonBreakingTime(expiresAt)}.`}
      actionLabel="Sign in again"
      onPress={() => navigation.navigate("RenewSession")}
    />
  );
}
