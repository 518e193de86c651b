import { ScrollView } from "react-native";

import { makeStyles } from "~/theme";

/** One line of FilterChips inside padded content. It scrolls to the screen's edges when it overflows. */
export default function FilterBar({ children }) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    marginVertical: -spacing.xs,
    marginHorizontal: -spacing.lg,
  },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
