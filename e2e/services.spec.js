import {
  checkScreen,
  expect,
  getButton,
  getCheckbox,
  getDeviceState,
  getField,
  getHeading,
  LONG_SERVICE,
  openTab,
  SERVICES,
  setOffline,
  signIn,
  test,
} from "./support";

test("a responder finds and calls a service offline", async ({
  page,
  agency,
  api,
}) => {
  const callButtons = getButton(page, /^Call /);
  await api.admin.addServices([...SERVICES, LONG_SERVICE]);
  await signIn(page, agency.police);
  await openTab(page, "Services");
  await expect(callButtons).toHaveCount(7);
  await checkScreen(page, "services-list");

  await setOffline(page, true);
  await getCheckbox(page, "Housing").click();
  await expect(callButtons).toHaveCount(2);
  await getField(page, "Search services").fill("dentist");
  await expect(getHeading(page, "No services match")).toBeVisible();
  await checkScreen(page, "services-no-match");
  await getField(page, "Search services").fill("wilamette");
  await expect(callButtons).toHaveCount(1);
  await checkScreen(page, "services-search-offline");

  await getButton(page, /^Greater Willamette/).click();
  await expect(page.getByRole("dialog")).toContainText(LONG_SERVICE.address);
  await checkScreen(page, "services-details");
  await getButton(page, "Close").click();
  await callButtons.click();
  await checkScreen(page, "services-choose-number");
  await getButton(page, /ext\. 204/).click();

  expect((await getDeviceState(page)).openedUrls).toEqual([
    "tel:5415550120,204",
  ]);
});

test("an admin adds, deactivates and deletes a service", async ({
  page,
  agency,
  api,
}) => {
  await signIn(page, agency.admin);
  await openTab(page, "Services");
  await expect(getHeading(page, "Add your first service")).toBeVisible();
  await checkScreen(page, "services-first-use");

  await getButton(page, "Add service").click();
  await getButton(page, "Save service").click();
  await expect(page.getByRole("alert")).toHaveCount(2);
  await checkScreen(page, "services-form-errors");
  await getField(page, "Name").fill("Mill Street Shelter");
  await getCheckbox(page, "Housing").click();
  await getField(page, "Phone").fill("(541) 555-0111");
  await getField(page, "Hours").fill("Intake 6 PM to 2 AM");
  await getButton(page, "Save service").click();
  await getButton(page, /^Mill Street Shelter/).click();
  expect((await api.police.get("/services")).items).toMatchObject([
    { name: "Mill Street Shelter", categories: ["housing"] },
  ]);

  await getButton(page, "Edit service").click();
  await page.getByRole("switch", { name: "Active" }).click();
  await checkScreen(page, "services-form-edit");
  await getButton(page, "Save service").click();
  await expect(getButton(page, /Inactive/)).toBeVisible();
  expect((await api.police.get("/services")).items).toEqual([]);
  await checkScreen(page, "services-admin-inactive");

  await getButton(page, /^Mill Street Shelter/).click();
  await getButton(page, "Edit service").click();
  await getButton(page, "Delete service").click();
  await checkScreen(page, "services-form-delete");
  await getButton(page, "Delete").click();
  await expect(getHeading(page, "Add your first service")).toBeVisible();
});
