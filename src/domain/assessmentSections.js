import { RISK_TYPES } from "./caseLabels";

const RISK_FIELD_NAMES = Object.keys(RISK_TYPES);

export function hasPosition({ lat, lng }) {
  return Number.isFinite(lat) && Number.isFinite(lng);
}

/** The form's sections in order. `fieldNames` leaves out the fields that a template adds. */
export const ASSESSMENT_SECTIONS = [
  {
    name: "encounter",
    title: "Encounter",
    icon: "map-marker-outline",
    fieldNames: ["encounterAt", "locationNote", "incidentNumber"],
    isComplete: (values) =>
      hasPosition(values) || Boolean(values.locationNote?.trim()),
  },
  {
    name: "subject",
    title: "Subject",
    icon: "account-outline",
    isOptional: true,
    fieldNames: ["consent", "subjectName", "subjectContact", "subjectAgeRange"],
    isComplete: ({ consent }) => typeof consent === "boolean",
  },
  {
    name: "risk",
    title: "Risk",
    icon: "alert-outline",
    fieldNames: RISK_FIELD_NAMES,
    isComplete: (values) =>
      RISK_FIELD_NAMES.every((name) => Number.isInteger(values[name])),
  },
  {
    name: "needs",
    title: "Needs",
    icon: "format-list-checks",
    fieldNames: ["needs"],
    isComplete: ({ needs }) => needs.length > 0,
  },
  {
    name: "disposition",
    title: "Disposition",
    icon: "directions-fork",
    fieldNames: ["disposition"],
    isComplete: ({ disposition }) => Boolean(disposition),
  },
  {
    name: "narrative",
    title: "Narrative",
    icon: "text",
    isOptional: true,
    fieldNames: ["narrative"],
    isComplete: ({ narrative }) => Boolean(narrative?.trim()),
  },
];

/** Returns "3 of 6 sections" for the form's `values`. */
export function formatSectionProgress(values) {
  const completeSections = ASSESSMENT_SECTIONS.filter((section) =>
    section.isComplete(values),
  );
  return `${completeSections.length} of ${ASSESSMENT_SECTIONS.length} sections`;
}
