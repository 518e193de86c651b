import { useWindowDimensions, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { makeStyles } from "~/theme";

import Icon from "./Icon";
import Text from "./Text";

/**
 * One row of a DataList or RowGroup. `children` render below the subtitle. `trailing` wraps below
 * the text when it would leave less than `minTextWidth`.
 * `action` is a control with its own touch target, at the row's end.
 */
export default function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  minTextWidth = 104,
  hasChevron = false,
  action,
  isHighlighted = false,
  children,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  const content = (
    <View style={[styles.content, action && styles.contentBeforeAction]}>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: minTextWidth * fontScale }]}>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
          {children && <View style={styles.details}>{children}</View>}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </View>
  );

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          style={styles.main}
          onPress={onPress}
          {...touchableProps}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View accessible style={styles.main} {...touchableProps}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  highlighted: { backgroundColor: colors.primaryContainer },
  main: { flex: 1 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  contentBeforeAction: { paddingRight: spacing.sm },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  details: { gap: spacing.xs, marginTop: spacing.xs },
  action: { paddingRight: spacing.lg },
}));
