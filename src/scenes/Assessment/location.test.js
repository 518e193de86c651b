import { act, screen } from "@testing-library/react-native";

import { renderAssessment } from "../../../test/renderAssessment";

const CURRENT_POSITION = "44.05207, -123.08675";
const NOTE_ERROR = "Describe the location.";

const renderWithStatus = (locationStatus) =>
  renderAssessment({ deviceState: { locationStatus } });

const setDeviceState = (device, state) =>
  act(async () => device.controls.setState(state));

test("records the GPS position when the form opens", async () => {
  await renderAssessment();

  expect(screen.getByText(CURRENT_POSITION)).toBeVisible();
});

test.each([
  ["pending", "Locating…"],
  ["denied", "Not allowed"],
  ["disabled", "Location is off"],
  ["timeout", "No GPS signal"],
])("requires a location note while GPS is %s", async (status, summary) => {
  const { submitForm } = await renderWithStatus(status);

  await submitForm();

  expect(screen.getByText(summary)).toBeVisible();
  expect(screen.getByText(NOTE_ERROR)).toBeVisible();
});

test("clears the location error when a late position arrives", async () => {
  const { submitForm, device } = await renderWithStatus("pending");
  await submitForm();

  await setDeviceState(device, { locationStatus: "located" });

  expect(screen.queryByText(NOTE_ERROR)).toBeNull();
});

test("locates again on request", async () => {
  const { pressControl, device } = await renderWithStatus("timeout");
  await setDeviceState(device, { locationStatus: "located" });

  await pressControl("button", "Use current GPS position");

  expect(screen.getByText(CURRENT_POSITION)).toBeVisible();
});

test("locates again on return from the phone's settings", async () => {
  const { pressControl, device } = await renderWithStatus("denied");

  await pressControl("button", "Open phone settings");
  await setDeviceState(device, { appState: "background" });
  await setDeviceState(device, { locationStatus: "located" });
  await setDeviceState(device, { appState: "active" });

  expect(device.controls.getState().settingsOpenCount).toBe(1);
  expect(screen.getByText(CURRENT_POSITION)).toBeVisible();
});

test.each([
  { lat: 47.6, lng: -122.3 },
  { lat: null, lng: null },
])("keeps a reopened draft's time and position %j", async (position) => {
  const values = { ...position, encounterAt: "2026-03-04T05:06:00.000Z" };
  const { submitForm, getQueuedPayload } = await renderAssessment({ values });

  await submitForm();

  expect(getQueuedPayload()).toMatchObject(values);
});

test("queues no position after it is removed", async () => {
  const { submitForm, pressControl, getQueuedPayload } = await renderAssessment(
    { values: {} },
  );

  await pressControl("button", "Remove GPS position");
  await submitForm();

  expect(getQueuedPayload()).toMatchObject({ lat: null, lng: null });
});
