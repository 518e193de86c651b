import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import Text from "~/components/Text";
import {
  AUDIT_ACTIONS,
  describeAuditEntry,
  getActorName,
} from "~/domain/auditEvents";
import { formatTimeOfDay } from "~/domain/formatTime";

export default function AuditRow({ entry, onPress }) {
  return (
    <ListRow
      leading={<IconTile {...AUDIT_ACTIONS[entry.action]} />}
      title={getActorName(entry)}
      subtitle={describeAuditEntry(entry)}
      trailing={
        <Text variant="caption" color="onSurfaceVariant">
          {formatTimeOfDay(entry.at)}
        </Text>
      }
      onPress={onPress}
    />
  );
}
