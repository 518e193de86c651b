import { buildAssessmentFields, buildFormValues } from "./assessmentValues";

test("stores unanswered consent as false and empty optional text as null", () => {
  const fields = buildAssessmentFields("police", buildFormValues("police"));

  expect(fields).toMatchObject({
    consent: false,
    incidentNumber: null,
    subjectName: null,
    subjectContact: null,
  });
});

test("sends only the answered details of the case's discipline", () => {
  const fireDetails = { incidentType: "overdose" };
  const values = buildFormValues("fire", { fireDetails });

  const fields = buildAssessmentFields("fire", values);

  expect(fields.fireDetails).toStrictEqual(fireDetails);
  expect(fields).not.toHaveProperty("policeDetails");
});

test("restores the form's values from a submitted payload", () => {
  const values = buildFormValues("police", { consent: true, riskSuicide: 0 });

  const fields = buildAssessmentFields("police", values);

  expect(buildFormValues("police", fields)).toEqual(values);
});
