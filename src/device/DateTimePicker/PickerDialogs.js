import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";

/** Android has no combined picker: it shows a date dialog, then a time dialog. */
export default function PickerDialogs({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}) {
  const [dialog, setDialog] = useState({ mode: "date", value });

  const getRange = useEffectEvent(() => ({ minimumDate, maximumDate }));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const handleChoice = useEffectEvent((date) => {
    if (mode === "datetime" && dialog.mode === "date") {
      setDialog({ mode: "time", value: date });
    } else {
      // The time dialog ignores the range.
      onConfirm(clampDate(date, minimumDate, maximumDate));
    }
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...dialog,
      ...getRange(),
      onValueChange: (event, date) => handleChoice(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(dialog.mode);
    };
  }, [dialog]);

  return null;
}

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}
