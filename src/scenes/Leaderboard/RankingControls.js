import { View } from "react-native";

import Button from "~/components/Button";
import FilterChip from "~/components/FilterChip";
import { formatNumber } from "~/domain/formatText";
import { makeStyles } from "~/theme";

/** `view` is `{ isTeams, isExpanded }`. `rowCount` is the length of the whole ranking. */
export default function RankingControls({
  view,
  rowCount,
  canExpand,
  onChange,
}) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <FilterChip
        label="Individuals"
        isSelected={!view.isTeams}
        onPress={() => onChange({ isTeams: false, isExpanded: false })}
      />
      <FilterChip
        label="Teams"
        isSelected={view.isTeams}
        onPress={() => onChange({ isTeams: true, isExpanded: false })}
      />
      {canExpand && (
        <Button
          label={
            view.isExpanded ? "See less" : `See all ${formatNumber(rowCount)}`
          }
          variant="text"
          size="small"
          style={styles.toggle}
          onPress={() => onChange({ ...view, isExpanded: !view.isExpanded })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  toggle: { marginLeft: "auto", marginRight: -spacing.md },
}));
