import {
  checkScreen,
  expect,
  fillRequiredFields,
  getButton,
  getField,
  getHeading,
  getRadio,
  getRow,
  openAssessment,
  readDeviceStorage,
  relaunch,
  returnHome,
  setOffline,
  signIn,
  submitAssessment,
  test,
  unlock,
} from "./support";

const TEXT_BY_LABEL = {
  "Location note": "5th Ave underpass",
  "Incident number": "P27-004512",
  Name: "Jordan Ellis",
  Phone: "5415550142",
  Narrative: "Asked for somewhere to stay tonight.",
};
const CASE_CONTENTS = [
  ...Object.values(TEXT_BY_LABEL),
  ...["44.05207", "-123.08675", "35_44", "mental_health", "diverted"],
  ...["misdemeanor", "riskSuicide", "encounterAt", "consent"],
];

/** Returns the case contents that storage holds as plain text or as base64. */
async function findReadableContents(page) {
  const storedText = Object.entries(await readDeviceStorage(page))
    .flatMap(([key, value]) => [key, value, Buffer.from(value, "base64")])
    .join("\n");
  return CASE_CONTENTS.filter((content) => storedText.includes(content));
}

async function submitCase(page, locationNote) {
  await openAssessment(page);
  await getField(page, "Location note").fill(locationNote);
  await fillRequiredFields(page);
  await submitAssessment(page);
  await returnHome(page);
}

test.beforeEach(async ({ page, agency }) => {
  await signIn(page, agency.police);
  await expect(getHeading(page, "No assessments yet")).toBeVisible();
});

test("check 4: an offline case is queued, survives a relaunch and is submitted on reconnect", async ({
  page,
  agency,
  api,
}) => {
  await setOffline(page, true);
  await submitCase(page, "5th Ave underpass");
  await expect(getRow(page, /5th Ave underpass/)).toContainText("Queued");
  await expect(getRow(page, /1 unsynced/)).toBeVisible();

  await relaunch(page);
  await unlock(page, agency.police);
  await getRow(page, /1 unsynced/).click();
  await expect(page.getByText("1 case waiting to send")).toBeVisible();
  await checkScreen(page, "sync-waiting");

  await setOffline(page, false);
  await expect(getHeading(page, "Everything is sent")).toBeVisible({
    timeout: 30_000,
  });
  await checkScreen(page, "sync-all-sent");
  await getButton(page, "Back").click();
  await expect(getRow(page, /5th Ave underpass/)).toContainText("Submitted");
  expect((await api.police.get("/sync")).cases).toMatchObject([
    { locationNote: "5th Ave underpass", status: "submitted" },
  ]);
});

test("device storage holds no readable text of a draft, queued or submitted case", async ({
  page,
}) => {
  await setOffline(page, true);
  await openAssessment(page);
  for (const [label, text] of Object.entries(TEXT_BY_LABEL)) {
    await getField(page, label).fill(text);
  }
  await getRadio(page, "35–44").click();
  await getRadio(page, "Misdemeanor").click();
  await fillRequiredFields(page);
  await getButton(page, "Back").click();
  await getRow(page, /5 of 6 sections/).click();
  expect(await findReadableContents(page)).toEqual([]);

  await submitAssessment(page);
  await returnHome(page);
  expect(await findReadableContents(page)).toEqual([]);

  await setOffline(page, false);
  await expect(getRow(page, /5th Ave underpass/)).toContainText("Submitted");
  expect(await findReadableContents(page)).toEqual([]);
});

test("a case that the server rejects is flagged, reopened and sent", async ({
  page,
  api,
}) => {
  await page.route("**/outbox", (route, request) =>
    route.continue({
      postData: request.postData().replace('["mental_health"]', "[]"),
    }),
  );
  await submitCase(page, "Harbor Park");
  await expect(getRow(page, /Harbor Park/)).toContainText("Not sent");
  await page.unroute("**/outbox");
  await checkScreen(page, "home-flagged");

  await getRow(page, /1 case not sent/).click();
  await expect(page.getByText("Some details were not accepted.")).toBeVisible();
  await checkScreen(page, "sync-flagged");
  await getButton(page, "Discard assessment").click();
  await checkScreen(page, "sync-discard");
  await getButton(page, "Keep it").click();

  await getButton(page, "Reopen and fix").click();
  await expect(page.getByText("This case was not accepted")).toBeVisible();
  await checkScreen(page, "assessment-reopened");
  await submitAssessment(page);
  await expect
    .poll(async () => (await api.police.get("/sync")).cases)
    .toMatchObject([{ locationNote: "Harbor Park" }]);
});
