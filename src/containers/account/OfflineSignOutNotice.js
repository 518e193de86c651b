import Notice from "~/components/Notice";
import { useIsOnline } from "~/hooks/useIsOnline";

export default function OfflineSignOutNotice() {
  return useIsOnline() ? null : (
    <Notice
      tone="yellow"
      icon="cloud-off-outline"
      message="You are offline. You cannot sign in again until you have a connection."
    />
  );
}
