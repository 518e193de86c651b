import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";

import { useSnackbar } from "~/components/SnackbarHost";
import ChoiceField from "~/containers/fields/ChoiceField";
import TextField from "~/containers/fields/TextField";
import FormSheet from "~/containers/FormSheet";
import { buildOptions } from "~/domain/options";
import { DISCIPLINES } from "~/domain/staffLabels";
import { teamSchema } from "~/domain/staffRules";
import { MAX_LENGTHS } from "~/domain/textRules";
import { useStaffRefresh } from "~/hooks/useStaffRefresh";
import { useUserData } from "~/hooks/useUserData";

const DISCIPLINE_OPTIONS = buildOptions(DISCIPLINES);
const COMMON_GAP_DAY_COUNTS = [2, 3, 4, 5];
const FIELD_MESSAGES = { name: { duplicate: "Another team has this name." } };

/** Saves `team`. A team without an `id` is created. */
export default function TeamSheet({ team, onDismiss }) {
  const { id, name, discipline, streakResetGapDays } = team;
  const { api } = useUserData();
  const refreshStaff = useStaffRefresh();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: yupResolver(teamSchema),
    defaultValues: { name, discipline, streakResetGapDays },
  });
  const gapOptions = [
    ...new Set([...COMMON_GAP_DAY_COUNTS, streakResetGapDays]),
  ].map((dayCount) => ({ value: dayCount, label: String(dayCount) }));

  async function saveTeam(body) {
    await (id
      ? api.PATCH("/teams/{id}", { params: { path: { id } }, body })
      : api.POST("/teams", { body }));
    await refreshStaff();
    showSnackbar(id ? "Team saved" : "Team added");
  }

  return (
    <FormSheet
      form={form}
      title={id ? "Edit team" : "Add team"}
      submitLabel="Save team"
      fieldMessages={FIELD_MESSAGES}
      onSubmit={saveTeam}
      onDismiss={onDismiss}
    >
      <TextField
        name="name"
        label="Team name"
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ChoiceField
        name="discipline"
        label="Type"
        options={DISCIPLINE_OPTIONS}
      />
      <ChoiceField
        name="streakResetGapDays"
        label="Days off that end a streak"
        hint="Choose 3 for a 24/48 schedule, and 5 for 48/96"
        options={gapOptions}
        minTileWidth={48}
      />
    </FormSheet>
  );
}
