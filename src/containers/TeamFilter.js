import FilterMenu from "~/components/FilterMenu";
import { useTeams } from "~/hooks/useTeams";

/** `value` is a team ID, or null for all teams. */
export default function TeamFilter({ value, onChange }) {
  const { teams } = useTeams();
  const options = [
    { value: null, label: "All teams" },
    ...teams.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FilterMenu
      title="Team"
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
