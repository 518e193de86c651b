export const NEEDS = {
  mental_health: { label: "Mental health", icon: "head-heart-outline" },
  substance_use: { label: "Substance use", icon: "pill" },
  housing: { label: "Housing", icon: "home-outline" },
  medical: { label: "Medical", icon: "medical-bag" },
  food: { label: "Food", icon: "food-apple-outline" },
  other: { label: "Other", icon: "dots-horizontal" },
};

export const DISPOSITIONS = {
  diverted: { label: "Diverted", icon: "call-split" },
  arrested: { label: "Arrested", icon: "handcuffs" },
  transported: { label: "Transported", icon: "ambulance" },
  declined: { label: "Declined", icon: "hand-back-left-outline" },
};

export const AGE_RANGES = {
  under_12: { label: "Under 12" },
  "12_17": { label: "12–17" },
  "18_24": { label: "18–24" },
  "25_34": { label: "25–34" },
  "35_44": { label: "35–44" },
  "45_54": { label: "45–54" },
  "55_64": { label: "55–64" },
  "65_plus": { label: "65+" },
  unknown: { label: "Unknown" },
};

export const RISK_TYPES = {
  riskSuicide: { label: "Suicide" },
  riskViolence: { label: "Violence" },
  riskMedical: { label: "Medical" },
};

/** Indexed by risk score. */
export const RISK_LEVEL_LABELS = ["None", "Low", "Moderate", "High"];

export const HIGH_RISK_SCORE = 3;

export const REFERRAL_OUTCOMES = {
  pending: {
    label: "Pending",
    icon: "clock-outline",
    tone: "yellow",
    description: "The service has not answered yet",
  },
  accepted: {
    label: "Accepted",
    icon: "check",
    tone: "green",
    description: "The service will see the person",
  },
  declined: {
    label: "Declined",
    icon: "close",
    tone: "gray",
    description: "The service or the person said no",
  },
  no_show: {
    label: "No-show",
    icon: "account-question-outline",
    tone: "orange",
    description: "The person did not arrive",
  },
  completed: {
    label: "Completed",
    icon: "check-all",
    tone: "green",
    description: "The person received the service",
  },
};

export function formatNeeds(needs) {
  return needs.map((need) => NEEDS[need].label).join(", ");
}

/** Returns "44.05207, -123.08675", which is precise to about a meter. */
export function formatPosition({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Returns the first 8 hex digits of `caseId`, as in `7F3A-91C2`. The result is not unique. */
export function formatCaseNumber(caseId) {
  return `${caseId.slice(0, 4)}-${caseId.slice(4, 8)}`.toUpperCase();
}

/** Returns the title of a case or draft. It never includes the subject's name. */
export function formatCaseTitle({ locationNote, needs }) {
  return locationNote?.trim() || formatNeeds(needs);
}
