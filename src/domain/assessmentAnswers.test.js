import { buildCase } from "../../test/factories";

import { buildAnswerSections } from "./assessmentAnswers";

function getValuesByLabel(caseFields) {
  return Object.fromEntries(
    buildAnswerSections(buildCase(caseFields))
      .flatMap(({ answers }) => answers)
      .map(({ label, value }) => [label, value]),
  );
}

test("labels the answers of the police template", () => {
  const values = getValuesByLabel({
    policeDetails: {
      specialistsOnScene: ["cit_officer", "co_responder"],
      weaponType: "knife",
      forceLevel: "reportable_force",
    },
  });

  expect(values).toMatchObject({
    "Specialists on scene": "CIT officer, Co-responder",
    Weapon: "Knife",
    "Force used": "Reportable force",
    Result: "Diverted instead of arrest",
  });
});

test("labels the answers of the fire template", () => {
  const values = getValuesByLabel({
    discipline: "fire",
    fireDetails: { incidentType: "overdose", naloxoneResponse: "improved" },
  });

  expect(values).toMatchObject({
    "Incident type": "Overdose",
    "Response to naloxone": "Improved",
    Result: "Diverted instead of the emergency room",
  });
});

test.each(["GPS", "Incident number", "Contact", "Weapon"])(
  "omits the unanswered field %s",
  (label) => {
    expect(getValuesByLabel({ lat: null, lng: null })).not.toHaveProperty(
      label,
    );
  },
);

test("keeps coordinates of zero", () => {
  expect(getValuesByLabel({ lat: 0, lng: 0 }).GPS).toBe("0.00000, 0.00000");
});
