import {
  checkScreen,
  expect,
  fillRequiredFields,
  getButton,
  getDeviceState,
  getField,
  getHeading,
  getRadio,
  openAssessment,
  pickDate,
  rateRisks,
  readDeviceStorage,
  relaunch,
  scrollToHeading,
  setDeviceState,
  signIn,
  submitAssessment,
  test,
  unlock,
} from "./support";

const LONG_NARRATIVE = "".padEnd(
  4000,
  "Calm after ten minutes of talking. Asked for somewhere to stay tonight. ",
);

async function getStorageSize(page) {
  return JSON.stringify(await readDeviceStorage(page)).length;
}

test("check 2: a fire responder gets the fire template", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.fire);
  await setDeviceState(page, { locationStatus: "pending" });
  await openAssessment(page);

  await expect(page.getByLabel("Incident type")).toBeVisible();
  await expect(page.getByLabel("Response to naloxone")).toBeVisible();
  await expect(
    page.getByLabel(/Specialists|Weapon|Arrestable|Force used|Commitment/),
  ).toHaveCount(0);
  await checkScreen(page, "assessment-locating");

  await setDeviceState(page, { locationStatus: "timeout" });
  await expect(page.getByText("No GPS signal")).toBeVisible();
  await checkScreen(page, "assessment-no-fix");
  await scrollToHeading(page, "Disposition");
  await checkScreen(page, "assessment-fire");
});

test("check 3: Submit with no needs shows an error on Needs", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.police);
  await openAssessment(page);
  await rateRisks(page);
  await getRadio(page, "Diverted").click();
  await scrollToHeading(page, "Encounter");

  await getButton(page, "Submit assessment").click();

  await expect(page.getByText("Choose at least one need.")).toBeInViewport();
  await expect(getHeading(page, "New assessment")).toBeVisible();
  await checkScreen(page, "assessment-errors");
});

test("check 10: without location permission, Submit needs a note", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.police);
  await setDeviceState(page, { locationStatus: "denied" });
  await openAssessment(page);
  await fillRequiredFields(page);

  await getButton(page, "Submit assessment").click();
  await expect(page.getByText("Describe the location.")).toBeInViewport();
  await checkScreen(page, "assessment-location-denied");

  await getField(page, "Location note").fill("Transit center, bay 4");
  await submitAssessment(page);
});

test("the shortest assessment takes at most 8 taps from Home", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.police);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener("pointerdown", () => (window.tapCount += 1), true);
  });

  await openAssessment(page);
  await fillRequiredFields(page);
  await submitAssessment(page);

  expect(await page.evaluate(() => window.tapCount)).toBe(7);
});

test("an autosaved draft survives a relaunch until it is discarded", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.police);
  await openAssessment(page);
  await getButton(page, "Change time").click();
  await pickDate(page, "2026-12-28T22:45");
  await getField(page, "Location note").fill("Transit center, bay 4");
  await page.getByRole("checkbox", { name: "CIT officer" }).click();
  await checkScreen(page, "assessment-police-encounter");

  await getRadio(page, "Yes").click();
  await getField(page, "Name").fill("Maria de los Angeles Featherstonehaugh");
  await getField(page, "Phone").fill("541 555 0142");
  await getRadio(page, "35–44").click();
  await scrollToHeading(page, "Subject");
  await checkScreen(page, "assessment-police-subject");

  await fillRequiredFields(page);
  await getRadio(page, "Suicide risk 3, High").click();
  await getButton(page, "Call 988").click();
  expect((await getDeviceState(page)).openedUrls).toEqual(["tel:988"]);
  await scrollToHeading(page, "Risk");
  await checkScreen(page, "assessment-police-risk");

  const previousSize = await getStorageSize(page);
  await getField(page, "Narrative").fill(LONG_NARRATIVE);
  await scrollToHeading(page, "Narrative");
  await checkScreen(page, "assessment-police-narrative");
  await expect
    .poll(() => getStorageSize(page))
    .toBeGreaterThan(previousSize + LONG_NARRATIVE.length);

  await relaunch(page);
  await unlock(page, agency.police);
  await page.getByRole("button", { name: /6 of 6 sections/ }).click();
  await expect(getField(page, "Narrative")).toHaveValue(LONG_NARRATIVE);
  await expect(page.getByText(/Dec 28.*10:45\sPM/)).toBeVisible();

  await getButton(page, "Discard draft").click();
  await checkScreen(page, "assessment-discard");
  await getButton(page, "Discard draft").click();
  await expect(getHeading(page, "No assessments yet")).toBeVisible();
});

test("a failed save is reported and loses nothing", async ({
  page,
  agency,
}) => {
  await signIn(page, agency.police);
  await openAssessment(page);
  await fillRequiredFields(page);
  await setDeviceState(page, { failingMethods: ["keyValueStore.setItems"] });

  await getField(page, "Location note").fill("Harbor Park");
  await getButton(page, "OK").click();
  await getButton(page, "Submit assessment").click();

  await expect(page.getByText("Draft not saved.")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("could not save");
  await checkScreen(page, "assessment-save-failed");
  await setDeviceState(page, { failingMethods: [] });
  await submitAssessment(page);
});

test("a rendering error keeps the draft", async ({ page, agency }) => {
  await signIn(page, agency.police);
  await openAssessment(page);
  await page.evaluate(() => {
    window.device.DateTimePicker = () => {
      throw new Error("Injected rendering error");
    };
  });

  await getField(page, "Location note").fill("Harbor Park");
  await getButton(page, "Change time").click();

  await expect(getHeading(page, "Something went wrong")).toBeVisible();
  // The unmounted navigator no longer updates the body height that it set in pixels.
  await page.addStyleTag({ content: "body { height: 100% }" });
  await checkScreen(page, "assessment-rendering-error");
  await getButton(page, "Reopen Offramp").click();
  await expect(page.getByRole("button", { name: /Harbor Park/ })).toBeVisible();
});
