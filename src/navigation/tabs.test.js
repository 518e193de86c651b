import { screen } from "@testing-library/react-native";

import { buildService } from "../../test/factories";
import { fillFields } from "../../test/formActions";
import { selectTab } from "../../test/navigationActions";
import { renderApp } from "../../test/renderApp";

const getTab = (name) => screen.getByRole("tab", { name });

test.each([
  ["police", ["Home", "Services", "Leaderboard", "Settings"]],
  ["coordinator", ["Queue", "Services", "Leaderboard", "Settings"]],
  ["admin", ["Outcomes", "Users", "Services", "Audit log", "Settings"]],
])(
  "opens on the first of the tabs for role=%s",
  async (role, expectedTitles) => {
    await renderApp({ role });

    expect(screen.getAllByRole("tab")).toEqual(expectedTitles.map(getTab));
    expect(getTab(expectedTitles[0])).toBeSelected();
  },
);

test("keeps a tab's state while another tab is shown", async () => {
  const { user } = await renderApp({ services: [buildService()] });
  await selectTab(user, "Services");
  await fillFields({ "Search services": "crisis" });

  await selectTab(user, "Home");
  expect(getTab("Home")).toBeSelected();

  await selectTab(user, "Services");
  expect(screen.getByDisplayValue("crisis")).toBeVisible();
});
