import { act, screen } from "@testing-library/react-native";

import {
  buildAssessment,
  buildCase,
  buildDraft,
} from "../../../test/factories";
import { buildErrorResponse } from "../../../test/fakeApi/responses";
import { getButton } from "../../../test/queries";
import { renderScene } from "../../../test/render";

import Home from ".";

function renderWithPoints(points) {
  const leaderboard = {
    currentUser: { points, rank: 3 },
    userCount: 42,
    streak: { current: 6 },
  };
  return renderScene(Home, {
    cases: [buildCase()],
    routes: { "GET /leaderboard": () => leaderboard },
  });
}

test("prompts for the first assessment", async () => {
  const { user, navigation } = await renderScene(Home);
  expect(screen.getByText("No assessments yet")).toBeVisible();

  await user.press(getButton("New assessment"));

  expect(navigation.getCurrentRoute().name).toBe("Assessment");
});

test("still offers a new assessment when the first sync fails", async () => {
  await renderScene(Home, {
    routes: { "GET /sync": () => buildErrorResponse("internal_error", 500) },
  });

  expect(screen.getByText("Could not load")).toBeVisible();
  expect(getButton("New assessment")).toBeVisible();
});

test("opens a draft from its row, which counts its sections", async () => {
  const draft = buildDraft({ values: { narrative: "", disposition: null } });
  const { user, navigation } = await renderScene(Home, { drafts: [draft] });

  await user.press(getButton(/4 of 6 sections · saved just now/));

  expect(navigation.getCurrentRoute().params).toEqual({ draftId: draft.id });
});

test("opens a case from its row", async () => {
  const caseRecord = buildCase({ locationNote: "Harbor Park" });
  const { user, navigation } = await renderScene(Home, { cases: [caseRecord] });

  await user.press(getButton(/Harbor Park/));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: "CaseDetail",
    params: { caseId: caseRecord.id },
  });
});

test("titles a case without a location note by its needs, not its subject", async () => {
  const fields = { locationNote: "", needs: ["housing", "food"] };
  await renderScene(Home, {
    cases: [buildCase({ ...fields, subjectName: "Jordan Ellis" })],
  });

  expect(screen.getByText("Housing, Food")).toBeVisible();
  expect(screen.queryByText(/Jordan/)).toBeNull();
});

test("lists at most five cases", async () => {
  await renderScene(Home, { cases: Array.from({ length: 6 }, buildCase) });

  expect(screen.getAllByText("Submitted")).toHaveLength(5);
});

test("shows a case as queued until it is sent", async () => {
  const { userData, setOnline } = await renderScene(Home, { isOnline: false });

  await act(() => userData.drafts.submitDraft(buildAssessment()));
  expect(screen.getByText("Queued")).toBeVisible();

  await setOnline(true);
  expect(screen.getByText("Submitted")).toBeVisible();
});

test("shows the week's points, the rank and the streak", async () => {
  await renderWithPoints(135);

  expect(await screen.findByLabelText("135 Points this week")).toBeVisible();
  expect(getButton("3rd Of 42")).toBeVisible();
  expect(getButton("6 Day streak")).toBeVisible();
});

test("shows no rank without points", async () => {
  await renderWithPoints(0);
  await screen.findByLabelText("0 Points this week");

  expect(screen.queryByText("3rd")).toBeNull();
});

test("shows the last figures with their age while offline", async () => {
  const { setOnline } = await renderWithPoints(135);
  await screen.findByText("135");

  await setOnline(false);

  expect(screen.getByText("135")).toBeVisible();
  expect(screen.getByText("Figures updated just now")).toBeVisible();
});

test("opens the Leaderboard tab from a figure", async () => {
  const { user, navigation } = await renderWithPoints(135);

  await user.press(await screen.findByLabelText("6 Day streak"));

  expect(navigation.getCurrentRoute().params).toEqual({
    tabName: "Leaderboard",
  });
});

test("asks for the notification permission", async () => {
  const { device } = await renderScene(Home);

  expect(device.controls.getState().notificationPermission).toBe("granted");
});
