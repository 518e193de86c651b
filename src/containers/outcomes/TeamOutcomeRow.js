import { useNavigation } from "@react-navigation/native";
import { TouchableRipple } from "react-native-paper";

import { formatNumber, joinDetails } from "~/domain/formatText";
import {
  formatDiversionCounts,
  formatMedianDays,
  formatRate,
} from "~/domain/outcomes";
import { makeStyles } from "~/theme";

import RateBar from "./RateBar";

export default function TeamOutcomeRow({ row: team, filter }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasCases = team.caseCount > 0;

  function openTeam() {
    navigation.push("TeamOutcomes", {
      teamName: team.name,
      filter: { ...filter, teamId: team.teamId },
    });
  }

  return (
    <TouchableRipple role="button" style={styles.row} onPress={openTeam}>
      <RateBar
        variant="bodyStrong"
        label={team.name}
        value={
          hasCases ? `${formatRate(team.diversionRate)} diverted` : "No cases"
        }
        rate={team.diversionRate}
        caption={joinDetails(
          hasCases && formatDiversionCounts(team),
          `${formatNumber(team.resolvedCount)} resolved`,
          team.resolvedCount > 0 &&
            `median ${formatMedianDays(team.medianResolutionDays)}`,
        )}
      />
    </TouchableRipple>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
}));
