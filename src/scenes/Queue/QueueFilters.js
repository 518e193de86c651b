import FilterBar from "~/components/FilterBar";
import FilterChip from "~/components/FilterChip";
import FilterMenu from "~/components/FilterMenu";
import TeamFilter from "~/containers/TeamFilter";
import { buildOptions } from "~/domain/options";
import { formatQueueCount, STATUS_FILTERS } from "~/domain/queue";

const STATUS_OPTIONS = buildOptions(STATUS_FILTERS);

export default function QueueFilters({ filter, highRiskCount, onChange }) {
  return (
    <FilterBar>
      <FilterMenu
        title="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <TeamFilter
        value={filter.teamId}
        onChange={(teamId) => onChange({ ...filter, teamId })}
      />
      <FilterChip
        label={
          highRiskCount > 0
            ? `High risk ${formatQueueCount(highRiskCount)}`
            : "High risk"
        }
        isSelected={filter.isHighRisk}
        onPress={() => onChange({ ...filter, isHighRisk: !filter.isHighRisk })}
      />
    </FilterBar>
  );
}
