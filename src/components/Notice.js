import { View } from "react-native";

import { makeStyles, useTheme } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";
import { useAnnouncement } from "./useAnnouncement";

const DEFAULT_ICONS = {
  blue: "information-outline",
  gray: "information-outline",
  green: "check-circle-outline",
  yellow: "alert-outline",
  red: "alert-circle-outline",
};

/** An announced message inside the content. `children`, such as buttons, render below it. */
export default function Notice({
  tone = "blue",
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  children,
}) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <View
        accessible
        role={tone === "red" ? "alert" : "status"}
        style={styles.row}
      >
        <Icon name={icon} size={20} color={foreground} />
        <View style={styles.texts}>
          <Text variant="label" color={foreground}>
            {title ?? message}
          </Text>
          {title && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  notice: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  row: { flexDirection: "row", gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
}));
