import FilterBar from "~/components/FilterBar";
import FilterMenu from "~/components/FilterMenu";
import TeamFilter from "~/containers/TeamFilter";
import { buildOptions } from "~/domain/options";
import { ROLES } from "~/domain/staffLabels";
import { USER_STATUSES } from "~/domain/staffRules";

const STATUS_OPTIONS = [
  { value: null, label: "Any status" },
  ...buildOptions(USER_STATUSES),
];
const ROLE_OPTIONS = [
  { value: null, label: "All roles" },
  ...buildOptions(ROLES),
];

export default function UserFilters({ filter, onChange }) {
  return (
    <FilterBar>
      <FilterMenu
        title="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterMenu
        title="Role"
        options={ROLE_OPTIONS}
        value={filter.role}
        onChange={(role) => onChange({ ...filter, role })}
      />
      <TeamFilter
        value={filter.teamId}
        onChange={(teamId) => onChange({ ...filter, teamId })}
      />
    </FilterBar>
  );
}
