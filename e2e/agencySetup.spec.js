import { randomUUID } from "node:crypto";

import {
  checkScreen,
  expect,
  getButton,
  getField,
  getHeading,
  getRadio,
  openTab,
  pickCsvFile,
  sendRequest,
  signIn,
  test,
} from "./support";

const SERVICES_CSV = [
  "\uFEFFCounty resource list",
  "Organization;Type;Phone;Address",
  "Café Esperanza;Food pantry;555-0120;12 Alder Street",
  "Mill Street Shelter;Shelter;555-0111;88 Mill Street",
  "Mill Street Shelter;Substance abuse;555-0111;88 Mill Street",
  ";Shelter;555-0199;",
].join("\r\n");

function buildUsersCsv() {
  const domain = `${randomUUID().slice(0, 8)}.example`;
  return [
    "Name,Email,Role,Team",
    `Tom Becker,t.becker@${domain},Responder,Station 12`,
    `Amy Kowalski,a.kowalski@${domain},Responder,South Precinct`,
  ].join("\n");
}

test("leads a new agency through teams, services and invitations", async ({
  page,
}) => {
  const { admin } = await sendRequest("POST", "/dev/agencies?adminOnly=true");
  await signIn(page, admin);
  await expect(page.getByText("0 of 3 done")).toBeVisible();
  await checkScreen(page, "setup-checklist");

  await getButton(page, "Add teams").click();
  await expect(getHeading(page, "No teams yet")).toBeVisible();
  await checkScreen(page, "setup-no-teams");
  await getButton(page, "Add team").click();
  await getField(page, "Team name").fill("Station 12");
  await getRadio(page, "Fire").click();
  await getButton(page, "Save team").click();
  await getButton(page, "Back").click();
  await expect(page.getByText("1 of 3 done")).toBeVisible();
  await checkScreen(page, "setup-checklist-services");

  await getButton(page, "Import").click();
  await pickCsvFile(page, "resources.csv", SERVICES_CSV);
  await expect(page.getByText("Café Esperanza")).toBeVisible();
  await expect(page.getByText("Line 6")).toBeVisible();
  await checkScreen(page, "setup-import-services-preview");
  await getButton(page, "Import 2 services").click();
  await expect(page.getByText("2 of 3 done")).toBeVisible();

  await getButton(page, "Import").click();
  await expect(getHeading(page, "Import users")).toBeVisible();
  await checkScreen(page, "setup-import-users");
  await pickCsvFile(page, "roster.csv", buildUsersCsv());
  await expect(page.getByText("No team has this name.")).toBeVisible();
  await checkScreen(page, "setup-import-users-preview");
  await getButton(page, "Invite 1 user").click();

  await expect(getHeading(page, "No cases in this period")).toBeVisible();
});

test("names the fix for a file in a legacy encoding", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.admin);
  await openTab(page, "Services");
  await getButton(page, "Import a CSV file").click();
  await expect(getHeading(page, "Import services")).toBeVisible();

  await pickCsvFile(
    page,
    "resources.csv",
    Buffer.from("Name\nCafé Esperanza\n", "latin1"),
  );

  await expect(page.getByRole("alert")).toContainText(/Line 2 .* CSV UTF-8/);
  await checkScreen(page, "setup-import-unreadable");
});
