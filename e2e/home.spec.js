import {
  checkScreen,
  expect,
  fillRequiredFields,
  getButton,
  getField,
  getHeading,
  openAssessment,
  rateRisks,
  relaunch,
  returnHome,
  setOffline,
  signIn,
  submitAssessment,
  test,
  unlock,
} from "./support";

const DAY_MS = 24 * 60 * 60 * 1000;
const HISTORY = [
  {
    status: "referred",
    locationNote: "Library, east door",
    needs: ["housing"],
  },
  {
    status: "resolved",
    locationNote: "Harbor Park",
    needs: ["substance_use"],
    disposition: "transported",
  },
  {
    status: "closed_no_contact",
    locationNote:
      "Behind the Martin Luther King Jr. Boulevard transit center, by the loading dock",
    disposition: "declined",
  },
  { status: "under_review", locationNote: "", needs: ["medical", "food"] },
];

async function submitHistory(api) {
  for (const [index, { status, ...fields }] of HISTORY.entries()) {
    const encounterAt = new Date(Date.now() - Math.ceil(index / 2) * DAY_MS);
    const caseRecord = await api.police.submitCase({ ...fields, encounterAt });
    await api.coordinator.changeStatus(caseRecord, status);
  }
}

test("Home loads, fails, and then prompts for the first assessment", async ({
  page,
  agency,
  api,
}) => {
  await api.admin.patch(`/users/${agency.fire.id}`, {
    displayName: "Maximiliana Featherstonehaugh-Cholmondeley",
  });
  const heldRoutes = [];
  await page.route(/\/sync\b/, (route) => heldRoutes.push(route));
  await signIn(page, agency.fire);
  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await checkScreen(page, "home-loading");

  await page.route(/\/sync\b/, (route) => route.abort());
  await heldRoutes[0].abort();
  await expect(getButton(page, "Retry")).toBeVisible();
  await checkScreen(page, "home-error");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await relaunch(page);
  await unlock(page, agency.fire);
  await expect(getHeading(page, "No assessments yet")).toBeVisible();
  await checkScreen(page, "home-first-use");
});

test("Home and All cases show the figures, drafts and cases, also offline", async ({
  page,
  agency,
  api,
}) => {
  await submitHistory(api);
  await signIn(page, agency.police);
  await expect(getButton(page, "70 Points this week")).toBeVisible();
  await checkScreen(page, "home-cases");

  await getButton(page, "See all cases").click();
  await expect(page.getByText("4 cases on this phone")).toBeVisible();
  await checkScreen(page, "allcases-list");
  await getField(page, "Search cases").fill("airport");
  await expect(getHeading(page, "No cases match")).toBeVisible();
  await checkScreen(page, "allcases-no-match");

  await setOffline(page, true);
  await relaunch(page);
  await unlock(page, agency.police);
  await openAssessment(page);
  await getField(page, "Location note").fill("Transit center, bay 4");
  await rateRisks(page);
  await getButton(page, "Back").click();
  await openAssessment(page);
  await fillRequiredFields(page);
  await submitAssessment(page);
  await returnHome(page);
  await expect(getButton(page, "70 Points this week")).toBeVisible();
  await expect(page.getByText("Figures updated")).toBeVisible();
  await checkScreen(page, "home-offline");
  await getButton(page, "See all cases").click();
  await expect(page.getByText("5 cases on this phone")).toBeVisible();
  await checkScreen(page, "allcases-offline");

  await getButton(page, "Back").click();
  await setOffline(page, false);
  await expect(getButton(page, "95 Points this week")).toBeVisible();
});
