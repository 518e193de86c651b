import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import FieldLayout from "~/components/FieldLayout";
import Text from "~/components/Text";
import TextInput from "~/components/TextInput";
import { formatNumber } from "~/domain/formatText";
import { countCodePoints } from "~/domain/textRules";

const COUNTER_THRESHOLD = 0.8;

function LengthCounter({ text, maxLength }) {
  const length = countCodePoints(text);
  if (length < maxLength * COUNTER_THRESHOLD) {
    return null;
  }

  return (
    <Text
      variant="caption"
      color={length > maxLength ? "error" : "onSurfaceVariant"}
      style={styles.counter}
    >
      {formatNumber(length)} of {formatNumber(maxLength)}
    </Text>
  );
}

/** A text input for the form field `name`. `maxLength` shows a counter and never truncates pasted text. */
export default function TextField({
  name,
  label,
  isLabelHidden,
  isOptional,
  hint,
  maxLength,
  onChangeText,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });

  function handleChangeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <FieldLayout
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      errorMessage={error?.message}
    >
      <TextInput
        ref={ref}
        label={label}
        value={value ?? ""}
        hasError={Boolean(error)}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        {...inputProps}
      />
      {maxLength && <LengthCounter text={value ?? ""} maxLength={maxLength} />}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({ counter: { textAlign: "right" } });
