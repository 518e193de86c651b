import { use, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { makeStyles, useTheme } from "~/theme";

import InputOutline from "./InputOutline";
import { RecordActivityContext } from "./RecordActivityContext";
import Text from "./Text";

const MAX_DIGIT_FONT_SCALE = 1.5;

/** Shows `length` digit cells under one invisible text input, so paste, autofill and screen readers see a single field. */
export default function CodeInput({
  label,
  length,
  value,
  hasError,
  onChange,
  ...inputProps
}) {
  const styles = useStyles();
  const { dark } = useTheme();
  const recordActivity = use(RecordActivityContext);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length }, (_, index) => (
          <View key={index} style={styles.cell}>
            <InputOutline
              isFocused={isFocused && index === activeIndex}
              hasError={hasError}
            >
              <View style={styles.digit}>
                <Text
                  variant="headline"
                  maxFontSizeMultiplier={MAX_DIGIT_FONT_SCALE}
                >
                  {value[index]}
                </Text>
              </View>
            </InputOutline>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={dark ? "dark" : "light"}
        value={value}
        style={styles.input}
        onChange={() => recordActivity()}
        onChangeText={(text) =>
          onChange(text.replace(/\D/g, "").slice(0, length))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  cells: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1 },
  digit: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    height: 56,
  },
  // iOS ignores touches on a fully transparent view. The tiny text puts the caret at the end on any tap.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
    fontSize: 1,
    color: colors.surface,
  },
}));
