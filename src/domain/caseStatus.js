export const CASE_STATUSES = {
  draft: {
    label: "Draft",
    icon: "pencil-outline",
    description: "Not submitted yet",
  },
  queued: {
    label: "Queued",
    icon: "cloud-upload-outline",
    description: "Saved on this phone, waiting to send",
  },
  submitted: {
    label: "Submitted",
    icon: "check",
    description: "Waiting for a coordinator",
  },
  under_review: {
    label: "Under review",
    icon: "eye-outline",
    description: "A coordinator is reviewing the case",
  },
  referred: {
    label: "Referred",
    icon: "share",
    description: "The person has been offered help",
  },
  in_progress: {
    label: "In progress",
    icon: "progress-clock",
    description: "A service is working with the person",
  },
  resolved: {
    label: "Resolved",
    icon: "check-circle-outline",
    description: "No more follow-up is needed",
  },
  closed_no_contact: {
    label: "Closed, no contact",
    icon: "account-off-outline",
    description: "The person could not be reached",
  },
};

const NEXT_STATUSES = {
  submitted: ["under_review"],
  under_review: ["referred", "closed_no_contact"],
  referred: ["in_progress", "closed_no_contact"],
  in_progress: ["resolved", "closed_no_contact"],
};

/** Returns the statuses that a coordinator can move a case to from `status`. */
export function getNextStatuses(status) {
  return NEXT_STATUSES[status] ?? [];
}

export function isFinalStatus(status) {
  return status === "resolved" || status === "closed_no_contact";
}
