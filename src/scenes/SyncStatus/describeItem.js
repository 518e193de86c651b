import { formatCaseTitle, REFERRAL_OUTCOMES } from "~/domain/caseLabels";
import { CASE_STATUSES } from "~/domain/caseStatus";
import { getErrorMessage } from "~/domain/errorMessages";
import { formatCount } from "~/domain/formatText";

const DESCRIBERS = {
  case: ({ payload }) => ({
    icon: "clipboard-text-outline",
    title: "Assessment",
    detail: formatCaseTitle(payload),
  }),
  referral: ({ serviceName }) => ({
    icon: "hand-heart-outline",
    title: "Referral",
    detail: serviceName,
  }),
  addendum: () => ({ icon: "note-plus-outline", title: "Addendum" }),
  status_event: ({ payload }) => ({
    icon: "swap-horizontal",
    title: "Status change",
    detail: CASE_STATUSES[payload.to].label,
  }),
  referral_outcome: ({ payload }) => ({
    icon: "clipboard-check-outline",
    title: "Referral outcome",
    detail: REFERRAL_OUTCOMES[payload.to].label,
  }),
};

/** Returns `{ icon, title, detail }` for an outbox item. */
export function describeItem(item) {
  return DESCRIBERS[item.entity](item);
}

/** Returns why an outbox item has not been sent, or null if no attempt has failed. */
export function describeFailure({ lastError, attempts, isRejected }) {
  if (!lastError) {
    return null;
  }
  const message = getErrorMessage(lastError);
  return isRejected || lastError.code === "dependency_failed"
    ? message
    : `Tried ${formatCount(attempts, "time")}. ${message}`;
}
