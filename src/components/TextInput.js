import { use, useState } from "react";
import { TextInput as NativeTextInput, View } from "react-native";

import { makeStyles, MIN_TOUCH_TARGET_SIZE, useTheme } from "~/theme";

import Icon from "./Icon";
import InputOutline from "./InputOutline";
import { RecordActivityContext } from "./RecordActivityContext";

/** `label` is the accessible name. Autofill is off unless `autoComplete` is given. */
export default function TextInput({
  label,
  icon,
  trailing,
  hasError = false,
  style,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const recordActivity = use(RecordActivityContext);
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputOutline isFocused={isFocused} hasError={hasError}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="onSurfaceVariant" />
        </View>
      )}
      <NativeTextInput
        aria-label={label}
        aria-invalid={hasError}
        autoComplete="off"
        keyboardAppearance={dark ? "dark" : "light"}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        onChange={() => recordActivity()}
        {...inputProps}
      />
      {trailing}
    </InputOutline>
  );
}

const useStyles = makeStyles(({ colors, spacing, typography }) => ({
  icon: { paddingLeft: spacing.md },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    padding: spacing.md,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.onSurface,
  },
  // maxHeight keeps the caret above the keyboard on a small phone; longer text scrolls inside.
  multiline: {
    minHeight: 104,
    maxHeight: 192,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
}));
