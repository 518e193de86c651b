import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderAssessment } from "../../../test/renderAssessment";

const NARRATIVE = "Asked for somewhere to stay.";
const EXPECTED_DRAFTS = [{ values: { narrative: NARRATIVE } }];

async function renderEditedForm(options) {
  const context = await renderAssessment(options);
  fireEvent.changeText(screen.getByLabelText("Narrative"), NARRATIVE);
  const setDeviceState = (state) =>
    act(async () => context.device.controls.setState(state));
  return { ...context, setDeviceState };
}

async function renderWithFailedSave(options) {
  const context = await renderEditedForm(options);
  await context.setDeviceState({
    failingMethods: ["keyValueStore.setItems"],
    appState: "inactive",
  });
  return context;
}

test("leaves no draft for an untouched form", async () => {
  const { pressControl, getStoredDrafts } = await renderAssessment();

  await pressControl("button", "Back");

  expect(getStoredDrafts()).toEqual([]);
});

test("saves the draft on Back", async () => {
  const { pressControl, getStoredDrafts, navigation } =
    await renderEditedForm();

  await pressControl("button", "Back");

  expect(getStoredDrafts()).toMatchObject(EXPECTED_DRAFTS);
  expect(navigation.getCurrentRoute().name).toBe("Previous");
});

test("saves the draft on the system's back navigation", async () => {
  const { navigation, getStoredDrafts } = await renderEditedForm();

  await act(async () => navigation.goBack());

  expect(getStoredDrafts()).toMatchObject(EXPECTED_DRAFTS);
});

test("saves the draft when the app goes to the background", async () => {
  const { setDeviceState, getStoredDrafts } = await renderEditedForm();

  await setDeviceState({ appState: "background" });

  expect(getStoredDrafts()).toMatchObject(EXPECTED_DRAFTS);
  expect(screen.getByText("Police · draft saved just now")).toBeVisible();
});

test("saves on Retry after a failed save", async () => {
  const { setDeviceState, pressControl, getStoredDrafts } =
    await renderWithFailedSave();
  await setDeviceState({ failingMethods: [] });

  await pressControl("button", /Draft not saved/);

  expect(getStoredDrafts()).toMatchObject(EXPECTED_DRAFTS);
  expect(screen.queryByText(/Draft not saved/)).toBeNull();
});

test("leaves changes that cannot be saved only after confirmation", async () => {
  const { navigation, pressControl } = await renderWithFailedSave();

  await act(async () => navigation.goBack());
  expect(navigation.getCurrentRoute().name).toBe("Scene");

  await pressControl("button", "Discard changes");
  expect(navigation.getCurrentRoute().name).toBe("Previous");
});

test("submits after a failed save once storage works again", async () => {
  const { setDeviceState, submitForm, navigation } = await renderWithFailedSave(
    { values: {} },
  );
  await setDeviceState({ failingMethods: [] });

  await submitForm();

  expect(navigation.getCurrentRoute().name).toBe("ReferralPicker");
});

test("discards the draft only after confirmation", async () => {
  const { pressControl, getStoredDrafts } = await renderEditedForm({
    values: {},
  });

  await pressControl("button", "Discard draft");
  expect(getStoredDrafts()).toHaveLength(1);

  await pressControl("button", "Discard draft");
  expect(getStoredDrafts()).toEqual([]);
});
