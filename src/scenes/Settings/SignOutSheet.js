import ConfirmSheet from "~/components/ConfirmSheet";
import OfflineSignOutNotice from "~/containers/account/OfflineSignOutNotice";
import { formatCount } from "~/domain/formatText";
import { useDrafts } from "~/hooks/useDrafts";
import { useRuntime } from "~/hooks/useRuntime";
import { useSyncStatus } from "~/hooks/useSyncStatus";

/** Returns "1 unsynced case and 2 drafts", or "" if both counts are 0. */
function formatUnsentWork(unsyncedCount, draftCount) {
  return [
    unsyncedCount > 0 && formatCount(unsyncedCount, "unsynced case"),
    draftCount > 0 && formatCount(draftCount, "draft"),
  ]
    .filter(Boolean)
    .join(" and ");
}

function getWording(unsentWork) {
  return unsentWork
    ? {
        title: "Delete unsent work?",
        message: `This phone has ${unsentWork}. Signing out deletes everything that was not sent, and it cannot be recovered.`,
        confirmLabel: "Delete and sign out",
      }
    : {
        title: "Sign out?",
        message:
          "Everything is sent. You will need your password and a code to sign in again.",
        confirmLabel: "Sign out",
      };
}

export default function SignOutSheet({ onDismiss }) {
  const { session } = useRuntime();
  const { unsyncedCount } = useSyncStatus();
  const unsentWork = formatUnsentWork(unsyncedCount, useDrafts().length);
  const hasUnsentWork = unsentWork !== "";

  return (
    <ConfirmSheet
      {...getWording(unsentWork)}
      cancelLabel="Stay signed in"
      isDestructive={hasUnsentWork}
      onConfirm={() => session.signOut({ isLossConfirmed: hasUnsentWork })}
      onDismiss={onDismiss}
    >
      <OfflineSignOutNotice />
    </ConfirmSheet>
  );
}
