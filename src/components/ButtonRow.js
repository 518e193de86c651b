import { Children } from "react";
import { View } from "react-native";

import { makeStyles } from "~/theme";

/** Lays out buttons side by side at full width, and stacks them when their labels do not fit. */
export default function ButtonRow({ children }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: "100%" },
}));
