import {
  checkScreen,
  expect,
  getButton,
  getDeviceState,
  getHeading,
  relaunch,
  signIn,
  test,
} from "./support";

test("keeps a responder's settings over a relaunch, and signs out", async ({
  openPhone,
  agency,
}) => {
  const page = await openPhone({
    biometricType: "face",
    notificationPermission: "granted",
  });
  const settingsTab = page.getByRole("tab", { name: "Settings" });
  const biometricSwitch = page.getByRole("switch", {
    name: "Biometric unlock",
  });
  await signIn(page, agency.police);
  await getButton(page, "Not now").click();
  await settingsTab.click();

  await biometricSwitch.click();
  await expect(biometricSwitch).toBeChecked();
  await checkScreen(page, "settings-responder");
  await page.getByRole("radio", { name: "Dark" }).click();
  await checkScreen(page, "settings-dark-theme");

  await relaunch(page, { notificationPermission: "denied" });
  await settingsTab.click();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await page.getByRole("radio", { name: "System" }).click();
  await page.getByRole("button", { name: "Open phone settings" }).click();
  expect(await getDeviceState(page)).toMatchObject({ settingsOpenCount: 1 });
  await checkScreen(page, "settings-notifications-denied");

  await getButton(page, "Sign out").click();
  await expect(getHeading(page, "Sign out?")).toBeVisible();
  await checkScreen(page, "settings-sign-out");
  await getButton(page, "Sign out").click();
  await expect(getHeading(page, "Sign in")).toBeVisible();

  await relaunch(page, { biometricType: null });
  await signIn(page, agency.admin);
  await settingsTab.click();
  await expect(biometricSwitch).toBeDisabled();
  await checkScreen(page, "settings-admin");
});
