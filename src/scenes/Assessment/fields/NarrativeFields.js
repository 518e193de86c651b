import { StyleSheet } from "react-native";

import TextField from "~/containers/fields/TextField";
import { MAX_LENGTHS } from "~/domain/textRules";

export default function NarrativeFields() {
  return (
    <TextField
      isLabelHidden
      multiline
      name="narrative"
      label="Narrative"
      placeholder="What happened, and what should the coordinator know?"
      maxLength={MAX_LENGTHS.narrative}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 180 } });
