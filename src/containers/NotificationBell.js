import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { useNotifications } from "~/hooks/useNotifications";
import { useUser } from "~/hooks/useUser";
import { makeStyles } from "~/theme";

const MAX_BADGE_COUNT = 99;

/** A Header action that opens Notifications. It renders only for responders, as no other role has an inbox. */
export default function NotificationBell() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { role } = useUser();
  const { unreadCount } = useNotifications();

  if (role !== "responder") {
    return null;
  }
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? `Notifications, ${unreadCount} unread`
            : "Notifications"
        }
        variant="header"
        onPress={() => navigation.navigate("Notifications")}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tab" color="onBadge" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  badge: {
    position: "absolute",
    top: spacing.xs,
    right: 2,
    alignItems: "center",
    justifyContent: "center",
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
    backgroundColor: colors.badge,
    pointerEvents: "none",
  },
}));
