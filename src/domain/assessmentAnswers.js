import {
  AGE_RANGES,
  DISPOSITIONS,
  formatNeeds,
  formatPosition,
  RISK_LEVEL_LABELS,
  RISK_TYPES,
} from "./caseLabels";
import { joinDetails } from "./formatText";
import { formatDateTime } from "./formatTime";
import { formatPhoneNumber } from "./phoneNumbers";
import { DISCIPLINES } from "./staffLabels";
import { TEMPLATES } from "./templates";

/** Returns "2 · Moderate". */
export function formatRiskScore(score) {
  return `${score} · ${RISK_LEVEL_LABELS[score]}`;
}

function formatDisposition({ disposition, discipline }) {
  const { label } = DISPOSITIONS[disposition];
  return disposition === "diverted"
    ? `${label} ${TEMPLATES[discipline].diversionDescription}`
    : label;
}

function listTemplateAnswers(caseRecord, section) {
  const { detailsKey, fields } = TEMPLATES[caseRecord.discipline];
  return fields
    .filter((field) => field.section === section)
    .map(({ name, label, choices }) => ({
      label,
      value: [caseRecord[detailsKey]?.[name] ?? []]
        .flat()
        .map((choice) => choices[choice].label)
        .join(", "),
    }));
}

function listEncounterAnswers(caseRecord) {
  const { lat, createdByName, teamName, discipline } = caseRecord;
  return [
    { label: "Time", value: formatDateTime(caseRecord.encounterAt) },
    { label: "Incident number", value: caseRecord.incidentNumber },
    { label: "Location", value: caseRecord.locationNote },
    {
      label: "GPS",
      value: lat === null ? "" : formatPosition(caseRecord),
    },
    {
      label: "Recorded by",
      value: joinDetails(
        createdByName,
        teamName,
        DISCIPLINES[discipline].label,
      ),
    },
    ...listTemplateAnswers(caseRecord, "encounter"),
  ];
}

function listSubjectAnswers(caseRecord) {
  const { subjectName, subjectAgeRange, subjectContact, consent } = caseRecord;
  return [
    { label: "Name", value: subjectName || "Not recorded" },
    { label: "Age range", value: AGE_RANGES[subjectAgeRange].label },
    { label: "Consent", value: consent ? "Given" : "Not given" },
    {
      label: "Contact",
      value: formatPhoneNumber(subjectContact ?? ""),
      isPhoneNumber: true,
    },
  ];
}

/**
 * Returns a submitted assessment as sections of `{ title, answers }`, each answer a `{ label, value }`
 * in the user's wording. It omits the narrative and unanswered optional fields.
 */
export function buildAnswerSections(caseRecord) {
  const answersByTitle = {
    Encounter: listEncounterAnswers(caseRecord),
    Subject: listSubjectAnswers(caseRecord),
    "Risk and needs": [
      ...Object.entries(RISK_TYPES).map(([fieldName, { label }]) => ({
        label: `${label} risk`,
        value: formatRiskScore(caseRecord[fieldName]),
      })),
      ...listTemplateAnswers(caseRecord, "risk"),
      { label: "Needs", value: formatNeeds(caseRecord.needs) },
    ],
    Disposition: [
      { label: "Result", value: formatDisposition(caseRecord) },
      ...listTemplateAnswers(caseRecord, "disposition"),
    ],
  };
  return Object.entries(answersByTitle).map(([title, answers]) => ({
    title,
    answers: answers.filter(({ value }) => Boolean(value)),
  }));
}
