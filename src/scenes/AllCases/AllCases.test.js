import { screen } from "@testing-library/react-native";

import { buildCase } from "../../../test/factories";
import { renderScene } from "../../../test/render";

import AllCases from ".";

const cases = [
  buildCase({ locationNote: "Harbor Park" }),
  buildCase({ locationNote: "Library", status: "resolved" }),
];

test("narrows the list with a filter", async () => {
  const { user } = await renderScene(AllCases, { cases });

  await user.press(screen.getByRole("radio", { name: "Ended" }));

  expect(screen.getByText("1 of 2 cases")).toBeVisible();
  expect(screen.queryByText("Harbor Park")).toBeNull();
});

test("restores the list from the no-results state", async () => {
  const { user } = await renderScene(AllCases, { cases });
  await user.paste(screen.getByLabelText("Search cases"), "airport");

  await user.press(screen.getByRole("button", { name: "Show all cases" }));

  expect(screen.getByText("2 cases on this phone")).toBeVisible();
});

test("offers a new assessment when there are no cases", async () => {
  const { user, navigation } = await renderScene(AllCases);

  await user.press(screen.getByRole("button", { name: "New assessment" }));

  expect(navigation.getCurrentRoute().name).toBe("Assessment");
});
