import { useNavigation } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";

import { MAX_HEADER_FONT_SCALE } from "~/components/Header";
import Text from "~/components/Text";
import { formatNumber, formatOrdinal } from "~/domain/formatText";
import { formatTimeAgo } from "~/domain/formatTime";
import { useCurrentTime } from "~/hooks/useCurrentTime";
import { useIsOnline } from "~/hooks/useIsOnline";
import { useServerQuery } from "~/hooks/useServerQuery";
import { makeStyles } from "~/theme";

import StatTile from "./StatTile";

// Below this window height divided by font scale, the figures would leave no room for the list.
const MIN_SCALED_HEIGHT = 400;

const SUMMARY_QUERY = {
  queryKey: ["leaderboard", "summary"],
  offlineName: "leaderboard-summary",
  fetchData: (api) =>
    api.GET("/leaderboard", {
      params: { query: { period: "week", limit: 1 } },
    }),
};

/** The user's points, rank and streak, with their age when they could not be refreshed. */
export default function WeeklyStats() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const { data, error, updatedAt } = useServerQuery(SUMMARY_QUERY);
  const ranking = data?.currentUser;
  // Everyone without points shares a rank, which is first at the start of a week.
  const isRanked = ranking?.points > 0;

  function openLeaderboard() {
    navigation.popTo("Tabs", { tabName: "Leaderboard" });
  }

  if (height / fontScale < MIN_SCALED_HEIGHT) {
    return null;
  }
  return (
    <View style={styles.stats}>
      <View style={styles.tiles}>
        <StatTile
          icon="star-four-points"
          value={ranking ? formatNumber(ranking.points) : null}
          label="Points this week"
          onPress={openLeaderboard}
        />
        <StatTile
          icon="podium"
          value={isRanked ? formatOrdinal(ranking.rank) : null}
          label={isRanked ? `Of ${formatNumber(data.userCount)}` : "Rank"}
          onPress={openLeaderboard}
        />
        <StatTile
          icon="calendar-check"
          value={data ? formatNumber(data.streak.current) : null}
          label="Day streak"
          onPress={openLeaderboard}
        />
      </View>
      {data && (error || !isOnline) && (
        <Text
          variant="caption"
          color="onHeaderVariant"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.age}
        >
          Figures updated {formatTimeAgo(updatedAt, now)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  stats: { gap: 6 },
  tiles: { flexDirection: "row", gap: spacing.sm },
  age: { marginBottom: -spacing.xs },
}));
