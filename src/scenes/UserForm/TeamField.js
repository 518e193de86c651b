import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";

import Button from "~/components/Button";
import ListSkeleton from "~/components/ListSkeleton";
import Notice from "~/components/Notice";
import ChoiceField from "~/containers/fields/ChoiceField";
import { getErrorMessage } from "~/domain/errorMessages";
import { DISCIPLINES } from "~/domain/staffLabels";
import { useTeams } from "~/hooks/useTeams";

export default function TeamField() {
  const navigation = useNavigation();
  const { teams, isLoading, error, refresh } = useTeams();
  const isResponder = useWatch({ name: "role" }) === "responder";

  if (isLoading) {
    return <ListSkeleton rowCount={1} />;
  }
  if (error && teams.length === 0) {
    return (
      <Notice
        tone="red"
        title="Could not load teams"
        message={getErrorMessage(error)}
      >
        <Button label="Retry" size="small" onPress={refresh} />
      </Notice>
    );
  }
  return (
    <>
      <ChoiceField
        name="teamId"
        label="Team"
        hint={
          isResponder && "Decides whether they get the police or the fire form"
        }
        isOptional={!isResponder}
        isClearable={!isResponder}
        options={teams.map(({ id, name, discipline }) => ({
          value: id,
          label: name,
          icon: DISCIPLINES[discipline].icon,
        }))}
      />
      {teams.length === 0 && (
        <Button
          label="Add a team"
          icon="plus"
          variant="tonal"
          onPress={() => navigation.navigate("Teams")}
        />
      )}
    </>
  );
}
