import Card from "~/components/Card";
import LabeledValue from "~/components/LabeledValue";
import Notice from "~/components/Notice";
import Tag from "~/components/Tag";
import { joinDetails } from "~/domain/formatText";
import { formatPhoneNumber } from "~/domain/phoneNumbers";
import { DISCIPLINES, ROLES } from "~/domain/staffLabels";
import { USER_STATUSES } from "~/domain/staffRules";

const STATUS_EXPLANATIONS = {
  invited:
    "They have not accepted their invitation yet. An invitation works for 7 days.",
  locked: "Sign-in is locked for 15 minutes after 5 failed attempts.",
  deactivated: "They cannot sign in. Their cases and audit entries are kept.",
};

export default function UserCard({ user }) {
  const status = USER_STATUSES[user.status];
  const explanation = STATUS_EXPLANATIONS[user.status];

  return (
    <Card
      title="Account"
      icon="account-outline"
      accessory={<Tag {...status} />}
    >
      {explanation && <Notice tone={status.tone} message={explanation} />}
      <LabeledValue
        label="Role and team"
        value={joinDetails(
          ROLES[user.role].label,
          user.teamName,
          DISCIPLINES[user.discipline]?.label,
        )}
      />
      <LabeledValue label="Work email" value={user.email} />
      {user.phone !== "" && (
        <LabeledValue label="Phone" value={formatPhoneNumber(user.phone)} />
      )}
    </Card>
  );
}
