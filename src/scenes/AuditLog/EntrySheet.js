import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import LabeledValue from "~/components/LabeledValue";
import { describeAuditEntry, getActorName } from "~/domain/auditEvents";
import { formatCaseNumber } from "~/domain/caseLabels";
import { formatDateTime } from "~/domain/formatTime";

const DEVICE_ID_PREFIX_LENGTH = 8;

function listDetails(entry) {
  const time = formatDateTime(entry.at);
  const receivedTime = formatDateTime(entry.receivedAt);
  return [
    { label: "Activity", value: describeAuditEntry(entry) },
    { label: "Time", value: time },
    {
      label: "Reached the server",
      value: receivedTime !== time && receivedTime,
    },
    {
      label: "Cases listed",
      value: entry.caseIds.map(formatCaseNumber).join(", "),
    },
    {
      label: "Device",
      value: entry.deviceId.slice(0, DEVICE_ID_PREFIX_LENGTH).toUpperCase(),
    },
    { label: "IP address", value: entry.ipAddress },
  ].filter(({ value }) => value);
}

export default function EntrySheet({ entry, onFilterByCase, onDismiss }) {
  function filterByCase() {
    onFilterByCase(formatCaseNumber(entry.caseId));
    onDismiss();
  }

  return (
    <BottomSheet
      title={getActorName(entry)}
      footer={
        entry.caseId && (
          <Button
            label="Show all entries for this case"
            variant="tonal"
            onPress={filterByCase}
          />
        )
      }
      onDismiss={onDismiss}
    >
      {listDetails(entry).map((detail) => (
        <LabeledValue key={detail.label} {...detail} />
      ))}
    </BottomSheet>
  );
}
