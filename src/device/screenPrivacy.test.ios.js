import * as ScreenCapture from "expo-screen-capture";

import { screenPrivacy } from "./screenPrivacy";

jest.mock("expo-screen-capture");

test("blurs the app switcher's preview fully", async () => {
  await screenPrivacy.enableProtection();

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(
    1,
  );
});
