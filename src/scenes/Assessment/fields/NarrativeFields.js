import { useWindowDimensions } from "react-native";

import TextField from "~/containers/fields/TextField";
import { MAX_LENGTHS } from "~/domain/textRules";

// An input of this height fits between the header, the footer and the keyboard.
const WINDOW_HEIGHT_FRACTION = 0.19;

export default function NarrativeFields() {
  const { height } = useWindowDimensions();

  return (
    <TextField
      isLabelHidden
      multiline
      name="narrative"
      label="Narrative"
      placeholder="What happened, and what should the coordinator know?"
      maxLength={MAX_LENGTHS.narrative}
      style={{ minHeight: height * WINDOW_HEIGHT_FRACTION }}
    />
  );
}
