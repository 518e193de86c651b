import { test as baseTest, expect } from "@playwright/test";

import { createApiClient } from "./createApiClient";
import { installApp } from "./phone";
import { sendRequest } from "./sendRequest";

export const test = baseTest.extend({
  baseURL: ({}, use) => use(process.env.E2E_API_URL),

  /** The state of the fakes when `page` first launches; set it with `test.use`. */
  deviceState: [{}, { option: true }],

  /** A new, empty agency: a login for each of police, fire, coordinator and admin. */
  agency: async ({}, use) => use(await sendRequest("POST", "/dev/agencies")),

  api: ({ agency }, use) =>
    use({
      police: createApiClient(agency.police, "police"),
      fire: createApiClient(agency.fire, "fire"),
      coordinator: createApiClient(agency.coordinator),
      admin: createApiClient(agency.admin),
    }),

  /** Launches the app on a new phone, which is a browser context, and returns its page. */
  async openPhone({ browser }, use) {
    const contexts = [];
    const pageErrors = [];
    await use(async (deviceState) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => pageErrors.push(error.stack || error));
      await installApp(page, deviceState);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "Uncaught page errors").toEqual([]);
  },

  page: async ({ openPhone, deviceState }, use) =>
    use(await openPhone(deviceState)),
});
