import FilterBar from "~/components/FilterBar";
import FilterChip from "~/components/FilterChip";
import { NEEDS } from "~/domain/caseLabels";
import { toggleValue } from "~/domain/options";

import DebouncedSearchBar from "../DebouncedSearchBar";

const SEARCH_DELAY_MS = 150;

/** The search bar and one chip per element of `needOptions`. `filter` comes from `useServiceFilter`. */
export default function ServiceFilters({ filter, needOptions, selectedCount }) {
  const { needs, isSelectionShown, resetCount } = filter;

  return (
    <>
      <DebouncedSearchBar
        key={resetCount}
        label="Search services"
        delayMs={SEARCH_DELAY_MS}
        onSearch={filter.changeQuery}
      />
      <FilterBar>
        {selectedCount > 0 && (
          <FilterChip
            label={`Chosen ${selectedCount}`}
            isSelected={isSelectionShown}
            onPress={filter.toggleSelection}
          />
        )}
        <FilterChip
          label="All services"
          isSelected={needs.length === 0 && !isSelectionShown}
          onPress={() => filter.changeNeeds([])}
        />
        {needOptions.map((need) => (
          <FilterChip
            key={need}
            label={NEEDS[need].label}
            isSelected={needs.includes(need)}
            onPress={() => filter.changeNeeds(toggleValue(needs, need))}
          />
        ))}
      </FilterBar>
    </>
  );
}
