import { TEMPLATES } from "./templates";

const BLANK_VALUES = {
  lat: null,
  lng: null,
  locationNote: "",
  incidentNumber: "",
  consent: null,
  subjectName: "",
  subjectContact: "",
  subjectAgeRange: "unknown",
  riskSuicide: null,
  riskViolence: null,
  riskMedical: null,
  needs: [],
  disposition: null,
  narrative: "",
};

function omitNullValues(values = {}) {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null),
  );
}

/** Returns the form's initial values. `savedValues` come from a draft or a rejected case. */
export function buildFormValues(discipline, savedValues = {}) {
  const { detailsKey, fields } = TEMPLATES[discipline];
  const blankDetails = Object.fromEntries(
    fields.map(({ name, isMultiple }) => [name, isMultiple ? [] : null]),
  );
  return {
    ...BLANK_VALUES,
    encounterAt: new Date().toISOString(),
    ...omitNullValues(savedValues),
    [detailsKey]: { ...blankDetails, ...savedValues[detailsKey] },
  };
}

/** Converts the form's valid `values` to the assessment fields of a CasePayload. */
export function buildAssessmentFields(discipline, values) {
  const { detailsKey } = TEMPLATES[discipline];
  return {
    ...values,
    incidentNumber: values.incidentNumber || null,
    subjectName: values.subjectName || null,
    subjectContact: values.subjectContact || null,
    consent: values.consent ?? false,
    [detailsKey]: omitNullValues(values[detailsKey]),
  };
}
