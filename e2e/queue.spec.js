import {
  checkScreen,
  expect,
  expectCaseStatus,
  getButton,
  getCaseNumber,
  getCheckbox,
  getField,
  getHeading,
  getRadio,
  openCase,
  relaunch,
  setOffline,
  signIn,
  test,
  unlock,
} from "./support";

const CLOCK_OFFSET_MS = 49 * 60 * 60 * 1000;

function expectRows(page, cases) {
  return expect(page.getByTestId("queue-row")).toHaveText(
    cases.map((caseRecord) => new RegExp(getCaseNumber(caseRecord))),
  );
}

test("filters and searches the queue, and keeps it offline", async ({
  page,
  agency,
  api,
}) => {
  const referredCase = await api.police.submitCase({
    incidentNumber: "27-0412",
  });
  await api.coordinator.changeStatus(referredCase, "referred");
  const highRiskCase = await api.fire.submitCase({
    subjectName: "Sam Whitaker",
    riskSuicide: 3,
    riskMedical: 3,
    needs: ["mental_health", "substance_use", "housing", "medical"],
  });
  const fireCase = await api.fire.submitCase({
    riskSuicide: 0,
    needs: ["food"],
  });
  await api.coordinator.changeStatus(fireCase, "in_progress");
  const resolvedCase = await api.police.submitCase();
  await api.coordinator.changeStatus(resolvedCase, "resolved");
  await page.clock.setSystemTime(Date.now() + CLOCK_OFFSET_MS);
  await signIn(page, agency.coordinator);

  await expectRows(page, [referredCase, highRiskCase, fireCase]);
  await expect(page.getByText("3 open cases · oldest first")).toBeVisible();
  await expect(page.getByText("Waiting 2 days")).toBeVisible();
  await checkScreen(page, "queue-open");

  await getButton(page, "Team: All teams").click();
  await getRadio(page, fireCase.teamName).click();
  await expectRows(page, [highRiskCase, fireCase]);
  await getCheckbox(page, "High risk 1").click();
  await expectRows(page, [highRiskCase]);
  await getButton(page, "Status: Open").click();
  await checkScreen(page, "queue-status-filter");
  await getRadio(page, "Resolved").click();
  await expect(getHeading(page, "No cases match")).toBeVisible();
  await checkScreen(page, "queue-no-match");

  await getButton(page, "Search cases").click();
  await checkScreen(page, "queue-search-prompt");
  await getField(page, "Number or name").fill("nobody");
  await expect(getHeading(page, "No cases found")).toBeVisible();
  await checkScreen(page, "queue-search-no-match");
  for (const [query, expectedCase] of [
    ["whitaker", highRiskCase],
    [getCaseNumber(resolvedCase), resolvedCase],
    ["27-0412", referredCase],
  ]) {
    await getField(page, "Number or name").fill(query);
    await expectRows(page, [expectedCase]);
  }
  await checkScreen(page, "queue-search-results");
  await openCase(page, referredCase);
  await expectCaseStatus(page, "Referred");

  await setOffline(page, true);
  await relaunch(page);
  await unlock(page, agency.coordinator);
  await expectRows(page, [referredCase, highRiskCase, fireCase]);
  await expect(getButton(page, /Offline\. Updated/)).toBeVisible();
  await checkScreen(page, "queue-cached");
  await openCase(page, referredCase);
  await expectCaseStatus(page, "Referred");
  await checkScreen(page, "case-cached");
  await getButton(page, "Back").click();
  await openCase(page, fireCase);
  await expect(getHeading(page, "You are offline")).toBeVisible();
  await checkScreen(page, "case-not-cached");
});

test("recovers from a failed request and pages through a long queue", async ({
  page,
  agency,
  api,
}) => {
  await Promise.all(Array.from({ length: 50 }, () => api.police.submitCase()));
  const lastCase = await api.fire.submitCase();
  const heldRoutes = [];
  await page.route(/\/cases\?/, (route) => heldRoutes.push(route), {
    times: 1,
  });
  await signIn(page, agency.coordinator);
  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await checkScreen(page, "queue-loading");

  await heldRoutes[0].fulfill({
    status: 500,
    json: { code: "internal_error", message: "", fieldErrors: [] },
  });
  await expect(getHeading(page, "Could not load")).toBeVisible();
  await checkScreen(page, "queue-error");
  await getButton(page, "Retry").click();

  const lastRow = page.getByTestId("queue-row").last();
  await expect
    .poll(
      async () => {
        // scrollIntoViewIfNeeded throws if virtualization unmounts the row while it waits.
        await lastRow.evaluate((row) => row.scrollIntoView());
        return lastRow.textContent();
      },
      { intervals: [100] },
    )
    .toContain(getCaseNumber(lastCase));
});
