import {
  checkScreen,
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

test("ranks individuals and teams for the week and the month", async ({
  page,
}) => {
  await signIn(page, (await getDemoAgency()).police);
  await openTab(page, "Leaderboard");
  await expect(getGroup(page, /You,/)).toBeVisible();
  await checkScreen(page, "leaderboard-week");

  await getRadio(page, "This month").click();
  await page.getByRole("button", { name: /^See all/ }).click();
  await expect(getGroup(page, /You,/).last()).toBeInViewport();
  await checkScreen(page, "leaderboard-month-own-row-pinned");

  await page.getByRole("checkbox", { name: "Teams" }).click();
  await expect(getGroup(page, /Your team/)).toBeVisible();
  await checkScreen(page, "leaderboard-teams");
});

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
