import {
  checkScreen,
  downloadCsvFile,
  expect,
  getButton,
  getDemoAgency,
  getField,
  getHeading,
  openTab,
  setOffline,
  signIn,
  test,
} from "./support";

async function openAuditLog(page, login) {
  await signIn(page, login);
  await openTab(page, "Audit log");
  await expect(getHeading(page, "Today")).toBeVisible();
}

async function filterByCase(page, caseId) {
  await getButton(page, "Case").click();
  await getField(page, "Case number").fill(caseId.slice(0, 8));
  await getButton(page, "Apply").click();
}

async function countViews(api, caseId) {
  const { items } = await api.admin.get(`/audit?caseId=${caseId}`);
  return items.filter(({ eventType }) => eventType === "case_viewed").length;
}

for (const connection of ["online", "offline"]) {
  test(`check 8: the case filter lists a view made ${connection}`, async ({
    page,
    openPhone,
    agency,
    api,
  }) => {
    const { id, locationNote } = await api.police.submitCase();
    const responderPage = await openPhone();
    await signIn(responderPage, agency.police);
    const caseRow = responderPage.getByRole("button", { name: locationNote });
    await expect(caseRow).toBeVisible();
    await setOffline(responderPage, connection === "offline");
    await caseRow.click();
    await expect(getHeading(responderPage, "Timeline")).toBeVisible();
    await setOffline(responderPage, false);
    await expect.poll(() => countViews(api, id)).toBe(1);

    await openAuditLog(page, agency.admin);
    await filterByCase(page, id);

    await expect(
      page.getByRole("button", {
        name: `${agency.police.displayName} Viewed case`,
      }),
    ).toHaveCount(1);
    await checkScreen(page, `audit-case-viewed-${connection}`);
  });
}

test(
  "filters by user and opens an entry",
  { tag: "@demo" },
  async ({ page }) => {
    const { admin, coordinator } = await getDemoAgency();
    await openAuditLog(page, admin);
    await checkScreen(page, "audit-all");

    await getButton(page, "User").click();
    await expect(page.getByText("Search to find other users.")).toBeVisible();
    await checkScreen(page, "audit-user-filter");
    await getField(page, "Search by name or email").fill(coordinator.email);
    await page
      .getByRole("dialog")
      .getByRole("button", { name: coordinator.displayName })
      .click();
    await expect(
      getButton(page, `Clear filter ${coordinator.displayName}`),
    ).toBeVisible();
    await page
      .getByRole("button", { name: "Changed status of" })
      .first()
      .click();

    await expect(
      page.getByRole("dialog", { name: coordinator.displayName }),
    ).toBeVisible();
    await checkScreen(page, "audit-entry");
  },
);

test("says when no entry matches", async ({ page, agency }) => {
  await openAuditLog(page, agency.admin);

  await filterByCase(page, "00000000");

  await expect(getHeading(page, "No entries match")).toBeVisible();
  await checkScreen(page, "audit-no-results");
});

test("loads by itself when the connection returns", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.admin);
  await setOffline(page, true);
  await openTab(page, "Audit log");
  await expect(getHeading(page, "You are offline")).toBeVisible();
  await checkScreen(page, "audit-offline");

  await setOffline(page, false);

  await expect(getHeading(page, "Today")).toBeVisible();
});

test("exports the log after a failed attempt", async ({ page, agency }) => {
  await openAuditLog(page, agency.admin);
  const routePromise = new Promise((resolve) =>
    page.route("**/audit/export*", resolve, { times: 1 }),
  );
  await getButton(page, "Export audit log").click();
  await getButton(page, "Export CSV").click();
  await expect(
    page.getByRole("progressbar", { name: "Export progress" }),
  ).toBeVisible();
  await checkScreen(page, "audit-export-progress");
  await (await routePromise).abort();
  await expect(page.getByText("Nothing was exported")).toBeVisible();
  await checkScreen(page, "audit-export-failed");

  const csvText = await downloadCsvFile(page, "Try again");

  expect(csvText).toContain(agency.admin.displayName);
  await expect(getButton(page, "Done")).toBeVisible();
  await checkScreen(page, "audit-export-done");
});
