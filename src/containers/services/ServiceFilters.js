import FilterBar from "~/components/FilterBar";
import FilterChip from "~/components/FilterChip";
import { NEEDS } from "~/domain/caseLabels";
import { toggleValue } from "~/domain/options";

import DebouncedSearchBar from "../DebouncedSearchBar";

const SEARCH_DELAY_MS = 150;

/** The search bar and one chip per element of `needOptions`. `filter` comes from `useServiceFilter`. */
export default function ServiceFilters({ filter, needOptions }) {
  const { needs, resetCount, setNeeds, setQuery } = filter;

  return (
    <>
      <DebouncedSearchBar
        key={resetCount}
        label="Search services"
        delayMs={SEARCH_DELAY_MS}
        onSearch={setQuery}
      />
      <FilterBar>
        <FilterChip
          label="All services"
          isSelected={needs.length === 0}
          onPress={() => setNeeds([])}
        />
        {needOptions.map((need) => (
          <FilterChip
            key={need}
            label={NEEDS[need].label}
            isSelected={needs.includes(need)}
            onPress={() => setNeeds(toggleValue(needs, need))}
          />
        ))}
      </FilterBar>
    </>
  );
}
