import FilterBar from "~/components/FilterBar";
import FilterChip from "~/components/FilterChip";
import FilterMenu from "~/components/FilterMenu";
import { buildOptions } from "~/domain/options";
import { formatQueueCount, STATUS_FILTERS } from "~/domain/queue";
import { useServerQuery } from "~/hooks/useServerQuery";

const STATUS_OPTIONS = buildOptions(STATUS_FILTERS);

export default function QueueFilters({ filter, highRiskCount, onChange }) {
  const { data } = useServerQuery({
    queryKey: ["teams"],
    offlineName: "teams",
    fetchData: (api) => api.GET("/teams"),
  });
  const teams = data?.items ?? [];

  return (
    <FilterBar>
      <FilterMenu
        title="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterMenu
        title="Team"
        options={[
          { value: null, label: "All teams" },
          ...teams.map(({ id, name }) => ({ value: id, label: name })),
        ]}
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
