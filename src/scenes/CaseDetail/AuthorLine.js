import Text from "~/components/Text";
import { joinDetails } from "~/domain/formatText";
import { formatDateTime } from "~/domain/formatTime";

/** The author and time of `entry`, a status event or an addendum. */
export default function AuthorLine({ entry }) {
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {joinDetails(
        entry.byUserName,
        formatDateTime(entry.at),
        entry.isPending && "Not sent yet",
      )}
    </Text>
  );
}
