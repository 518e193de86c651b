import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "~/components/Button";
import FormScrollView from "~/components/FormScrollView";
import Icon from "~/components/Icon";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import { useAccountLink } from "~/containers/account/AccountLinkProvider";
import { useCompactLayout } from "~/hooks/useCompactLayout";
import { useSession } from "~/hooks/useSession";
import { makeStyles } from "~/theme";

import BrandHeader from "./BrandHeader";
import SignInForm from "./SignInForm";

const LINK_ROUTE_NAMES = {
  invitation: "AcceptInvitation",
  "reset-password": "ResetPassword",
};

export default function SignIn({ navigation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact, handleLayout } = useCompactLayout();
  const hasEndReason = useSession((state) => state.endReason !== null);
  const { link } = useAccountLink();

  useEffect(() => {
    if (link) {
      navigation.push(LINK_ROUTE_NAMES[link.type]);
    }
  }, [link, navigation]);

  return (
    <Screen onLayout={handleLayout}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <FormScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom },
        ]}
      >
        <BrandHeader isCompact={isCompact || hasEndReason} />
        <View style={styles.form}>
          <Text role="heading" variant="headline">
            Sign in
          </Text>
          <SignInForm />
          <Button
            label="I have an invitation"
            icon="email-open-outline"
            variant="tonal"
            onPress={() => navigation.navigate("AcceptInvitation")}
          />
        </View>
        <View style={styles.footnote}>
          <Icon name="shield-lock-outline" size={18} color="onSurfaceVariant" />
          <Text
            variant="caption"
            color="onSurfaceVariant"
            style={styles.footnoteText}
          >
            Authorized use only. Access is logged.
          </Text>
        </View>
      </FormScrollView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  statusBar: { backgroundColor: colors.header },
  content: { flexGrow: 1 },
  form: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
  },
  footnote: {
    flexDirection: "row",
    justifyContent: "center",
    gap: 6,
    padding: spacing.lg,
  },
  footnoteText: { flexShrink: 1 },
}));
