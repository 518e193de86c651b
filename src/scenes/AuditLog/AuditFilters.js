import { useState } from "react";

import FilterBar from "~/components/FilterBar";
import FilterChip from "~/components/FilterChip";
import DateRangeSheet from "~/containers/DateRangeSheet";
import { formatDateRange, getRecentDays, getToday } from "~/domain/dateRange";
import { useUser } from "~/hooks/useUser";

import CaseFilterSheet from "./CaseFilterSheet";
import UserFilterSheet from "./UserFilterSheet";

const INITIAL_DAY_COUNT = 7;

/** Opens `Sheet` while the filter is off. Once it has a `valueLabel`, a press clears it. */
function SheetFilter({ label, valueLabel, Sheet, onChange, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      {valueLabel ? (
        <FilterChip
          isSelected
          label={valueLabel}
          aria-label={`Clear filter ${valueLabel}`}
          trailingIcon="close"
          onPress={() => onChange(null)}
        />
      ) : (
        <FilterChip
          label={label}
          trailingIcon="menu-down"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet
          onApply={onChange}
          onDismiss={() => setIsOpen(false)}
          {...sheetProps}
        />
      )}
    </>
  );
}

export default function AuditFilters({ filter, onChange }) {
  const { timeZone } = useUser();

  return (
    <FilterBar>
      <SheetFilter
        label="Case"
        valueLabel={filter.caseNumber}
        Sheet={CaseFilterSheet}
        onChange={(caseNumber) => onChange({ ...filter, caseNumber })}
      />
      {filter.caseNumber && (
        <FilterChip
          label="Include lists"
          isSelected={filter.includeLists}
          onPress={() =>
            onChange({ ...filter, includeLists: !filter.includeLists })
          }
        />
      )}
      <SheetFilter
        label="User"
        valueLabel={filter.user?.displayName}
        Sheet={UserFilterSheet}
        onChange={(user) => onChange({ ...filter, user })}
      />
      <SheetFilter
        label="Dates"
        valueLabel={filter.range && formatDateRange(filter.range)}
        Sheet={DateRangeSheet}
        initialRange={getRecentDays(getToday(timeZone), INITIAL_DAY_COUNT)}
        onChange={(range) => onChange({ ...filter, range })}
      />
    </FilterBar>
  );
}
