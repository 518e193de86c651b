import { expect } from "@playwright/test";

import { getButton, getHeading, getRadio } from "./locators";

/** Opens a blank assessment from Home. */
export async function openAssessment(page) {
  await getButton(page, "New assessment").click();
  await expect(getHeading(page, "Encounter")).toBeVisible();
}

export async function rateRisks(page) {
  await getRadio(page, "Suicide risk 2, Moderate").click();
  await getRadio(page, "Violence risk 0, None").click();
  await getRadio(page, "Medical risk 1, Low").click();
}

/** Answers everything that a form with a GPS position requires, as a diverted case. */
export async function fillRequiredFields(page) {
  await rateRisks(page);
  await page.getByRole("checkbox", { name: "Mental health" }).click();
  await getRadio(page, "Diverted").click();
}

/** Submits the form and waits for the referral picker. */
export async function submitAssessment(page) {
  await getButton(page, "Submit assessment").click();
  await expect(getHeading(page, "Refer to services")).toBeVisible();
}

/** Leaves the referral picker with no referral, then Case detail. */
export async function returnHome(page) {
  await page.getByRole("button", { name: /^(Skip|Continue)$/ }).click();
  await expect(page.getByRole("heading", { name: /^Case / })).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, "New assessment")).toBeVisible();
}
