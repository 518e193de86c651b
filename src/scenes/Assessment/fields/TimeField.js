import { useState } from "react";
import { useController } from "react-hook-form";

import FieldLayout from "~/components/FieldLayout";
import { formatDay, formatNonBreakingTime } from "~/domain/formatTime";
import { useDevice } from "~/hooks/useDevice";

import ValueRow from "./ValueRow";

export default function TimeField() {
  const { DateTimePicker } = useDevice();
  const { field, fieldState } = useController({ name: "encounterAt" });
  const [pickerOpenedAt, setPickerOpenedAt] = useState(null);

  function handleConfirm(date) {
    setPickerOpenedAt(null);
    field.onChange(date.toISOString());
  }

  return (
    <FieldLayout
      isLabelHidden
      label="Time"
      errorMessage={fieldState.error?.message}
    >
      <ValueRow
        icon="clock-outline"
        label="Time"
        value={`${formatDay(field.value)}, ${formatNonBreakingTime(field.value)}`}
        action={{
          icon: "pencil-outline",
          label: "Change time",
          onPress: () => setPickerOpenedAt(new Date()),
        }}
      />
      {pickerOpenedAt && (
        <DateTimePicker
          mode="datetime"
          title="Encounter time"
          value={new Date(field.value)}
          maximumDate={pickerOpenedAt}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerOpenedAt(null)}
        />
      )}
    </FieldLayout>
  );
}
