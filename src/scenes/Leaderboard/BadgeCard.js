import { View } from "react-native";

import Card from "~/components/Card";
import IconTile from "~/components/IconTile";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import { formatDate } from "~/domain/formatTime";
import { makeStyles } from "~/theme";

const BADGES = {
  first_assessment: { title: "First Assessment", icon: "clipboard-check" },
  diversions_10: { title: "10 Diversions", icon: "call-split" },
  streak_7: { title: "7-Day Streak", icon: "calendar-check" },
  completed_referrals_5: { title: "5 Completed Referrals", icon: "hand-heart" },
};

export default function BadgeCard({
  badge: { code, earnedAt, progress, target },
}) {
  const styles = useStyles();
  const { title, icon } = BADGES[code];
  const status = earnedAt
    ? `Earned ${formatDate(earnedAt)}`
    : `${progress} of ${target}`;

  return (
    <Card
      accessible
      role="group"
      aria-label={`${title}, ${status}`}
      style={styles.card}
    >
      <IconTile isRound icon={icon} tone={earnedAt ? "green" : "gray"} />
      <View>
        <Text variant="captionStrong">{title}</Text>
        <View style={styles.status}>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            style={styles.statusText}
          >
            {status}
          </Text>
          {!earnedAt && (
            <ProgressBar
              label={title}
              fraction={progress / target}
              style={styles.progress}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  statusText: { flexShrink: 1 },
  progress: { flex: 1 },
}));
