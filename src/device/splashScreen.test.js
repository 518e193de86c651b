import * as SplashScreen from "expo-splash-screen";

import { createSplashScreen } from "./splashScreen";

jest.mock("expo-splash-screen");

test("keeps the splash screen visible after the first render", () => {
  createSplashScreen();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
});

test("hides the splash screen on request", async () => {
  await createSplashScreen().hideSplashScreen();

  expect(SplashScreen.hideAsync).toHaveBeenCalled();
});
