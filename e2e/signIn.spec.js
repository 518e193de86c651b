import {
  buildWrongCode,
  checkScreen,
  expect,
  expectAlert,
  expectHome,
  getButton,
  getField,
  getHeading,
  setOffline,
  submitCredentials,
  test,
  waitForSmsCode,
} from "./support";

test("signs in after being offline, a timeout, a wrong password and a wrong code", async ({
  page,
  agency,
}) => {
  const { police } = agency;
  await page.clock.install();
  await expect(getHeading(page, "Sign in")).toBeVisible();
  await checkScreen(page, "signin-empty");

  await getButton(page, "Continue").click();
  await expectAlert(page, "Enter a work email.");
  await checkScreen(page, "signin-required");

  await getField(page, "Work email").fill(police.email);
  await getField(page, "Password").fill("not the password");
  await setOffline(page, true);
  await expect(page.getByText("Signing in needs a connection")).toBeVisible();
  await checkScreen(page, "signin-offline");
  await setOffline(page, false);

  await page.route("**/auth/login", () => page.clock.fastForward("00:15"), {
    times: 1,
  });
  await getButton(page, "Continue").click();
  await expectAlert(page, "The server took too long");
  await checkScreen(page, "signin-timeout");

  await getButton(page, "Retry").click();
  await expectAlert(page, "The email or password is incorrect.");
  await checkScreen(page, "signin-wrong-password");

  const firstCode = await submitCredentials(page, police);
  await getField(page, "6-digit code").fill(firstCode.slice(0, 4));
  await checkScreen(page, "verify-sms");

  await getField(page, "6-digit code").fill(buildWrongCode(firstCode));
  await expectAlert(page, "That code is not valid.");
  await checkScreen(page, "verify-wrong-code");

  const secondCode = await waitForSmsCode(police.phone, () =>
    getButton(page, "Send a new code").click(),
  );
  await expect(page.getByText("New code sent.")).toBeVisible();
  await checkScreen(page, "verify-resent");
  await getField(page, "6-digit code").pressSequentially(secondCode);
  await expectHome(page);
});

test("locks sign-in after five wrong codes", async ({ page, agency }) => {
  const wrongCode = buildWrongCode(await submitCredentials(page, agency.fire));

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await getField(page, "6-digit code").fill(wrongCode);
    await expect(getField(page, "6-digit code")).toHaveValue("");
  }
  await getField(page, "6-digit code").fill(wrongCode);
  await expect(getHeading(page, "Sign-in is locked")).toBeVisible();
  await checkScreen(page, "verify-locked");

  await getButton(page, "Start again").click();
  await getButton(page, "Continue").click();
  await expectAlert(page, "Too many attempts. Try again in 15 minutes.");
  await checkScreen(page, "signin-locked");
});
