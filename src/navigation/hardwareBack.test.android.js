import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { fillFields, pressButton } from "../../test/formActions";
import { pressHardwareBack, selectTab } from "../../test/navigationActions";
import { renderApp } from "../../test/renderApp";

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();

test("returns to the first tab from another tab", async () => {
  const { user } = await renderApp();
  await selectTab(user, "Services");

  await pressHardwareBack();

  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  expect(exitApp).not.toHaveBeenCalled();
});

test("exits the app from the first tab", async () => {
  await renderApp();

  await pressHardwareBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

test("closes a sheet and keeps the screen under it", async () => {
  const { user } = await renderApp();
  await pressButton(user, "New assessment");
  await pressButton(user, "Discard draft");

  await pressHardwareBack();

  expect(screen.queryByText("Discard this draft?")).toBeNull();
  expect(screen.getByText("Submit assessment")).toBeOnTheScreen();
});

test("leaves an assessment as a draft", async () => {
  const { user } = await renderApp();
  await pressButton(user, "New assessment");
  await fillFields({ "Location note": "Harbor Park" });

  await pressHardwareBack();

  expect(await screen.findByText("Harbor Park")).toBeOnTheScreen();
});
