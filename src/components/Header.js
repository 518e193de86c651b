import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles, MIN_TOUCH_TARGET_SIZE, useTheme } from "~/theme";

import IconButton from "./IconButton";
import Text from "./Text";

// The header does not scroll, so unbounded scaling would leave no height for the content.
export const MAX_HEADER_FONT_SCALE = 1.4;

/** With `onBack`, the header of a pushed screen; without it, the larger header of a tab. `children` render below the title. */
export default function Header({
  title,
  subtitle,
  maxLineCount = 2,
  onBack,
  actions,
  children,
}) {
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <View style={[styles.titleRow, onBack && styles.titleRowWithBack]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label="Back"
            variant="header"
            onPress={() => onBack()}
          />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={onBack ? "title" : "headline"}
            color="onHeader"
            numberOfLines={maxLineCount}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="onHeaderVariant"
              numberOfLines={maxLineCount}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.header,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginRight: -spacing.xs,
  },
  titleRowWithBack: { marginLeft: -spacing.md },
  titles: { flex: 1 },
}));
