import { Linking } from "react-native";

import { links } from "./links";

const INVITATION_URL = "offramp://invitation?code=ABCD";

test("returns true when an app opens the URL", async () => {
  expect(await links.openUrl("tel:988")).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:988");
});

test("returns false when no app opens the URL", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found"));

  expect(await links.openUrl("otpauth://totp/Offramp")).toBe(false);
});

test("opens the app's page in the OS settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test("returns the URL that launched the app", async () => {
  Linking.getInitialURL.mockResolvedValueOnce(INVITATION_URL);

  expect(await links.getInitialUrl()).toBe(INVITATION_URL);
});

test("passes an incoming URL to the listener", () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: INVITATION_URL });

  expect(listener).toHaveBeenCalledWith(INVITATION_URL);
});
