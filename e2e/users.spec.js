import { randomUUID } from "node:crypto";

import {
  checkScreen,
  expect,
  getButton,
  getDemoAgency,
  getField,
  getHeading,
  getRadio,
  getRow,
  openTab,
  signIn,
  test,
  waitForMessage,
} from "./support";

const LONG_NAME = "Alexandria Montgomery-Featherstonehaugh de la Cruz";

async function openUsers(page, login) {
  await signIn(page, login);
  await openTab(page, "Users");
}

test("check 11: a deactivated user returns to Sign in", async ({
  page,
  openPhone,
  agency,
}) => {
  const responderPage = await openPhone();
  await signIn(responderPage, agency.police);
  await openUsers(page, agency.admin);
  await getRow(page, agency.police.displayName).click();
  await expect(getRow(page, "Deactivate")).toBeVisible();
  await checkScreen(page, "users-active");

  await getRow(page, "Deactivate").click();
  await checkScreen(page, "users-deactivate");
  await getButton(page, "Deactivate").click();
  await expect(getRow(page, "Reactivate")).toBeVisible();
  await checkScreen(page, "users-deactivated");

  await expect(getField(responderPage, "Work email")).toBeVisible({
    timeout: 35_000,
  });
  await expect(
    responderPage.getByText(/account has been deactivated/),
  ).toBeVisible();
});

test("invites a user by mail", async ({ page, agency }) => {
  const email = `${randomUUID().slice(0, 8)}@example.org`;
  await openUsers(page, agency.admin);
  await getButton(page, "Invite user").click();
  await getButton(page, "Send invitation").click();
  await expect(page.getByText("Choose the responder's team.")).toBeVisible();
  await checkScreen(page, "users-invite-errors");
  await getField(page, "Full name").fill(LONG_NAME);
  await getField(page, "Work email").fill(email);
  await getRadio(page, "Station 4").click();
  await checkScreen(page, "users-invite");

  const { body } = await waitForMessage(email, () =>
    getButton(page, "Send invitation").click(),
  );

  expect(body).toContain("offramp://invitation");
  await getRow(page, LONG_NAME).click();
  await expect(getRow(page, "Resend invitation")).toBeVisible();
  await checkScreen(page, "users-invited");
});

test("shows a changed role and team in the list", async ({ page, agency }) => {
  await openUsers(page, agency.admin);
  await getRow(page, agency.police.displayName).click();
  await getButton(page, "Edit user").click();
  await getRadio(page, "Station 4").click();
  await page.getByRole("radio", { name: "Coordinator" }).click();
  await checkScreen(page, "users-edit");

  await getButton(page, "Save changes").click();
  await expect(getButton(page, "Edit user")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getRow(page, agency.police.displayName)).toContainText(
    "Coordinator · Station 4",
  );
});

test("filters and searches the users", { tag: "@demo" }, async ({ page }) => {
  await openUsers(page, (await getDemoAgency()).admin);
  await expect(getRow(page, "Responder ·").first()).toBeVisible();
  await checkScreen(page, "users-list");

  await getButton(page, "Status: Any status").click();
  await getRadio(page, "Locked").click();
  await getRow(page, /·.*Locked/).click();
  await expect(getRow(page, "Release lockout")).toBeVisible();
  await checkScreen(page, "users-locked");
  await getButton(page, "Back").click();

  await getField(page, "Search by name or email").fill("zzz");
  await expect(getHeading(page, "No one matches")).toBeVisible();
  await checkScreen(page, "users-no-results");
});

test("renames a team", async ({ page, agency }) => {
  await openUsers(page, agency.admin);
  await getButton(page, "Teams").click();
  await getRow(page, "Station 4").click();
  await getField(page, "Team name").fill("Central Patrol");
  await getButton(page, "Save team").click();
  await expect(page.getByText("Another team has this name.")).toBeVisible();
  await checkScreen(page, "users-team-duplicate");

  await getField(page, "Team name").fill("Station 14");
  await getButton(page, "Save team").click();

  await expect(getRow(page, "Station 14")).toBeVisible();
  await checkScreen(page, "users-teams");
});
