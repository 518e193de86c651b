import {
  checkScreen,
  expect,
  expectAlert,
  expectHome,
  getButton,
  getField,
  getHeading,
  openTab,
  relaunch,
  setDeviceState,
  setOffline,
  signIn,
  test,
  unlock,
} from "./support";

async function backgroundApp(page, duration) {
  await setDeviceState(page, { appState: "background" });
  await page.clock.fastForward(duration);
  await setDeviceState(page, { appState: "active" });
}

test("locks after 5 background or 30 idle minutes, and keeps the open form", async ({
  page,
  agency,
}) => {
  await page.clock.install();
  await relaunch(page);
  await signIn(page, agency.police);
  await openTab(page, "Settings");
  await getButton(page, "Change password").click();
  const openField = getField(page, "New password");
  await openField.fill("half");

  await backgroundApp(page, "04:00");
  await expect(openField).toBeVisible();

  await backgroundApp(page, "05:00");
  await expect(getHeading(page, "Offramp is locked")).toBeVisible();
  await expect(openField).toBeHidden();
  await checkScreen(page, "unlock-password");
  await unlock(page, agency.police);

  await page.clock.fastForward("20:00");
  await openField.press("End");
  await openField.pressSequentially(" typed");
  await page.clock.fastForward("20:00");
  await expect(openField).toBeVisible();

  await page.clock.fastForward("10:00");
  await expect(getHeading(page, "Offramp is locked")).toBeVisible();
  await unlock(page, agency.police);
  await expect(openField).toHaveValue("half typed");
});

test("requires the password after 3 failed prompts, also offline and after a relaunch", async ({
  openPhone,
  agency,
}) => {
  const page = await openPhone({ biometricType: "fingerprint" });
  await signIn(page, agency.police);
  await getButton(page, "Turn on").click();
  await expectHome(page);
  await setOffline(page, true);

  await relaunch(page, { defaultBiometricResult: "unavailable" });
  await expect(page.getByText("cannot use Touch ID right now")).toBeVisible();
  await checkScreen(page, "unlock-unavailable");

  await relaunch(page, { defaultBiometricResult: "cancelled" });
  await expect(getButton(page, "Unlock with Touch ID")).toBeVisible();
  await checkScreen(page, "unlock-biometric");
  await getButton(page, "Use password").click();
  await checkScreen(page, "unlock-password-chosen");
  await getButton(page, "Sign out").click();
  await expect(getHeading(page, "Sign out?")).toBeVisible();
  await checkScreen(page, "unlock-sign-out");

  await relaunch(page, { defaultBiometricResult: "failed" });
  await expectAlert(page, "Not recognized.");
  await checkScreen(page, "unlock-failed");
  await relaunch(page);
  await expectAlert(page, "Not recognized.");
  await getButton(page, "Unlock with Touch ID").click();
  await expect(page.getByText("Too many failed attempts")).toBeVisible();
  await checkScreen(page, "unlock-password-required");

  await getField(page, "Password").fill("not the password");
  await getButton(page, "Unlock").click();
  await expectAlert(page, "4 attempts left");
  await checkScreen(page, "unlock-wrong-password");
  await unlock(page, agency.police);
  await expectHome(page);
});

test("waits for unavailable secure storage without losing the session", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.police);

  await relaunch(page, { failingMethods: ["secureStore.getItem"] });
  await expect(getHeading(page, "Secure storage is unavailable")).toBeVisible();
  await checkScreen(page, "storage-unavailable");

  await relaunch(page, { failingMethods: ["secureStore.setItem"] });
  await unlock(page, agency.police);
  await expect(getHeading(page, "This phone could not save")).toBeVisible();
  await checkScreen(page, "storage-write-failed");
  await getButton(page, "OK").click();
  await expectHome(page);
});
