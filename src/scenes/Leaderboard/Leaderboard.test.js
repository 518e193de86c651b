import { screen } from "@testing-library/react-native";

import { PROFILES } from "../../../test/factories";
import { renderScene } from "../../../test/render";

import Leaderboard from ".";

const OTHER_USERS = [1, 2, 3, 4, 5].map((rank) => ({
  userId: `user-${rank}`,
  displayName: `Responder ${rank}`,
  teamName: "Station 7",
  rank,
  points: 100 - rank,
}));
const CURRENT_USER = {
  userId: PROFILES.police.id,
  displayName: "Dana Okafor",
  teamName: "North Precinct",
  rank: 6,
  points: 25,
};
const LEADERBOARD = {
  users: [...OTHER_USERS, CURRENT_USER],
  nextCursor: null,
  userCount: 6,
  currentUser: CURRENT_USER,
  teams: [
    {
      teamId: PROFILES.police.teamId,
      name: "North Precinct",
      discipline: "police",
      rank: 1,
      points: 25,
    },
  ],
  streak: { current: 6, best: 9, lastActiveDate: "2027-01-09" },
  badges: [
    {
      code: "first_assessment",
      earnedAt: "2020-11-12T12:00:00",
      progress: 1,
      target: 1,
    },
    { code: "diversions_10", earnedAt: null, progress: 7, target: 10 },
  ],
};

async function renderLeaderboard({ role = "police", ...overrides } = {}) {
  const context = await renderScene(Leaderboard, {
    role,
    routes: { "GET /leaderboard": () => ({ ...LEADERBOARD, ...overrides }) },
  });
  await screen.findByText("Responder 1");
  return context;
}

test("shows the user's row when it is below the top rows", async () => {
  await renderLeaderboard();

  expect(
    screen.getByLabelText("6th, You, North Precinct, 25 points"),
  ).toBeVisible();
  expect(screen.queryByText("Responder 5")).toBeNull();
});

test("expands to the whole ranking", async () => {
  const { user } = await renderLeaderboard();

  await user.press(screen.getByRole("button", { name: "See all 6" }));

  expect(screen.getByText("Responder 5")).toBeVisible();
});

test("marks the user's team in the team ranking", async () => {
  const { user } = await renderLeaderboard();

  await user.press(screen.getByRole("checkbox", { name: "Teams" }));

  expect(
    screen.getByLabelText("1st, North Precinct, Your team, 25 points"),
  ).toBeVisible();
});

test("shows the current and the best streak", async () => {
  await renderLeaderboard();

  expect(screen.getByText("6-day streak · best 9")).toBeVisible();
});

test.each(["First Assessment, Earned Nov 12, 2020", "10 Diversions, 7 of 10"])(
  "shows the badge %s",
  async (label) => {
    await renderLeaderboard();

    expect(screen.getByLabelText(label)).toBeVisible();
  },
);

test("shows no badges to a coordinator", async () => {
  await renderLeaderboard({ role: "coordinator", currentUser: null });

  expect(screen.queryByText("Badges")).toBeNull();
});

test("requests the month's ranking", async () => {
  const { user, api } = await renderLeaderboard();

  await user.press(screen.getByRole("radio", { name: "This month" }));

  expect(api.getRequests("GET /leaderboard").at(-1).query).toEqual({
    period: "month",
  });
});

test("keeps the figures offline and says how old they are", async () => {
  const { setOnline } = await renderLeaderboard();

  await setOnline(false);

  expect(screen.getByText("Offline. Updated just now.")).toBeVisible();
  expect(screen.getByText("Responder 1")).toBeVisible();
});
