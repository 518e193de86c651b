const { defineConfig } = require("@playwright/test");

const { getLaunchOptions } = require("./scripts/chromium");

module.exports = defineConfig({
  testDir: "e2e",
  testMatch: "**/*.spec.js",
  globalSetup: "./e2e/support/globalSetup.js",
  fullyParallel: true,
  projects: [
    // These tests share the demo logins, and two concurrent sign-ins could read each other's code.
    { name: "demo", grep: /@demo/, workers: 1 },
    { name: "isolated", grepInvert: /@demo/ },
  ],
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
