import { useState } from "react";

import BottomSheet from "./BottomSheet";
import FilterChip from "./FilterChip";
import RadioList from "./RadioList";

/** A FilterChip that opens its `options` in a sheet. A null `value` means that the filter is off. */
export default function FilterMenu({ title, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    options.find((option) => option.value === value)?.label ?? title;

  function handleChange(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <FilterChip
        label={label}
        aria-label={`${title}: ${label}`}
        isSelected={value !== null}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onDismiss={() => setIsOpen(false)}>
          <RadioList
            label={title}
            options={options}
            value={value}
            onChange={handleChange}
          />
        </BottomSheet>
      )}
    </>
  );
}
