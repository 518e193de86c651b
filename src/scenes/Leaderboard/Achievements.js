import CardGrid from "~/components/CardGrid";
import SectionTitle from "~/components/SectionTitle";
import Text from "~/components/Text";

import BadgeCard from "./BadgeCard";

/** The user's badges, if they are ranked, and how points are earned. */
export default function Achievements({ leaderboard: { currentUser, badges } }) {
  return (
    <>
      {currentUser && (
        <>
          <SectionTitle title="Badges" />
          <CardGrid>
            {badges.map((badge) => (
              <BadgeCard key={badge.code} badge={badge} />
            ))}
          </CardGrid>
        </>
      )}
      <Text variant="caption" color="onSurfaceVariant">
        An assessment earns 10 points, a diversion 15 more, and each completed
        referral 5.
      </Text>
    </>
  );
}
