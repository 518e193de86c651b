import {
  screen,
  waitForElementToBeRemoved,
} from "@testing-library/react-native";

import { buildService } from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { getButton, getCheckbox, queryButton } from "../../../test/queries";
import { renderScene } from "../../../test/render";

import Services from ".";

const center = buildService({ phone: "988" });
const shelter = buildService({
  name: "Harbor Shelter",
  categories: ["housing"],
  phone: "(206) 555-0142 ext. 2; (206) 555-0177 after hours",
  address: "88 Harbor Avenue",
});

function renderServices(options) {
  return renderScene(Services, { services: [center, shelter], ...options });
}

test("searches the phone's copy while offline", async () => {
  const { user, setOnline } = await renderServices();
  await setOnline(false);

  await user.paste(screen.getByLabelText("Search services"), "sheltr");

  await waitForElementToBeRemoved(() => screen.queryByText(center.name));
  expect(screen.getByText(shelter.name)).toBeVisible();
});

test("filters by need", async () => {
  const { user } = await renderServices();

  await user.press(getCheckbox("Housing"));

  expect(screen.getByText(shelter.name)).toBeVisible();
  expect(screen.queryByText(center.name)).toBeNull();
});

test("clears a search that has no match", async () => {
  const { user } = await renderServices();
  await user.paste(screen.getByLabelText("Search services"), "dentist");
  await screen.findByText("No services match");

  await user.press(getButton("Show all services"));

  expect(screen.getByText(center.name)).toBeVisible();
  expect(screen.getByLabelText("Search services")).toHaveDisplayValue("");
});

test("dials a service's only number at once", async () => {
  const { user, device } = await renderServices();

  await user.press(getButton(`Call ${center.name}`));

  expect(device.controls.getState().openedUrls).toEqual(["tel:988"]);
});

test("asks which of several numbers to dial", async () => {
  const { user, device } = await renderServices();

  await user.press(getButton(`Call ${shelter.name}`));
  await user.press(getButton(/after hours/));

  expect(device.controls.getState().openedUrls).toEqual(["tel:2065550177"]);
});

test("shows the number when the device cannot call", async () => {
  const { user } = await renderServices({
    deviceState: { canOpenUrls: false },
  });

  await user.press(getButton(`Call ${center.name}`));

  expect(await screen.findByText(/The number is 988/)).toBeOnTheScreen();
});

test("shows a responder the details without an edit button", async () => {
  const { user } = await renderServices();

  await user.press(screen.getByText(shelter.name));

  expect(screen.getByText(shelter.address)).toBeVisible();
  expect(queryButton("Edit service")).toBeNull();
});

test("opens a service in the form for an admin", async () => {
  const { user, navigation } = await renderServices({ role: "admin" });

  await user.press(screen.getByText(shelter.name));
  await user.press(getButton("Edit service"));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "ServiceForm",
    params: { serviceId: shelter.id },
  });
});

test("marks an inactive service", async () => {
  await renderServices({
    role: "admin",
    services: [center, { ...shelter, active: false }],
  });

  expect(screen.getByText("2 services · 1 inactive")).toBeVisible();
  expect(getButton(/Inactive/)).toHaveTextContent(/Harbor Shelter/);
});

test.each([
  ["admin", "Add your first service"],
  ["coordinator", "No services yet"],
])("shows role=%s the empty state %j", async (role, expectedTitle) => {
  await renderServices({ role, services: [] });

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test("retries a failed first download", async () => {
  const { user, api } = await renderServices({
    routes: {
      "GET /services": () => buildErrorResponse("internal_error", 500),
    },
  });
  api.setRoute("GET /services", () => ({ items: [center], nextCursor: null }));

  await user.press(getButton("Retry"));

  expect(await screen.findByText(center.name)).toBeVisible();
});
