import { Children } from "react";
import { useWindowDimensions, View } from "react-native";

import { makeStyles } from "~/theme";

const MIN_CELL_WIDTH = 136;

/** Lays out cards in two equal columns, or in one at large font scales. */
export default function CardGrid({ children }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={[styles.cell, { flexBasis: MIN_CELL_WIDTH * fontScale }]}>
          {card}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
