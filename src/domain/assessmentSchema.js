import { array, number, object, string } from "yup";

import { hasPosition } from "./assessmentSections";
import { isCompletePhoneNumber } from "./phoneNumbers";
import { buildTextSchema, MAX_LENGTHS } from "./textRules";

export const assessmentSchema = object({
  encounterAt: string().required("Choose when the encounter happened."),
  locationNote: buildTextSchema(MAX_LENGTHS.note).test(
    "requiredWithoutPosition",
    "Describe the location.",
    (locationNote, { parent }) => hasPosition(parent) || Boolean(locationNote),
  ),
  incidentNumber: buildTextSchema(MAX_LENGTHS.name),
  subjectName: buildTextSchema(MAX_LENGTHS.name),
  subjectContact: string().test(
    "completePhoneNumber",
    "Enter the whole number, or leave this empty.",
    (phoneNumber) => !phoneNumber || isCompletePhoneNumber(phoneNumber),
  ),
  riskSuicide: number().required("Rate the suicide risk."),
  riskViolence: number().required("Rate the violence risk."),
  riskMedical: number().required("Rate the medical risk."),
  needs: array().min(1, "Choose at least one need."),
  disposition: string().required("Choose how the encounter ended."),
  narrative: buildTextSchema(MAX_LENGTHS.narrative),
});
