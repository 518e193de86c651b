import Avatar from "~/components/Avatar";
import ListRow from "~/components/ListRow";
import RowGroup from "~/components/RowGroup";
import Tag from "~/components/Tag";
import TagRow from "~/components/TagRow";
import { DISCIPLINES, ROLES } from "~/domain/staffLabels";

export default function ProfileCard({ user }) {
  const { displayName, email, role, discipline, teamName } = user;

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar displayName={displayName} tone="blue" />}
        title={displayName}
        subtitle={email}
      >
        <TagRow>
          <Tag label={ROLES[role].label} />
          {teamName && <Tag {...DISCIPLINES[discipline]} label={teamName} />}
        </TagRow>
      </ListRow>
    </RowGroup>
  );
}
