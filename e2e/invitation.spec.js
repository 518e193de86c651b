import {
  checkScreen,
  computeTotpCode,
  expect,
  expectAlert,
  expectHome,
  getButton,
  getDeviceState,
  getField,
  getHeading,
  inviteResponder,
  openDeepLink,
  relaunch,
  setDeviceState,
  signOut,
  test,
  TOTP_PERIOD_MS,
  waitForSmsCode,
} from "./support";

const PASSWORD = "harbor lantern gravel";

test("check 1: an invited responder signs in, enables biometrics and unlocks Home after a relaunch", async ({
  page,
  api,
}) => {
  const { link } = await inviteResponder(api, "Rosa Delgado");

  await relaunch(page, { initialUrl: link, biometricType: "face" });
  await expect(getHeading(page, "Welcome, Rosa Delgado")).toBeVisible();
  await checkScreen(page, "invitation-account");

  await getField(page, "New password").fill("password123");
  await getButton(page, "Continue").click();
  await expectAlert(page, "This password is too easy to guess.");
  await checkScreen(page, "invitation-weak-password");

  await getField(page, "New password").fill(PASSWORD);
  await page.getByRole("radio", { name: "Text message" }).click();
  await getField(page, "Mobile number").fill("206 555 0188");
  await checkScreen(page, "invitation-sms");
  const code = await waitForSmsCode("+12065550188", () =>
    getButton(page, "Continue").click(),
  );
  await expect(getHeading(page, "Check your messages")).toBeVisible();
  await checkScreen(page, "enrollment-sms");
  await getField(page, "6-digit code").fill(code);

  await expect(getHeading(page, "Unlock with Face ID")).toBeVisible();
  await checkScreen(page, "biometrics-offer");
  await setDeviceState(page, { biometricResults: ["failed", "unavailable"] });
  await getButton(page, "Turn on").click();
  await expectAlert(page, "You were not recognized.");
  await checkScreen(page, "biometrics-failed");
  await getButton(page, "Turn on").click();
  await expectAlert(page, "Offramp cannot use Face ID.");
  await checkScreen(page, "biometrics-unavailable");
  await getButton(page, "Turn on").click();
  await expectHome(page);

  await relaunch(page, { biometricPromptCount: 0 });
  await expectHome(page);
  expect(await getDeviceState(page)).toMatchObject({ biometricPromptCount: 1 });
});

test("enrolls an authenticator from a typed code, and refuses a replayed code", async ({
  page,
  api,
}) => {
  const displayName = "Maximiliana Featherstonehaugh-Villanueva";
  const { email, code, link } = await inviteResponder(api, displayName);

  async function submitPassword() {
    await getField(page, "Work email").fill(email);
    await getField(page, "Password").fill(PASSWORD);
    await getField(page, "Password").press("Enter");
    await expect(getHeading(page, "Open your authenticator")).toBeVisible();
  }

  await getButton(page, "I have an invitation").click();
  await expect(getHeading(page, "Join your agency")).toBeVisible();
  await checkScreen(page, "invitation-code");
  await getField(page, "Invitation code").fill(code.toLowerCase());
  await getButton(page, "Continue").click();
  await getField(page, "New password").fill(PASSWORD);
  await checkScreen(page, "invitation-long-name");
  await getButton(page, "Continue").click();

  await setDeviceState(page, { canOpenUrls: false });
  await getButton(page, "Add to authenticator").click();
  await expect(page.getByText("no authenticator app")).toBeVisible();
  await checkScreen(page, "enrollment-no-authenticator");
  await setDeviceState(page, { canOpenUrls: true });
  await getButton(page, "Add to authenticator").click();
  await expect(page.getByText("no authenticator app")).toBeHidden();
  await checkScreen(page, "enrollment-authenticator");

  const { openedUrls } = await getDeviceState(page);
  const secret = new URL(openedUrls[0]).searchParams.get("secret");
  const displayedKey = await page.getByTestId("setup-key").textContent();
  expect(displayedKey.replace(/\s/g, "")).toBe(secret);
  await getField(page, "6-digit code").fill(computeTotpCode(secret));
  await signOut(page);

  // Enrollment used the current time step, and the server accepts one step ahead.
  const signInCode = computeTotpCode(secret, Date.now() + TOTP_PERIOD_MS);
  await submitPassword();
  await checkScreen(page, "verify-authenticator");
  await getField(page, "6-digit code").fill(signInCode);
  await signOut(page);

  await submitPassword();
  await getField(page, "6-digit code").fill(signInCode);
  await expectAlert(page, "That code is not valid or was already used.");
  await checkScreen(page, "verify-replayed");

  await openDeepLink(page, link);
  await expectAlert(page, "This code is wrong, used or expired.");
  await checkScreen(page, "invitation-used");
});
