import { View } from "react-native";

import Logo from "~/components/Logo";
import Text from "~/components/Text";
import { useAnnouncement } from "~/components/useAnnouncement";
import { makeStyles } from "~/theme";

const TITLE = "Offramp is locked";

export default function UnlockTitle({ subtitle, isCompact }) {
  const styles = useStyles();
  useAnnouncement(TITLE);

  return (
    <View style={styles.container}>
      {!isCompact && (
        <View style={styles.appIcon}>
          <Logo size={42} />
        </View>
      )}
      <Text role="heading" variant="headline" style={styles.text}>
        {TITLE}
      </Text>
      <Text color="onSurfaceVariant" numberOfLines={3} style={styles.text}>
        {subtitle}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  container: { gap: spacing.sm, paddingVertical: spacing.md },
  appIcon: {
    alignSelf: "center",
    marginTop: spacing.xxl,
    marginBottom: spacing.xs,
    padding: 9,
    borderRadius: radius.card,
    backgroundColor: colors.logoBackground,
  },
  text: { textAlign: "center" },
}));
