import { useWatch } from "react-hook-form";

import Button from "~/components/Button";
import { useAnnouncement } from "~/components/useAnnouncement";
import { hasPosition } from "~/domain/assessmentSections";
import { formatPosition } from "~/domain/caseLabels";
import { formatNumber, joinDetails } from "~/domain/formatText";

import { usePositionRequest } from "./usePositionRequest";
import ValueRow from "./ValueRow";

const FEET_PER_METER = 3.281;

const FAILURE_LABELS = {
  denied: "Not allowed",
  disabled: "Location is off",
  timeout: "No GPS signal",
};

function formatAccuracy(accuracyMeters) {
  return `±${formatNumber(Math.round(accuracyMeters * FEET_PER_METER))} ft`;
}

export default function PositionField({ shouldLocateOnMount }) {
  const [lat, lng] = useWatch({ name: ["lat", "lng"], exact: true });
  const request = usePositionRequest(shouldLocateOnMount);
  const { status, accuracyMeters } = request;
  const failureLabel = FAILURE_LABELS[status];
  useAnnouncement(failureLabel && `GPS position: ${failureLabel}`);

  if (hasPosition({ lat, lng })) {
    return (
      <ValueRow
        icon="crosshairs-gps"
        label={joinDetails(
          "GPS position",
          accuracyMeters && formatAccuracy(accuracyMeters),
        )}
        value={formatPosition({ lat, lng })}
        action={{
          icon: "close",
          label: "Remove GPS position",
          onPress: request.clearPosition,
        }}
      />
    );
  }
  if (status === "locating") {
    return (
      <ValueRow
        isLoading
        icon="crosshairs"
        label="GPS position"
        value="Locating…"
      />
    );
  }

  return (
    <>
      <ValueRow
        icon="crosshairs-off"
        tone={failureLabel ? "yellow" : "gray"}
        label="GPS position"
        value={failureLabel ?? "Not recorded"}
        hint="Add a location note."
        action={{
          icon: "refresh",
          label: "Use current GPS position",
          onPress: request.requestPosition,
        }}
      />
      {failureLabel && status !== "timeout" && (
        <Button
          label="Open phone settings"
          icon="cog-outline"
          variant="tonal"
          size="small"
          onPress={request.openSettings}
        />
      )}
    </>
  );
}
