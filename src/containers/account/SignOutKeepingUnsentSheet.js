import ConfirmSheet from "~/components/ConfirmSheet";
import { useRuntime } from "~/hooks/useRuntime";

import OfflineSignOutNotice from "./OfflineSignOutNotice";

/** Confirms a sign-out that needs no unlock, because it deletes no draft or outbox item. */
export default function SignOutKeepingUnsentSheet(sheetProps) {
  const { session } = useRuntime();

  return (
    <ConfirmSheet
      title="Sign out?"
      confirmLabel="Sign out"
      isDestructive={false}
      onConfirm={() => session.signOutKeepingUnsent()}
      {...sheetProps}
    >
      <OfflineSignOutNotice />
    </ConfirmSheet>
  );
}
