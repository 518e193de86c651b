import { useState } from "react";

import Button from "~/components/Button";
import DataList from "~/components/DataList";
import EmptyState from "~/components/EmptyState";
import Footer from "~/components/Footer";
import Header from "~/components/Header";
import IconTile from "~/components/IconTile";
import ListRow from "~/components/ListRow";
import Screen from "~/components/Screen";
import QueryBanner from "~/containers/QueryBanner";
import { formatCount, joinDetails } from "~/domain/formatText";
import { DISCIPLINES } from "~/domain/staffLabels";
import { useTeams } from "~/hooks/useTeams";

import TeamSheet from "./TeamSheet";

const NEW_TEAM = { name: "", discipline: null, streakResetGapDays: 2 };

export default function Teams({ navigation }) {
  const query = useTeams();
  const [editedTeam, setEditedTeam] = useState(null);

  function renderTeam(team) {
    const { label, icon, tone } = DISCIPLINES[team.discipline];
    return (
      <ListRow
        hasChevron
        leading={<IconTile icon={icon} tone={tone} />}
        title={team.name}
        subtitle={joinDetails(label, formatCount(team.memberCount, "member"))}
        onPress={() => setEditedTeam(team)}
      />
    );
  }

  return (
    <Screen>
      <Header title="Teams" onBack={navigation.goBack} />
      <QueryBanner query={query} />
      <DataList
        items={query.teams}
        renderRow={renderTeam}
        isLoading={query.isLoading}
        error={query.error}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title="No teams yet"
            message="Add each precinct, station or unit. Every responder belongs to one."
          />
        }
        onRefresh={query.refresh}
      />
      <Footer>
        <Button
          label="Add team"
          icon="plus"
          onPress={() => setEditedTeam(NEW_TEAM)}
        />
      </Footer>
      {editedTeam && (
        <TeamSheet team={editedTeam} onDismiss={() => setEditedTeam(null)} />
      )}
    </Screen>
  );
}
