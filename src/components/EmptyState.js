import { useWindowDimensions, View } from "react-native";

import { makeStyles } from "~/theme";

import IconHalo from "./IconHalo";
import IconTile from "./IconTile";
import Text from "./Text";

const MIN_WINDOW_HEIGHT_FOR_HALO = 640;

/** Explains why there is no content. `children` are the buttons for the next action. */
export default function EmptyState({ icon, tone, title, message, children }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();

  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        {height >= MIN_WINDOW_HEIGHT_FOR_HALO ? (
          <IconHalo icon={icon} tone={tone} />
        ) : (
          <IconTile isRound icon={icon} tone={tone} />
        )}
      </View>
      <Text role="heading" variant="headline" style={styles.text}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  illustration: { alignItems: "center", marginBottom: spacing.sm },
  text: { textAlign: "center" },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}));
