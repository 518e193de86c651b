import Header from "~/components/Header";
import Screen from "~/components/Screen";
import ScrollContent from "~/components/ScrollContent";
import Text from "~/components/Text";
import { useDevice } from "~/hooks/useDevice";
import { useUser } from "~/hooks/useUser";
import { makeStyles } from "~/theme";

import NotificationSection from "./NotificationSection";
import ProfileCard from "./ProfileCard";
import SecuritySection from "./SecuritySection";
import SignOutButton from "./SignOutButton";
import SyncSection from "./SyncSection";
import ThemeSection from "./ThemeSection";

export default function Settings() {
  const styles = useStyles();
  const user = useUser();
  const { appInfo } = useDevice();

  return (
    <Screen>
      <Header title="Settings" subtitle={user.agencyName} />
      <ScrollContent contentContainerStyle={styles.content}>
        <ProfileCard user={user} />
        <SecuritySection />
        {user.role === "responder" && <NotificationSection />}
        <ThemeSection />
        <SyncSection />
        <SignOutButton />
        <Text variant="caption" color="onSurfaceVariant" style={styles.version}>
          Offramp version {appInfo.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
  version: { textAlign: "center" },
}));
