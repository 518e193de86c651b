import { View } from "react-native";

import { makeStyles, useTheme } from "~/theme";

import Icon from "./Icon";

/** A large icon in a dashed ring: the illustration of a full-screen state. */
export default function IconHalo({ icon, tone = "blue" }) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];

  return (
    <View style={styles.ring}>
      <View style={[styles.disc, { backgroundColor: background }]}>
        <Icon name={icon} size={48} color={foreground} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  ring: {
    alignSelf: "center",
    padding: spacing.lg,
    borderWidth: 2,
    borderRadius: 66,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: 96,
    height: 96,
    borderRadius: 48,
  },
}));
