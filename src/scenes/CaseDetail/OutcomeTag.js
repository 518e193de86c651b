import Tag from "~/components/Tag";
import { REFERRAL_OUTCOMES } from "~/domain/caseLabels";

export default function OutcomeTag({ outcome }) {
  const { label, icon, tone } = REFERRAL_OUTCOMES[outcome];

  return <Tag label={label} icon={icon} tone={tone} />;
}
