import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import ProgressBar from "~/components/ProgressBar";
import Text from "~/components/Text";
import { getErrorMessage } from "~/domain/errorMessages";
import { formatCount } from "~/domain/formatText";

import { useCsvExport } from "./useCsvExport";

export default function ExportSheet({
  title,
  subtitle,
  description,
  path,
  query,
  fileName,
  onDismiss,
}) {
  const { startExport, status, percentage, rowCount, error } = useCsvExport({
    path,
    query,
    fileName,
  });
  const buttonProps = {
    idle: { label: "Export CSV", icon: "export-variant", onPress: startExport },
    pending: { label: "Cancel", variant: "tonal", onPress: onDismiss },
    error: { label: "Try again", onPress: startExport },
    success: { label: "Done", onPress: onDismiss },
  }[status];

  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      footer={<Button {...buttonProps} />}
      onDismiss={onDismiss}
    >
      {status === "idle" && <Text color="onSurfaceVariant">{description}</Text>}
      {status === "pending" && (
        <>
          <Text variant="label">Preparing the file… {percentage}%</Text>
          <ProgressBar label="Export progress" fraction={percentage / 100} />
        </>
      )}
      {status === "error" && (
        <Notice
          tone="red"
          title="Nothing was exported"
          message={getErrorMessage(error)}
        />
      )}
      {status === "success" && (
        <Notice
          tone="green"
          title={`Exported ${formatCount(rowCount, "row")}`}
          message="The file is deleted from this phone when you close this."
        />
      )}
    </BottomSheet>
  );
}
