import { expect } from "@playwright/test";

import { getButton, getField, getRadio } from "./locators";

export function getCaseNumber({ id }) {
  return `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();
}

/** Opens `caseRecord` from a list that shows case numbers. */
export async function openCase(page, caseRecord) {
  await page
    .getByRole("button", { name: getCaseNumber(caseRecord) })
    .first()
    .click();
  await expectCaseOpen(page, caseRecord);
}

export function expectCaseOpen(page, caseRecord) {
  const name = `Case ${getCaseNumber(caseRecord)}`;
  return expect(page.getByRole("heading", { name })).toBeVisible();
}

export function expectCaseStatus(page, label) {
  return expect(page.getByTestId("case-status").last()).toContainText(label);
}

/** Moves the open case to the status with `label`, as a coordinator. */
export async function moveCase(page, label, note = "") {
  await getButton(page, "Change status").click();
  await getRadio(page, new RegExp(`^${label}`)).click();
  await getField(page, "Note").fill(note);
  await getButton(page, `Move to ${label}`).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}
