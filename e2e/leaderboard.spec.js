import {
  checkScreen,
  createApiClient,
  expect,
  fillRequiredFields,
  getDemoAgency,
  getRadio,
  openAssessment,
  openTab,
  relaunch,
  returnHome,
  setOffline,
  signIn,
  submitAssessment,
  test,
  unlock,
} from "./support";

const getGroup = (page, name) => page.getByRole("group", { name });

/** Returns the login of the demo responder who ranks last this week and can sign in. */
async function findLastRankedLogin() {
  const { admin, coordinator } = await getDemoAgency();
  const { users: rankings } =
    await createApiClient(coordinator).get("/leaderboard");
  const { items: users } = await createApiClient(admin).get(
    "/users?status=active",
  );
  const user = rankings
    .map(({ userId }) => users.find(({ id }) => id === userId))
    .findLast(Boolean);
  return { ...user, password: admin.password };
}

test("check 9: a diverted case adds 25 points and the first badge", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.police);
  await openTab(page, "Leaderboard");
  await expect(getGroup(page, /You, .*, 0 points/)).toBeVisible();
  await expect(getGroup(page, "First Assessment, 0 of 1")).toBeVisible();
  await checkScreen(page, "leaderboard-first-use");

  await openTab(page, "Home");
  await openAssessment(page);
  await fillRequiredFields(page);
  await submitAssessment(page);
  await returnHome(page);
  await openTab(page, "Leaderboard");

  await expect(getGroup(page, /1st, You, .*, 25 points/)).toBeVisible();
  await expect(getGroup(page, /First Assessment, Earned/)).toBeVisible();
});

test(
  "ranks individuals and teams for the week and the month",
  { tag: "@demo" },
  async ({ page }) => {
    await signIn(page, (await getDemoAgency()).police);
    await openTab(page, "Leaderboard");
    await expect(getGroup(page, /You,/)).toBeVisible();
    await checkScreen(page, "leaderboard-week");

    await getRadio(page, "This month").click();
    await expect(getGroup(page, /You,/)).toBeVisible();
    await checkScreen(page, "leaderboard-month");

    await page.getByRole("checkbox", { name: "Teams" }).click();
    await expect(getGroup(page, /Your team/)).toBeVisible();
    await checkScreen(page, "leaderboard-teams");
  },
);

test(
  "pins the user's row below the whole ranking",
  { tag: "@demo" },
  async ({ page }) => {
    await signIn(page, await findLastRankedLogin());
    await openTab(page, "Leaderboard");

    await page.getByRole("button", { name: /^See all/ }).click();

    await expect(getGroup(page, /You,/).last()).toBeInViewport();
    await checkScreen(page, "leaderboard-own-row-pinned");
  },
);

test("shows the last figures after an offline relaunch", async ({
  page,
  agency,
  api,
}) => {
  await api.fire.submitCase();
  await signIn(page, agency.fire);
  await openTab(page, "Leaderboard");
  await expect(getGroup(page, /You, .*, 25 points/)).toBeVisible();

  await setOffline(page, true);
  await relaunch(page);
  await unlock(page, agency.fire);
  await openTab(page, "Leaderboard");

  await expect(getGroup(page, /You, .*, 25 points/)).toBeVisible();
  await expect(
    page.getByRole("button", { name: /Offline\. Updated/ }),
  ).toBeVisible();
  await checkScreen(page, "leaderboard-offline");
});
