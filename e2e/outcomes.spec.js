import {
  checkScreen,
  createApiClient,
  downloadCsvFile,
  expect,
  getButton,
  getDemoAgency,
  getHeading,
  getRadio,
  pickDate,
  scrollToHeading,
  signIn,
  test,
} from "./support";

test(
  "shows the agency's figures, a team's and every service's",
  { tag: "@demo" },
  async ({ page }) => {
    const { admin } = await getDemoAgency();
    const { agencyTotals, teams } =
      await createApiClient(admin).get("/outcomes");
    await signIn(page, admin);
    await expect(
      page.getByText(
        `${agencyTotals.divertedCount} of ${agencyTotals.caseCount} cases`,
      ),
    ).toBeVisible();
    await checkScreen(page, "outcomes-30-days");
    await scrollToHeading(page, "By team");
    await checkScreen(page, "outcomes-by-team");
    await scrollToHeading(page, "Dispositions");
    await checkScreen(page, "outcomes-dispositions");

    await page
      .getByRole("button", { name: /^See all/ })
      .last()
      .click();
    await expect(getButton(page, "Back")).toBeVisible();
    await checkScreen(page, "outcomes-services");
    await getButton(page, "Back").click();

    await getRadio(page, "Year").click();
    await page.getByRole("button", { name: teams[0].name }).click();
    await expect(getHeading(page, teams[0].name)).toBeVisible();
    await expect(getHeading(page, "Needs")).toBeVisible();
    await checkScreen(page, "outcomes-team-year");
  },
);

test(
  "explains a custom period with no cases",
  { tag: "@demo" },
  async ({ page }) => {
    await signIn(page, (await getDemoAgency()).admin);
    await getRadio(page, "Custom").click();
    await page.getByRole("button", { name: "Last day" }).click();
    await pickDate(page, "2020-03-05");
    await checkScreen(page, "outcomes-custom-period");

    await getButton(page, "Apply").click();

    await expect(getHeading(page, "No cases in this period")).toBeVisible();
    await checkScreen(page, "outcomes-no-data");
  },
);

test("exports figures that identify no subject", async ({
  page,
  agency,
  api,
}) => {
  const { teamName, subjectName } = await api.police.submitCase();
  await signIn(page, agency.admin);
  await getButton(page, "Export outcomes").click();
  await checkScreen(page, "outcomes-export");

  const csvText = await downloadCsvFile(page);

  expect(csvText).toContain(teamName);
  expect(csvText).not.toContain(subjectName);
});
