import { buildDraft } from "../../test/factories";

import { assessmentSchema } from "./assessmentSchema";
import { buildFormValues } from "./assessmentValues";

const NO_POSITION = { lat: null, lng: null };

function listInvalidFields(savedValues) {
  return assessmentSchema
    .validate(buildFormValues("police", savedValues), { abortEarly: false })
    .then(
      () => [],
      ({ inner }) => inner.map(({ path }) => path),
    );
}

test("requires a location, three risk scores, a need and a disposition", async () => {
  expect(await listInvalidFields({})).toEqual([
    "locationNote",
    "riskSuicide",
    "riskViolence",
    "riskMedical",
    "needs",
    "disposition",
  ]);
});

test.each([
  ["a note without a position", NO_POSITION],
  ["a position of 0, 0 without a note", { lat: 0, lng: 0, locationNote: "" }],
  ["a narrative of 4,000 emoji", { narrative: "🙂".repeat(4000) }],
  ["an international phone number", { subjectContact: "+442079460018" }],
])("accepts %s", async (description, values) => {
  expect(await listInvalidFields(buildDraft({ values }).values)).toEqual([]);
});

test.each([
  ["locationNote", "is blank", { ...NO_POSITION, locationNote: "  " }],
  ["locationNote", "is too long", { locationNote: "a".repeat(501) }],
  ["incidentNumber", "is too long", { incidentNumber: "a".repeat(201) }],
  ["subjectName", "is too long", { subjectName: "a".repeat(201) }],
  ["subjectContact", "is incomplete", { subjectContact: "+15550142" }],
  ["narrative", "is too long", { narrative: "a".repeat(4001) }],
])("rejects a %s that %s", async (fieldName, description, values) => {
  expect(await listInvalidFields(buildDraft({ values }).values)).toEqual([
    fieldName,
  ]);
});
