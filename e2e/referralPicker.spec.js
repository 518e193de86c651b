import {
  checkScreen,
  expect,
  fillRequiredFields,
  getButton,
  getCheckbox,
  getField,
  getHeading,
  getRadio,
  openAssessment,
  signIn,
  submitAssessment,
  test,
} from "./support";

test("check 6: without consent the referral picker is disabled and says why", async ({
  page,
  agency,
  api,
}) => {
  await api.admin.addServices();
  await signIn(page, agency.fire);
  await openAssessment(page);
  await getRadio(page, "No").click();
  await fillRequiredFields(page);
  await submitAssessment(page);

  await expect(page.getByRole("status")).toContainText(
    "This person did not give consent",
  );
  await expect(getCheckbox(page, "Eastside Crisis Center")).toBeDisabled();
  await checkScreen(page, "referral-no-consent");

  await getButton(page, "Continue").click();
  await expect(getHeading(page, "Referrals")).toBeVisible();
  await expect(getButton(page, "Add referral")).toBeHidden();
  await checkScreen(page, "case-no-consent");
});

test("refers a submitted case to at most 5 services", async ({
  page,
  agency,
  api,
}) => {
  const caseRecord = await api.police.submitCase();
  await signIn(page, agency.police);
  await page.getByRole("button", { name: caseRecord.locationNote }).click();
  await getButton(page, "Add referral").click();
  await expect(getHeading(page, "No services yet")).toBeVisible();
  await checkScreen(page, "referral-empty-directory");

  const services = await api.admin.addServices();
  // A status change makes the phone sync without waiting for its next poll.
  await api.coordinator.changeStatus(caseRecord, "under_review");
  await expect(getCheckbox(page, "Mill Street Shelter")).toBeVisible();
  await expect(getCheckbox(page, "Northside Food Pantry")).toBeHidden();
  await checkScreen(page, "referral-by-needs");

  await getField(page, "Search services").fill("dentist");
  await expect(getHeading(page, "No services match")).toBeVisible();
  await checkScreen(page, "referral-no-match");
  await getButton(page, "Show all services").click();

  for (const { name } of services.slice(0, 5)) {
    await getCheckbox(page, name).click();
  }
  await expect(getCheckbox(page, services[5].name)).toBeDisabled();
  await getField(page, "Note for the referral").fill("Has a small dog.");
  await checkScreen(page, "referral-five-chosen");
  await getButton(page, "Refer to 5 services").click();

  await expect(getHeading(page, "Referrals")).toBeVisible();
  await expect
    .poll(() => api.coordinator.get(`/cases/${caseRecord.id}`))
    .toMatchObject({ referrals: Array(5).fill({ note: "Has a small dog." }) });
});
