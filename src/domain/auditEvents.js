import { formatCaseNumber } from "./caseLabels";
import { formatCount } from "./formatText";

export const AUDIT_ACTIONS = {
  view: { icon: "eye-outline", tone: "blue" },
  create: { icon: "plus", tone: "green" },
  update: { icon: "pencil-outline", tone: "violet" },
  export: { icon: "export-variant", tone: "orange" },
  login: { icon: "login", tone: "gray" },
  failed_login: { icon: "shield-alert-outline", tone: "red" },
};

const EVENT_FORMATTERS = {
  signed_in: () => "Signed in",
  sign_in_failed: () => "Failed sign-in attempt",
  signed_out: () => "Signed out",
  invitation_accepted: () => "Accepted their invitation",
  password_changed: () => "Changed their password",
  password_reset: () => "Reset their password",
  case_created: ({ caseNumber }) => `Created case ${caseNumber}`,
  case_viewed: ({ caseNumber }) => `Viewed case ${caseNumber}`,
  status_changed: ({ caseNumber }) => `Changed status of ${caseNumber}`,
  addendum_added: ({ caseNumber }) => `Added an addendum to ${caseNumber}`,
  referral_added: ({ caseNumber }) => `Added a referral to ${caseNumber}`,
  referral_outcome_recorded: ({ caseNumber }) =>
    `Set an outcome on ${caseNumber}`,
  queue_listed: ({ listSize }) => `Listed ${listSize} in the queue`,
  cases_searched: ({ listSize }) => `Searched and found ${listSize}`,
  cases_downloaded: ({ listSize }) => `Synced ${listSize} to their phone`,
  agency_created: () => "Created the agency",
  user_invited: ({ targetName }) => `Invited ${targetName}`,
  invitation_resent: ({ targetName }) =>
    `Resent the invitation to ${targetName}`,
  user_updated: ({ targetName }) => `Edited ${targetName}`,
  user_role_changed: ({ targetName }) => `Changed the role of ${targetName}`,
  user_deactivated: ({ targetName }) => `Deactivated ${targetName}`,
  user_reactivated: ({ targetName }) => `Reactivated ${targetName}`,
  lockout_released: ({ targetName }) => `Released the lockout of ${targetName}`,
  credentials_reset: ({ targetName }) => `Reset sign-in for ${targetName}`,
  users_imported: () => "Imported users",
  team_created: ({ targetName }) => `Added team ${targetName}`,
  team_updated: ({ targetName }) => `Edited team ${targetName}`,
  service_created: ({ targetName }) => `Added service ${targetName}`,
  service_updated: ({ targetName }) => `Edited service ${targetName}`,
  service_deleted: ({ targetName }) => `Deleted service ${targetName}`,
  services_imported: () => "Imported services",
  audit_log_read: () => "Read the audit log",
  audit_log_exported: () => "Exported the audit log",
  outcomes_exported: () => "Exported outcomes",
};

/** @param {import("~/network/apiTypes").components["schemas"]["AuditEntry"]} entry */
export function describeAuditEntry({ eventType, caseId, caseIds, targetName }) {
  // A server can be upgraded before the app, and log an event type that this version lacks.
  const formatEvent = EVENT_FORMATTERS[eventType] ?? (() => "Other activity");
  return formatEvent({
    caseNumber: caseId && formatCaseNumber(caseId),
    listSize: formatCount(caseIds.length, "case"),
    targetName,
  });
}

export function getActorName({ userName }) {
  return userName ?? "Server operator";
}
