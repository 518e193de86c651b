import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import moment from "moment";

import { buildCase, buildCaseSummary } from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { getButton, getCheckbox, getRadio } from "../../../test/queries";
import { renderScene } from "../../../test/render";
import { TEST_START_TIME } from "../../../test/testStartTime";

import Queue from ".";

const summary = buildCaseSummary({
  id: "7f3a91c2-0000-4000-8000-000000000000",
  needs: ["housing", "food"],
  riskSuicide: 3,
  submittedAt: moment(TEST_START_TIME).subtract(50, "hours").toISOString(),
});
const laterSummary = buildCaseSummary({ needs: ["medical"] });
const team = { id: summary.teamId, name: summary.teamName };

const buildPage = (items, nextCursor = null) => ({ items, nextCursor });
const getLastQuery = (api) => api.getRequests("GET /cases").at(-1).query;

async function renderQueue({ routes, serverStatus = "submitted" } = {}) {
  const context = await renderScene(Queue, {
    role: "coordinator",
    cases: [buildCase({ id: summary.id, status: serverStatus })],
    routes: {
      "GET /cases": () => buildPage([summary]),
      "GET /cases/counts": () => ({ caseCount: 1, highRiskCount: 1 }),
      "GET /teams": () => buildPage([team]),
      ...routes,
    },
  });
  await screen.findByText(/open cases? ·/);
  return context;
}

function startReview({ caseActions }) {
  const change = { caseId: summary.id, from: "submitted", to: "under_review" };
  return act(() => caseActions.changeStatus(change));
}

test("shows a case's needs, waiting time, number, team, status and risk", async () => {
  await renderQueue();

  expect(screen.getByTestId("queue-row")).toHaveTextContent(
    /Housing, FoodWaiting 2 days7F3A-91C2 · North Precinct.*Submitted.*High suicide risk/,
  );
});

test("opens a pressed case", async () => {
  const { user, navigation } = await renderQueue();

  await user.press(getButton(/Housing, Food/));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "CaseDetail",
    params: { caseId: summary.id },
  });
});

test("requests the chosen status, team and risk", async () => {
  const { user, api } = await renderQueue();

  await user.press(getButton("Status: Open"));
  await user.press(getRadio("Submitted"));
  await user.press(getButton("Team: All teams"));
  await user.press(getRadio(team.name));
  await user.press(getCheckbox("High risk 1"));

  expect(getLastQuery(api)).toEqual({
    status: "submitted",
    teamId: team.id,
    minRiskScore: "3",
  });
});

test("clears filters that match nothing", async () => {
  const { user } = await renderQueue({
    routes: {
      "GET /cases": ({ query }) =>
        buildPage(query.minRiskScore ? [] : [summary]),
      "GET /cases/counts": () => ({ caseCount: 1, highRiskCount: 0 }),
    },
  });
  await user.press(getCheckbox("High risk"));

  await user.press(await screen.findByText("Clear filters"));

  expect(await screen.findByText("Housing, Food")).toBeVisible();
});

test("loads the next page at the end of the list", async () => {
  await renderQueue({
    routes: {
      "GET /cases": ({ query }) =>
        query.cursor ? buildPage([laterSummary]) : buildPage([summary], "next"),
      "GET /cases/counts": () => ({ caseCount: 2, highRiskCount: 1 }),
    },
  });

  fireEvent(screen.getByTestId("queue-row"), "endReached");

  expect(await screen.findByText("Medical")).toBeVisible();
});

test("shows a new case after a sync", async () => {
  const { api, syncNow } = await renderQueue();
  api.setRoute("GET /cases", () => buildPage([summary, laterSummary]));
  api.setRoute("GET /cases/counts", () => ({ caseCount: 2, highRiskCount: 1 }));

  await syncNow();

  expect(await screen.findByText("Medical")).toBeVisible();
});

test("does not request the rows again while the count is unchanged", async () => {
  const { api, syncNow } = await renderQueue();

  await syncNow();

  await waitFor(() =>
    expect(api.getRequests("GET /cases/counts")).toHaveLength(2),
  );
  expect(api.getRequests("GET /cases")).toHaveLength(1);
});

test("keeps the rows and says how old they are while offline", async () => {
  const { setOnline } = await renderQueue();

  await setOnline(false);

  expect(screen.getByText("Offline. Updated just now.")).toBeVisible();
  expect(screen.getByText("Housing, Food")).toBeVisible();
});

test("shows an unsent status change on its row", async () => {
  const { userData, setOnline } = await renderQueue();
  await setOnline(false);

  await startReview(userData);

  expect(screen.getByTestId("queue-row")).toHaveTextContent(
    /Under review.*Not sent yet/,
  );
});

test("links a conflict to its case", async () => {
  const { user, userData, navigation } = await renderQueue({
    serverStatus: "referred",
  });
  await startReview(userData);

  await user.press(await screen.findByText("Open case"));

  expect(navigation.getCurrentRoute().params).toEqual({ caseId: summary.id });
});

test("retries a failed request", async () => {
  const { user, api } = await renderQueue({
    routes: { "GET /cases": () => buildErrorResponse("internal_error", 500) },
  });
  api.setRoute("GET /cases", () => buildPage([summary]));

  await user.press(getButton("Retry"));

  expect(await screen.findByText("Housing, Food")).toBeVisible();
});

test("sends a search in the request body", async () => {
  const { user, api } = await renderQueue({
    routes: { "POST /cases/search": () => buildPage([laterSummary]) },
  });

  await user.press(getButton("Search cases"));
  await user.paste(screen.getByLabelText("Number or name"), " Ellis ");

  expect(await screen.findByText("Medical")).toBeVisible();
  expect(api.getRequests("POST /cases/search")).toMatchObject([
    { body: { query: "Ellis" } },
  ]);
});
