import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { StyleSheet } from "react-native";

import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import { useTheme } from "~/theme";

/** The iOS picker is an inline view, so a sheet holds it and confirms the choice. */
export default function PickerSheet({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const { colors, dark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <BottomSheet
      title={title}
      footer={<Button label="Done" onPress={() => onConfirm(selectedDate)} />}
      onDismiss={onDismiss}
    >
      <NativeDateTimePicker
        testID="date-picker"
        display="inline"
        mode={mode}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        themeVariant={dark ? "dark" : "light"}
        style={styles.picker}
        onValueChange={(event, date) => setSelectedDate(date)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
