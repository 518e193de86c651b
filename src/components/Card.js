import { View } from "react-native";

import { makeStyles } from "~/theme";

import SectionTitle from "./SectionTitle";

/** `title`, `icon`, `accessory` and `action` are passed to the card's SectionTitle. */
export default function Card({
  title,
  icon,
  accessory,
  action,
  hasError = false,
  style,
  children,
  ...viewProps
}) {
  const styles = useStyles();

  return (
    <View
      style={[styles.card, hasError && styles.cardWithError, style]}
      {...viewProps}
    >
      {title && (
        <SectionTitle
          title={title}
          icon={icon}
          accessory={accessory}
          action={action}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  cardWithError: {
    padding: spacing.lg - 1,
    borderWidth: 2,
    borderColor: colors.error,
  },
}));
