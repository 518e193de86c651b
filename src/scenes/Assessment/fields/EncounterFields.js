import { useWatch } from "react-hook-form";

import TextField from "~/containers/fields/TextField";
import { hasPosition } from "~/domain/assessmentSections";
import { MAX_LENGTHS } from "~/domain/textRules";

import PositionField from "./PositionField";
import TimeField from "./TimeField";

export default function EncounterFields({ draft }) {
  const isLocated = useWatch({ compute: hasPosition });

  return (
    <>
      <TimeField />
      <PositionField shouldLocateOnMount={draft.isNew} />
      <TextField
        name="locationNote"
        label="Location note"
        isOptional={isLocated}
        placeholder="Address or landmark"
        maxLength={MAX_LENGTHS.note}
        enterKeyHint="done"
      />
      <TextField
        isOptional
        name="incidentNumber"
        label="Incident number"
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </>
  );
}
