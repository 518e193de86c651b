import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { MAX_HEADER_FONT_SCALE } from "~/components/Header";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { useIsNarrowLayout } from "~/hooks/useIsNarrowLayout";
import { makeStyles } from "~/theme";

/** One figure in the header. A null `value` shows as a dash. */
export default function StatTile({ icon, value, label, onPress }) {
  const styles = useStyles();
  const isWide = !useIsNarrowLayout();

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={value === null ? `${label}: none yet` : `${value} ${label}`}
      accessibilityHint="Opens the leaderboard"
      style={[styles.tile, isWide && styles.wideTile]}
      onPress={onPress}
    >
      <View>
        <View style={styles.valueRow}>
          {isWide && <Icon name={icon} size={20} color="onHeader" />}
          <Text
            variant="title"
            color="onHeader"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {value ?? "–"}
          </Text>
        </View>
        <Text
          variant="caption"
          color="onHeaderVariant"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 68,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.headerInset,
  },
  wideTile: { paddingHorizontal: spacing.md },
  valueRow: { flexDirection: "row", alignItems: "center", gap: 6 },
}));
