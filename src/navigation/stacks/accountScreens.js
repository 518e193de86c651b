import ChangePassword from "~/scenes/ChangePassword";
import RenewSession from "~/scenes/RenewSession";
import SyncStatus from "~/scenes/SyncStatus";
import VerifyCode from "~/scenes/VerifyCode";

/** The screens that every signed-in role has. */
export const ACCOUNT_SCREENS = {
  SyncStatus,
  ChangePassword,
  RenewSession,
  VerifyCode,
};
