import path from "node:path";

import { REGULAR_DISPLAY, setDisplay } from "./display";
import { PREVIEW_DIRECTORY } from "./exportPreview";

/** Matches the preview's page, bundle and assets, and no API route. */
const PREVIEW_URL_PATTERN = /^http:\/\/[^/]+\/(\?|_expo\/|assets\/)/;

/** Turns off the fake OS prompts and banners that a person would answer by hand. */
const TEST_DEVICE_STATE = {
  biometricType: null,
  defaultBiometricResult: "success",
  isNotificationBannerEnabled: false,
};

/** Installs the app in the browser context of `page` and launches it. */
export async function installApp(page, deviceState) {
  // Served from disk rather than over HTTP, so that the app also launches offline.
  await page.context().route(PREVIEW_URL_PATTERN, (route, request) => {
    const { pathname } = new URL(request.url());
    const fileName = pathname === "/" ? "index.html" : decodeURI(pathname);
    return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, fileName) });
  });
  // Chromium treats such a page as public, so its WebSocket needs this permission.
  await page.context().grantPermissions(["local-network-access"]);
  await setDisplay(page, REGULAR_DISPLAY);
  await launchApp(page, { ...TEST_DEVICE_STATE, ...deviceState });
}

/** Stops the app, applies `deviceState`, and launches the app again. */
export async function relaunch(page, deviceState) {
  const { isConnected } = await getDeviceState(page);
  await launchApp(page, { isConnected, ...deviceState });
}

async function launchApp(page, deviceState) {
  const query = new URLSearchParams({
    apiPort: new URL(process.env.E2E_API_URL).port,
    state: JSON.stringify(deviceState),
  });
  await page.goto(`/?${query}`);
}

/** Airplane mode: requests fail, and the connectivity adapter reports it. */
export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  // After a navigation, Chromium's emulation no longer updates navigator.onLine.
  await setDeviceState(page, { isConnected: !isOffline });
}

export function getDeviceState(page) {
  return page.evaluate(() => window.device.controls.getState());
}

export function setDeviceState(page, deviceState) {
  return page.evaluate(
    (state) => window.device.controls.setState(state),
    deviceState,
  );
}

/** Waits until the OS displays a notification, then taps the latest one. */
export async function tapNotification(page) {
  await page.waitForFunction(
    () => window.device.controls.getState().presentedNotifications.length > 0,
  );
  await page.evaluate(() => window.device.controls.tapNotification());
}

/** Opens `url` in the running app. For a cold start, use `relaunch(page, { initialUrl })`. */
export function openDeepLink(page, url) {
  return page.evaluate(
    (link) => window.device.controls.openDeepLink(link),
    url,
  );
}

export function runBackgroundTask(page) {
  return page.evaluate(() => window.device.controls.runBackgroundTask());
}

/** Answers the open date picker with a local "YYYY-MM-DD" or "YYYY-MM-DDTHH:mm". */
export async function pickDate(page, value) {
  const picker = page.getByTestId("date-picker");
  await picker.getByLabel("Date").fill(value);
  await picker.getByRole("button", { name: "Done" }).click();
}

/** Returns every item of the key-value store as it is at rest, keyed as stored. */
export function readDeviceStorage(page) {
  return page.evaluate(async () => {
    const { getAllKeys, getItems } = window.device.keyValueStore;
    return Object.fromEntries(await getItems(await getAllKeys()));
  });
}
