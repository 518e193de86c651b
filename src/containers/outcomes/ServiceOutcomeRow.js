import ListRow from "~/components/ListRow";
import Tag from "~/components/Tag";
import TagRow from "~/components/TagRow";
import { REFERRAL_OUTCOMES } from "~/domain/caseLabels";
import { formatCount, formatNumber } from "~/domain/formatText";

export default function ServiceOutcomeRow({ row: service }) {
  const countsByOutcome = {
    completed: service.completedCount,
    accepted: service.acceptedCount,
    pending: service.pendingCount,
    no_show: service.noShowCount,
    declined: service.declinedCount,
  };

  return (
    <ListRow
      title={service.name}
      subtitle={formatCount(service.referralCount, "referral")}
    >
      <TagRow>
        {Object.entries(countsByOutcome)
          .filter(([, count]) => count > 0)
          .map(([outcome, count]) => {
            const { label, tone } = REFERRAL_OUTCOMES[outcome];
            return (
              <Tag
                key={outcome}
                label={`${formatNumber(count)} ${label.toLowerCase()}`}
                tone={tone}
              />
            );
          })}
      </TagRow>
    </ListRow>
  );
}
