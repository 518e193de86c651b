import {
  checkScreen,
  expect,
  expectCaseStatus,
  fillRequiredFields,
  getButton,
  getCheckbox,
  getField,
  getHeading,
  getRadio,
  LONG_CASE,
  LONG_NARRATIVE,
  LONG_SERVICE,
  moveCase,
  openAssessment,
  openCase,
  scrollToHeading,
  SERVICES,
  setOffline,
  signIn,
  submitAssessment,
  test,
} from "./support";

test("check 7: a submitted narrative is read-only, and an addendum succeeds", async ({
  page,
  agency,
  api,
}) => {
  const caseRecord = await api.police.submitCase(LONG_CASE);
  const [firstService, ...otherServices] = await api.admin.addServices([
    LONG_SERVICE,
    ...SERVICES.slice(0, 4),
  ]);
  await api.police.addReferral(
    caseRecord,
    firstService,
    "Prefers a call in the morning. Has a small dog.",
  );
  for (const service of otherServices) {
    await api.police.addReferral(caseRecord, service);
  }
  await signIn(page, agency.police);

  await page.getByRole("button", { name: "Fifth Avenue overpass" }).click();
  await expectCaseStatus(page, "Submitted");
  await checkScreen(page, "case-long-summary");
  for (const title of ["Referrals", "Assessment", "Disposition"]) {
    await scrollToHeading(page, title);
    await checkScreen(page, `case-long-${title.toLowerCase()}`);
  }

  await page.getByText(LONG_NARRATIVE).click();
  await page.keyboard.type("edited");
  await expect(page.getByText(LONG_NARRATIVE, { exact: true })).toBeVisible();
  await expect(page.getByRole("textbox")).toHaveCount(0);

  await getButton(page, "Add addendum").click();
  await getField(page, "Correction or new detail").fill(
    "Her sister is coming.",
  );
  await checkScreen(page, "case-addendum-form");
  await getButton(page, "Save addendum").click();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("Her sister is coming.")).toBeInViewport();
  await expect
    .poll(() => api.coordinator.get(`/cases/${caseRecord.id}`))
    .toMatchObject({
      narrative: LONG_NARRATIVE,
      addenda: [{ text: "Her sister is coming." }],
    });
  await checkScreen(page, "case-addendum-saved");
});

test("takes a case from draft to resolved", async ({
  page,
  openPhone,
  agency,
  api,
}) => {
  await api.admin.addServices();
  await signIn(page, agency.police);
  await openAssessment(page);
  await getRadio(page, "Yes").click();
  await fillRequiredFields(page);
  await setOffline(page, true);
  await submitAssessment(page);
  await getCheckbox(page, "Eastside Crisis Center").click();
  await getCheckbox(page, "Harbor Community Clinic").click();
  await checkScreen(page, "referral-offline");
  await getButton(page, "Refer to 2 services").click();
  await expectCaseStatus(page, "Queued");
  await checkScreen(page, "case-status-queued");
  await setOffline(page, false);
  await expectCaseStatus(page, "Submitted");

  const coordinatorPage = await openPhone();
  await signIn(coordinatorPage, agency.coordinator);
  await coordinatorPage.getByTestId("queue-row").click();
  await moveCase(coordinatorPage, "Under review");
  await expectCaseStatus(page, "Under review");
  await checkScreen(page, "case-status-under-review");
  await moveCase(coordinatorPage, "Referred", "Intake booked for Monday.");
  await checkScreen(coordinatorPage, "case-status-referred");

  await getButton(coordinatorPage, "Record outcome").click();
  await checkScreen(coordinatorPage, "case-outcome-referrals");
  await getButton(coordinatorPage, /^Eastside/).click();
  await getRadio(coordinatorPage, /^Completed/).click();
  await checkScreen(coordinatorPage, "case-outcome-form");
  await getButton(coordinatorPage, "Save outcome").click();
  await moveCase(coordinatorPage, "In progress");
  await expectCaseStatus(page, "In progress");
  await checkScreen(page, "case-status-in-progress");
  await moveCase(coordinatorPage, "Resolved");

  await expectCaseStatus(page, "Resolved");
  await expect(page.getByText("Completed")).toBeVisible();
  await expect(page.getByRole("listitem")).toHaveText([
    /Queued/,
    /Submitted/,
    /Under review/,
    /Referred.*Intake booked for Monday/,
    /In progress/,
    /Resolved/,
  ]);
  await scrollToHeading(page, "Timeline");
  await checkScreen(page, "case-status-resolved");
  await getButton(coordinatorPage, "Back").click();
  await expect(getHeading(coordinatorPage, "No open cases")).toBeVisible();
  await checkScreen(coordinatorPage, "queue-empty");
});

test("the server wins when two coordinators change one case", async ({
  page,
  openPhone,
  agency,
  api,
}) => {
  const caseRecord = await api.coordinator.changeStatus(
    await api.police.submitCase(),
    "under_review",
  );
  await api.admin.patch(`/users/${agency.fire.id}`, { role: "coordinator" });
  const otherPage = await openPhone();
  await signIn(page, agency.coordinator);
  await signIn(otherPage, agency.fire);
  await openCase(page, caseRecord);
  await openCase(otherPage, caseRecord);
  await expectCaseStatus(page, "Under review");

  await setOffline(page, true);
  await getButton(page, "Change status").click();
  await checkScreen(page, "case-change-status");
  await getButton(page, "Move to Referred").click();
  await expectCaseStatus(page, "Referred");
  await getButton(page, "Back").click();
  await checkScreen(page, "queue-unsent");
  await moveCase(otherPage, "Closed, no contact");
  await expect(otherPage.getByText("Not sent yet")).toHaveCount(0);
  await setOffline(page, false);

  await expect(page.getByRole("status")).toContainText(
    /not applied.*You chose “Referred”.*“Closed, no contact”/,
  );
  await checkScreen(page, "queue-conflict");
  await getButton(page, "Open case").click();
  await expectCaseStatus(page, "Closed, no contact");
  await checkScreen(page, "case-conflict");
  await getButton(page, "Dismiss").click();
  await expect(page.getByRole("status")).toBeHidden();
});

test("reports a rejected change and a case that is no longer available", async ({
  page,
  agency,
  api,
}) => {
  const caseRecord = await api.police.submitCase();
  const [service] = await api.admin.addServices();
  await signIn(page, agency.coordinator);
  await openCase(page, caseRecord);
  await getButton(page, "Add referral").click();
  await getCheckbox(page, service.name).click();
  await api.police.addReferral(caseRecord, service);

  await getButton(page, "Refer to 1 service").click();
  await expect(getButton(page, /A change was not sent/)).toBeVisible();
  await checkScreen(page, "case-flagged");

  await getButton(page, "Back").click();
  await page.route(`**/cases/${caseRecord.id}`, (route) =>
    route.fulfill({
      status: 404,
      json: { code: "not_found", message: "", fieldErrors: [] },
    }),
  );
  await openCase(page, caseRecord);
  await expect(getHeading(page, "No longer available")).toBeVisible();
  await checkScreen(page, "case-unavailable");
});
