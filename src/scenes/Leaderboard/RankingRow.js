import { View } from "react-native";

import Avatar from "~/components/Avatar";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import { formatCount, formatNumber, formatOrdinal } from "~/domain/formatText";
import { DISCIPLINES } from "~/domain/staffLabels";
import { useUser } from "~/hooks/useUser";
import { makeStyles } from "~/theme";

function RankingRow({
  ranking: { rank, points },
  picture,
  title,
  subtitle,
  isOwn,
}) {
  const styles = useStyles();

  return (
    <ListRow
      role="group"
      aria-label={`${formatOrdinal(rank)}, ${title}, ${subtitle}, ${formatCount(points, "point")}`}
      title={title}
      subtitle={subtitle}
      isHighlighted={isOwn}
      leading={
        <View style={styles.leading}>
          <Text variant="label" style={styles.rank}>
            {points > 0 ? rank : "–"}
          </Text>
          {picture}
        </View>
      }
      trailing={<Text variant="title">{formatNumber(points)}</Text>}
    />
  );
}

export function UserRankingRow({ ranking }) {
  const isOwn = ranking.userId === useUser().id;
  const isLeader = ranking.rank === 1 && ranking.points > 0;

  return (
    <RankingRow
      ranking={ranking}
      picture={
        <Avatar
          displayName={ranking.displayName}
          tone={isLeader ? "yellow" : "gray"}
        />
      }
      title={isOwn ? "You" : ranking.displayName}
      subtitle={ranking.teamName}
      isOwn={isOwn}
    />
  );
}

export function TeamRankingRow({ ranking }) {
  const isOwn = ranking.teamId === useUser().teamId;
  const { label, icon, tone } = DISCIPLINES[ranking.discipline];

  return (
    <RankingRow
      ranking={ranking}
      picture={<IconTile isRound icon={icon} tone={tone} />}
      title={ranking.name}
      subtitle={isOwn ? "Your team" : label}
      isOwn={isOwn}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  leading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginLeft: -spacing.xs,
  },
  rank: { minWidth: 20, textAlign: "center" },
}));
