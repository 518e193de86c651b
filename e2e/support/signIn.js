import { expect } from "@playwright/test";

import { getButton, getField } from "./locators";
import { waitForSmsCode } from "./messages";

/** Submits the Sign in screen and returns the code that is sent by SMS. */
export async function submitCredentials(page, { email, password, phone }) {
  await getField(page, "Work email").fill(email);
  await getField(page, "Password").fill(password);
  return waitForSmsCode(phone, () => getButton(page, "Continue").click());
}

/**
 * Signs in through the screens. On a phone with a `biometricType`, it stops at
 * the offer to enable biometrics.
 */
export async function signIn(page, login) {
  const code = await submitCredentials(page, login);
  await getField(page, "6-digit code").fill(code);
  await expect(getField(page, "6-digit code")).toBeHidden();
}

/** Unlocks the app with the password. */
export async function unlock(page, { password }) {
  await getField(page, "Password").fill(password);
  await getButton(page, "Unlock").click();
  await expect(getField(page, "Password")).toBeHidden();
}
