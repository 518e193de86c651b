import { useState } from "react";

import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import FilterBar from "~/components/FilterBar";
import FilterChip from "~/components/FilterChip";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import RowGroup from "~/components/RowGroup";
import {
  formatIsoDate,
  getPreviousCalendarPeriod,
  getToday,
  parseIsoDate,
} from "~/domain/dateRange";
import { formatDate } from "~/domain/formatTime";
import { useDevice } from "~/hooks/useDevice";
import { useUser } from "~/hooks/useUser";

const CALENDAR_UNITS = ["month", "quarter", "year"];
const BOUNDS = {
  from: { label: "First day", icon: "calendar-start" },
  to: { label: "Last day", icon: "calendar-end" },
};

export default function DateRangeSheet({ initialRange, onApply, onDismiss }) {
  const { DateTimePicker } = useDevice();
  const today = getToday(useUser().timeZone);
  const [range, setRange] = useState(initialRange);
  const [editedBound, setEditedBound] = useState(null);

  function setBound(date) {
    const isoDate = formatIsoDate(date);
    const nextRange = { ...range, [editedBound]: isoDate };
    // The other bound follows, so that the range is never reversed.
    setRange(
      nextRange.from <= nextRange.to
        ? nextRange
        : { from: isoDate, to: isoDate },
    );
    setEditedBound(null);
  }

  function applyRange() {
    onApply(range);
    onDismiss();
  }

  return (
    <>
      <BottomSheet
        title="Choose dates"
        footer={<Button label="Apply" onPress={applyRange} />}
        onDismiss={onDismiss}
      >
        <FilterBar>
          {CALENDAR_UNITS.map((unit) => {
            const period = getPreviousCalendarPeriod(today, unit);
            return (
              <FilterChip
                key={unit}
                label={`Last ${unit}`}
                isSelected={
                  period.from === range.from && period.to === range.to
                }
                onPress={() => setRange(period)}
              />
            );
          })}
        </FilterBar>
        <RowGroup>
          {Object.entries(BOUNDS).map(([bound, { label, icon }]) => (
            <ListRow
              key={bound}
              hasChevron
              leading={<IconTile icon={icon} />}
              title={formatDate(range[bound])}
              subtitle={label}
              onPress={() => setEditedBound(bound)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
      {editedBound && (
        <DateTimePicker
          mode="date"
          title={BOUNDS[editedBound].label}
          value={parseIsoDate(range[editedBound])}
          maximumDate={parseIsoDate(today)}
          onConfirm={setBound}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
