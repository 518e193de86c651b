import { View } from "react-native";

import { makeStyles } from "~/theme";

import RowGroup from "./RowGroup";

export default function ListSkeleton({ rowCount = 5 }) {
  const styles = useStyles();

  return (
    <RowGroup accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.placeholder, styles.icon]} />
          <View style={styles.lines}>
            <View style={[styles.placeholder, styles.title]} />
            <View style={[styles.placeholder, styles.subtitle]} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
  placeholder: {
    borderRadius: radius.control,
    backgroundColor: colors.outlineVariant,
  },
  icon: { width: 40, height: 40 },
  title: { width: "70%", height: 14 },
  subtitle: { width: "45%", height: 10 },
}));
