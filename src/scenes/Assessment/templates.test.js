import { screen, within } from "@testing-library/react-native";

import { renderAssessment } from "../../../test/renderAssessment";

const POLICE_LABELS = [
  "Specialists on scene",
  "Weapon",
  "Arrestable offense",
  "Force used",
  "Commitment",
];
const FIRE_LABELS = [
  "Incident type",
  "Responsiveness",
  "Response to naloxone",
  "Transport destination",
];

const listTemplateLabels = () =>
  [...POLICE_LABELS, ...FIRE_LABELS].filter((label) =>
    screen.queryByLabelText(label),
  );

test.each([
  ["police", POLICE_LABELS, /instead of arrest/],
  ["fire", FIRE_LABELS, /instead of the emergency room/],
])("shows only the %s template", async (role, expectedLabels, explanation) => {
  await renderAssessment({ role });

  expect(listTemplateLabels()).toEqual(expectedLabels);
  expect(screen.getByText(explanation)).toBeVisible();
});

test("keeps a draft's template after the responder changes discipline", async () => {
  await renderAssessment({ role: "fire", values: {} });

  expect(listTemplateLabels()).toEqual(POLICE_LABELS);
});

test("preselects nothing but the unknown age range", async () => {
  await renderAssessment();

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(
    "Unknown",
  );
});

test("clears an optional choice that is pressed again", async () => {
  const { pressControl } = await renderAssessment({
    values: { policeDetails: { weaponType: "knife" } },
  });

  await pressControl("radio", "Knife");

  const weaponChoices = within(screen.getByLabelText("Weapon"));
  expect(weaponChoices.queryByRole("radio", { checked: true })).toBeNull();
});

test("offers no call to 988 below high suicide risk", async () => {
  await renderAssessment({ values: { riskSuicide: 2, riskViolence: 3 } });

  expect(screen.queryByRole("button", { name: "Call 988" })).toBeNull();
});

test("calls 988 at high suicide risk", async () => {
  const { device, pressControl } = await renderAssessment();

  await pressControl("radio", "Suicide risk 3, High");
  await pressControl("button", "Call 988");

  expect(device.controls.getState().openedUrls).toEqual(["tel:988"]);
});

test("says so when the device cannot call 988", async () => {
  const { pressControl } = await renderAssessment({
    values: { riskSuicide: 3 },
    deviceState: { canOpenUrls: false },
  });

  await pressControl("button", "Call 988");

  expect(screen.getByText(/The number is 988/)).toBeOnTheScreen();
});
