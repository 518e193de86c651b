import NativeScreenCapture from "expo-screen-capture/build/ExpoScreenCapture";

import { screenPrivacy } from "./screenPrivacy";

jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  allowScreenCapture: jest.fn(),
  preventScreenCapture: jest.fn(),
}));

test("secures the window on each call, since the activity may be new", async () => {
  await screenPrivacy.enableProtection();
  await screenPrivacy.enableProtection();

  expect(NativeScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(2);
});
