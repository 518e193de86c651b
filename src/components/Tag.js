import { View } from "react-native";

import { makeStyles, useTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

export default function Tag({ label, icon, tone = "gray", ...viewProps }) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: background }]} {...viewProps}>
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
}));
