import BottomSheet from "~/components/BottomSheet";
import Button from "~/components/Button";
import Text from "~/components/Text";
import { useAccountLink } from "~/containers/account/AccountLinkProvider";
import OfflineSignOutNotice from "~/containers/account/OfflineSignOutNotice";
import { useRuntime } from "~/hooks/useRuntime";
import { useSession } from "~/hooks/useSession";

const TITLES = {
  invitation: "Sign out to accept this invitation?",
  "reset-password": "Sign out to reset a password?",
};

/** Asks what to do with a link that opens during a session. After a sign-out, SignIn follows the link. */
export default function AccountLinkSheet() {
  const { session } = useRuntime();
  const user = useSession((state) => state.user);
  const { link, clearLink } = useAccountLink();
  if (!link || !user) {
    return null;
  }

  return (
    <BottomSheet
      title={TITLES[link.type]}
      footer={
        <>
          <Button
            label="Sign out and continue"
            onPress={() => session.signOutKeepingUnsent()}
          />
          <Button label="Stay signed in" variant="tonal" onPress={clearLink} />
        </>
      }
      onDismiss={clearLink}
    >
      <Text color="onSurfaceVariant">
        {user.displayName} is signed in on this phone. Their drafts and unsent
        cases stay here until they sign in again.
      </Text>
      <OfflineSignOutNotice />
    </BottomSheet>
  );
}
