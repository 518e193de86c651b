import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { makeStyles, MIN_TOUCH_TARGET_SIZE, useTheme } from "~/theme";

import { MAX_HEADER_FONT_SCALE } from "./Header";
import Icon from "./Icon";
import Text from "./Text";
import { useAnnouncement } from "./useAnnouncement";

/**
 * A pressable status line that spans the screen below the Header. A `message` that changes with the
 * clock needs a constant `announcement`, or the screen reader repeats it every minute.
 */
export default function Banner({
  icon,
  tone = "yellow",
  message,
  announcement = message,
  actionLabel,
  onPress,
}) {
  const styles = useStyles();
  const { background, foreground } = useTheme().tones[tone];
  useAnnouncement(announcement);

  return (
    <View style={{ backgroundColor: background }}>
      <TouchableRipple role="button" onPress={() => onPress()}>
        <View style={styles.content}>
          <Icon name={icon} size={22} color={foreground} />
          <Text
            variant="label"
            color={foreground}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.message}
          >
            {message}
          </Text>
          {Boolean(actionLabel) && (
            <Text
              variant="label"
              color={foreground}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {actionLabel}
            </Text>
          )}
          <Icon name="chevron-right" size={22} color={foreground} />
        </View>
      </TouchableRipple>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  message: { flex: 1 },
}));
