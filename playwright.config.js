const { defineConfig } = require("@playwright/test");

const { getLaunchOptions } = require("./scripts/chromium");

module.exports = defineConfig({
  testDir: "e2e",
  testMatch: "**/*.spec.js",
  globalSetup: "./e2e/support/globalSetup.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    // The time zone of the agencies that the dev server creates.
    timezoneId: "America/Chicago",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
