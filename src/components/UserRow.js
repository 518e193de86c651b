import { joinDetails } from "~/domain/formatText";
import { ROLES } from "~/domain/staffLabels";
import { USER_STATUSES } from "~/domain/staffRules";

import Avatar from "./Avatar";
import ListRow from "./ListRow";
import Tag from "./Tag";

export default function UserRow({ user, onPress }) {
  const isActive = user.status === "active";

  return (
    <ListRow
      leading={
        <Avatar
          displayName={user.displayName}
          tone={isActive ? "blue" : "gray"}
        />
      }
      title={user.displayName}
      subtitle={joinDetails(ROLES[user.role].label, user.teamName)}
      trailing={!isActive && <Tag {...USER_STATUSES[user.status]} />}
      onPress={onPress}
    />
  );
}
