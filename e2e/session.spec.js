import {
  checkScreen,
  expect,
  expectHome,
  fillRequiredFields,
  getButton,
  getField,
  getHeading,
  openAssessment,
  openTab,
  relaunch,
  returnHome,
  setOffline,
  signIn,
  signOut,
  submitAssessment,
  test,
  unlock,
  waitForSmsCode,
} from "./support";

const LOCATION_NOTE = "Transit center, bay 4";

async function recordEncounter(page) {
  await getField(page, "Location note").fill(LOCATION_NOTE);
  await fillRequiredFields(page);
  await submitAssessment(page);
}

async function expectCaseSubmitted(page) {
  await expect(page.getByRole("button", { name: LOCATION_NOTE })).toContainText(
    "Submitted",
  );
}

test.beforeEach(async ({ page, agency }) => {
  // Only a launch after this has timers that the clock controls.
  await page.clock.install();
  await relaunch(page);
  await signIn(page, agency.police);
  await expect(getHeading(page, "No assessments yet")).toBeVisible();
});

test("warns before expiry and renews the session, until the user is deactivated", async ({
  page,
  agency,
  api,
}) => {
  const warning = page.getByRole("button", { name: "Session ends at" });
  await page.clock.fastForward("11:35:00");
  await unlock(page, agency.police);
  await expect(warning).toBeVisible();
  await checkScreen(page, "session-warning");

  await warning.click();
  await getField(page, "Password").fill(agency.police.password);
  await checkScreen(page, "session-renew");
  const code = await waitForSmsCode(agency.police.phone, () =>
    getButton(page, "Continue").click(),
  );
  await getField(page, "6-digit code").fill(code);
  await expectHome(page);
  await expect(warning).toBeHidden();

  await page.clock.fastForward("01:00:00");
  await unlock(page, agency.police);
  await expectHome(page);

  await api.admin.patch(`/users/${agency.police.id}`, { active: false });
  await expect(page.getByText("has been deactivated")).toBeVisible();
  await checkScreen(page, "signin-deactivated");
});

test("keeps a queued case through expiry, apart from the next user of a shared phone", async ({
  page,
  agency,
  api,
}) => {
  await setOffline(page, true);
  await openAssessment(page);
  await recordEncounter(page);
  await returnHome(page);
  await openTab(page, "Settings");
  await getButton(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("1 unsynced case");
  await checkScreen(page, "settings-sign-out-unsynced");
  await getButton(page, "Stay signed in").click();

  await page.clock.fastForward("12:00:00");
  await expect(getHeading(page, "Sign in")).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText("Your 12-hour session has ended.")).toBeVisible();
  await expect(getField(page, "Work email")).toHaveValue(agency.police.email);
  await checkScreen(page, "signin-expired");

  await signIn(page, agency.fire);
  await expect(getHeading(page, "No assessments yet")).toBeVisible();
  await signOut(page);
  expect(await api.coordinator.get("/cases")).toMatchObject({ items: [] });

  await signIn(page, agency.police);
  await expectCaseSubmitted(page);
});

test("records an assessment after expiry with no connection, and sends it after sign-in", async ({
  page,
  agency,
  api,
}) => {
  await setOffline(page, true);
  await page.clock.fastForward("12:00:00");
  await expect(getButton(page, "Record an assessment")).toBeVisible();
  await checkScreen(page, "signin-record-offline");

  await getButton(page, "Record an assessment").click();
  await expect(getHeading(page, "Offramp is locked")).toBeVisible();
  await checkScreen(page, "unlock-restricted");
  await unlock(page, agency.police);
  await expect(getHeading(page, "Encounter")).toBeVisible();
  await checkScreen(page, "assessment-restricted");
  await recordEncounter(page);
  await setOffline(page, false);
  await getButton(page, "Continue").click();
  await expect(getHeading(page, "Assessment saved")).toBeVisible();
  await checkScreen(page, "session-recorded-offline");
  await getButton(page, "Done").click();
  expect(await api.coordinator.get("/cases")).toMatchObject({ items: [] });

  await signIn(page, agency.police);
  await expectCaseSubmitted(page);
});
