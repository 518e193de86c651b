import {
  checkScreen,
  expect,
  expectAlert,
  expectHome,
  getButton,
  getField,
  getHeading,
  openDeepLink,
  openTab,
  relaunch,
  signIn,
  submitCredentials,
  test,
  unlock,
  waitForAccountMail,
} from "./support";

const NEW_PASSWORD = "copper meadow whistle";

test("resets a password from its mail, which ends other sessions and open challenges", async ({
  page,
  openPhone,
  agency,
}) => {
  const { police, fire } = agency;
  const otherPhone = await openPhone();
  await signIn(otherPhone, police);

  await getField(page, "Work email").fill(police.email);
  await getButton(page, "Forgot password?").click();
  await expect(getHeading(page, "Forgot your password?")).toBeVisible();
  await checkScreen(page, "reset-request");
  const { link } = await waitForAccountMail(police.email, () =>
    getButton(page, "Send reset email").click(),
  );
  await expect(getHeading(page, "Check your email")).toBeVisible();
  await checkScreen(page, "reset-sent");

  await getField(page, "Reset code").fill("7KQM-X2PD-9RTW");
  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save password").click();
  await expectAlert(page, "This code is wrong, used or expired.");
  await checkScreen(page, "reset-invalid-code");

  await relaunch(page);
  const staleCode = await submitCredentials(page, police);

  const sharedPhone = await openPhone();
  await signIn(sharedPhone, fire);
  await openDeepLink(sharedPhone, link);
  await expect(
    getHeading(sharedPhone, "Sign out to reset a password?"),
  ).toBeVisible();
  await checkScreen(sharedPhone, "reset-other-user");
  await getButton(sharedPhone, "Sign out and continue").click();
  await getField(sharedPhone, "New password").fill("password123");
  await getButton(sharedPhone, "Save password").click();
  await expectAlert(sharedPhone, "This password is too easy to guess.");
  await checkScreen(sharedPhone, "reset-weak-password");

  await getField(sharedPhone, "New password").fill(NEW_PASSWORD);
  await getButton(sharedPhone, "Save password").click();
  await signIn(sharedPhone, { ...police, password: NEW_PASSWORD });
  await expectHome(sharedPhone);

  await expect(otherPhone.getByText("You were signed out.")).toBeVisible();
  await checkScreen(otherPhone, "signin-revoked");
  await getField(page, "6-digit code").fill(staleCode);
  await expect(getHeading(page, "You need a new code")).toBeVisible();
  await checkScreen(page, "verify-expired");
});

test("changes the password, which then unlocks the app", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.fire);
  await openTab(page, "Settings");
  await getButton(page, "Change password").click();
  await expect(getHeading(page, "Choose a new password")).toBeVisible();
  await checkScreen(page, "password-empty");

  await getField(page, "Current password").fill("not the password");
  await getField(page, "New password").fill(NEW_PASSWORD);
  await getButton(page, "Save password").click();
  await expectAlert(page, "This is not your current password.");
  await checkScreen(page, "password-incorrect");

  await getField(page, "Current password").fill(agency.fire.password);
  await getButton(page, "Save password").click();
  await expect(getHeading(page, "Settings")).toBeVisible();

  await relaunch(page);
  await unlock(page, { password: NEW_PASSWORD });
  await expectHome(page);
});
