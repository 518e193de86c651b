import { useState } from "react";

import HeaderTabs from "~/components/HeaderTabs";
import DateRangeSheet from "~/containers/DateRangeSheet";

const PERIOD_OPTIONS = [
  { value: 30, label: "30 days" },
  { value: 90, label: "Quarter" },
  { value: 365, label: "Year" },
  { value: "custom", label: "Custom" },
];

/** Calls `onChange` with `{ dayCount }` for a period that ends today, or with `{ customRange }`. */
export default function PeriodTabs({ dayCount, range, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <HeaderTabs
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount ?? "custom"}
        onChange={(value) =>
          value === "custom"
            ? setIsSheetOpen(true)
            : onChange({ dayCount: value })
        }
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={range}
          onApply={(customRange) => onChange({ customRange })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
