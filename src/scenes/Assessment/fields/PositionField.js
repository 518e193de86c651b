import { useWatch } from "react-hook-form";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { hasPosition } from "~/domain/assessmentSections";
import { formatPosition } from "~/domain/caseLabels";
import { formatNumber, joinDetails } from "~/domain/formatText";

import { usePositionRequest } from "./usePositionRequest";
import ValueRow from "./ValueRow";

const FEET_PER_METER = 3.281;

const FAILURES = {
  denied: {
    summary: "Not allowed",
    advice: "Describe the location below, or allow Offramp to use it.",
  },
  disabled: {
    summary: "Location is off",
    advice:
      "Describe the location below, or turn on Location in this phone's settings.",
  },
  timeout: {
    summary: "No GPS signal",
    advice: "Describe the location below, or try again outdoors.",
  },
};

function formatAccuracy(accuracyMeters) {
  return `±${formatNumber(Math.round(accuracyMeters * FEET_PER_METER))} ft`;
}

export default function PositionField({ shouldLocateOnMount }) {
  const [lat, lng] = useWatch({ name: ["lat", "lng"], exact: true });
  const request = usePositionRequest(shouldLocateOnMount);
  const { status, accuracyMeters } = request;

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

  const failure = FAILURES[status];
  return (
    <>
      <ValueRow
        icon="crosshairs-off"
        tone={failure ? "yellow" : "gray"}
        label="GPS position"
        value={failure?.summary ?? "Not recorded"}
        action={{
          icon: "refresh",
          label: "Use current GPS position",
          onPress: request.requestPosition,
        }}
      />
      {failure && <Notice tone="yellow" message={failure.advice} />}
      {failure && status !== "timeout" && (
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
