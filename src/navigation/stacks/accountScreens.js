import SyncStatus from "~/scenes/SyncStatus";

/** The screens that every signed-in role has. */
export const ACCOUNT_SCREENS = { SyncStatus };
