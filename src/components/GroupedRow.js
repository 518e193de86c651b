import { View } from "react-native";

import { makeStyles } from "~/theme";

/** Draws one row's part of a card, so that separately rendered rows form one rounded group. */
export default function GroupedRow({ isFirst, isLast, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  row: {
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
