import { act, screen } from "@testing-library/react-native";
import moment from "moment";

import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { getButton } from "../../../test/queries";
import { renderScene } from "../../../test/render";

import Outcomes from ".";

const TOTALS = {
  caseCount: 214,
  divertedCount: 137,
  diversionRate: 0.64,
  resolvedCount: 148,
  medianResolutionDays: 4.5,
};
const EMPTY_TOTALS = {
  caseCount: 0,
  divertedCount: 0,
  diversionRate: null,
  resolvedCount: 0,
  medianResolutionDays: null,
};
const OUTCOMES = {
  agencyTotals: TOTALS,
  previousTotals: { ...TOTALS, diversionRate: 0.59 },
  teams: [
    { ...TOTALS, teamId: "team-7", name: "Station 7", discipline: "fire" },
  ],
  months: [
    { ...EMPTY_TOTALS, month: "2026-12" },
    { ...TOTALS, month: "2027-01" },
  ],
  arrestableOffense: { caseCount: 10, divertedCount: 4, diversionRate: 0.4 },
  dispositions: [{ disposition: "diverted", caseCount: 137 }],
  needs: [{ need: "housing", caseCount: 107 }],
  services: [],
};

const getLastQuery = (api) => api.getRequests("GET /outcomes").at(-1).query;

function renderOutcomes(handleRequest = () => OUTCOMES) {
  return renderScene(Outcomes, {
    role: "admin",
    routes: { "GET /outcomes": handleRequest },
  });
}

test.each([
  ["the counts of the diversion rate", "137 of 214 cases"],
  ["the change from the previous period", "Up from 59%"],
  ["the median time to resolution", "4.5 days"],
  ["a need's share of all cases", "107 · 50%"],
  [
    "diversion among arrestable offenses",
    "4 of 10 cases with a misdemeanor or felony",
  ],
])("shows %s", async (_description, text) => {
  await renderOutcomes();

  expect(await screen.findByText(text)).toBeVisible();
});

test.each([
  "December 2026: no cases",
  "January 2027: 64% diverted, 137 of 214 cases",
])("gives the chart the text alternative %s", async (name) => {
  await renderOutcomes();

  expect(await screen.findByRole("img", { name })).toBeVisible();
});

test("explains a period with no cases", async () => {
  await renderOutcomes(() => ({ ...OUTCOMES, agencyTotals: EMPTY_TOTALS }));

  expect(await screen.findByText("No cases in this period")).toBeVisible();
});

test("loads the figures on Retry after an error", async () => {
  const { user, api } = await renderOutcomes(() =>
    buildErrorResponse("internal_error", 500),
  );
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api.setRoute("GET /outcomes", () => OUTCOMES);

  await user.press(retryButton);

  expect(await screen.findByText("Diversion rate")).toBeVisible();
});

test("requests 90 days for a quarter", async () => {
  const { user, api } = await renderOutcomes();

  await user.press(screen.getByRole("radio", { name: "Quarter" }));

  const { from, to } = getLastQuery(api);
  expect(moment(to).diff(from, "days") + 1).toBe(90);
});

test("moves the first day along when the last day is set before it", async () => {
  const { user, api, device } = await renderOutcomes();
  await user.press(screen.getByRole("radio", { name: "Custom" }));
  await user.press(getButton(/Last day/));

  await act(async () =>
    device.controls
      .getState()
      .datePickerProps.onConfirm(new Date("2020-03-05T00:00")),
  );
  await user.press(getButton("Apply"));

  expect(getLastQuery(api)).toEqual({ from: "2020-03-05", to: "2020-03-05" });
});

test("opens a team's figures for the same period", async () => {
  const { user, api, navigation } = await renderOutcomes();

  await user.press(await screen.findByRole("button", { name: /Station 7/ }));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "TeamOutcomes",
    params: { filter: { ...getLastQuery(api), teamId: "team-7" } },
  });
});
