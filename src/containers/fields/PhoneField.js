import { memo, use, useState } from "react";
import { useController } from "react-hook-form";
import { Platform } from "react-native";
import PhoneInput from "react-native-phone-number-input";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import FieldLayout from "~/components/FieldLayout";
import Icon from "~/components/Icon";
import InputOutline from "~/components/InputOutline";
import { RecordActivityContext } from "~/components/RecordActivityContext";
import {
  buildInternationalNumber,
  DEFAULT_CALLING_CODE,
} from "~/domain/phoneNumbers";
import { makeStyles, MIN_TOUCH_TARGET_SIZE, useTheme } from "~/theme";

/** The country picker fills the screen, and applies the safe area itself only on iOS. */
function useCountryPickerProps() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (Platform.OS !== "android") return {};
  return {
    modalProps: {
      backdropColor: colors.header,
      style: { paddingTop: insets.top, paddingBottom: insets.bottom },
    },
  };
}

// Memoized, because the country picker is slow to render and any validation re-renders the field.
const PhoneControl = memo(function PhoneControl({
  ref,
  label,
  value,
  hasError,
  onChange,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const countryPickerProps = useCountryPickerProps();
  const [text, setText] = useState(
    (value ?? "").replace(`+${DEFAULT_CALLING_CODE}`, ""),
  );
  const [callingCode, setCallingCode] = useState(DEFAULT_CALLING_CODE);
  const recordActivity = use(RecordActivityContext);
  const [isFocused, setIsFocused] = useState(false);

  function updateNumber(nextText, nextCallingCode = DEFAULT_CALLING_CODE) {
    setText(nextText);
    setCallingCode(nextCallingCode);
    onChange(buildInternationalNumber(nextText, nextCallingCode));
  }

  return (
    <InputOutline isFocused={isFocused} hasError={hasError}>
      <PhoneInput
        defaultCode="US"
        defaultValue={text}
        layout="second"
        withDarkTheme={dark}
        countryPickerProps={countryPickerProps}
        renderDropdownImage={<Icon name="menu-down" color="onSurfaceVariant" />}
        containerStyle={styles.container}
        countryPickerButtonStyle={styles.countryButton}
        codeTextStyle={styles.text}
        textContainerStyle={styles.inputContainer}
        textInputStyle={[styles.text, styles.input]}
        textInputProps={{
          ref,
          "aria-label": label,
          "aria-invalid": hasError,
          placeholder: "",
          autoComplete: "off",
          keyboardType: "phone-pad",
          keyboardAppearance: dark ? "dark" : "light",
          selectionColor: colors.primary,
          onFocus: () => setIsFocused(true),
          onBlur: () => setIsFocused(false),
          onChange: () => recordActivity(),
          ...inputProps,
        }}
        onChangeText={(nextText) => updateNumber(nextText, callingCode)}
        onChangeCountry={(country) =>
          updateNumber(text, country.callingCode[0])
        }
      />
    </InputOutline>
  );
});

/** A phone input with a country picker. The form field `name` holds an E.164 number or "". */
export default function PhoneField({
  name,
  label,
  isOptional,
  hint,
  ...inputProps
}) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });

  return (
    <FieldLayout
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={error?.message}
    >
      <PhoneControl
        ref={ref}
        label={label}
        value={value}
        hasError={Boolean(error)}
        onChange={onChange}
        {...inputProps}
      />
    </FieldLayout>
  );
}

const useStyles = makeStyles(({ colors, spacing, typography }) => ({
  container: { flex: 1, width: "auto", backgroundColor: colors.surface },
  countryButton: { width: "auto", height: "auto", paddingLeft: spacing.md },
  inputContainer: {
    paddingVertical: 0,
    paddingHorizontal: 0,
    backgroundColor: colors.surface,
  },
  text: {
    ...typography.input,
    marginRight: 0,
    color: colors.onSurface,
    fontWeight: "normal",
  },
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
}));
