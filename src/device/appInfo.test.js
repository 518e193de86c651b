import Constants from "expo-constants";
import { Platform } from "react-native";

import { getAppInfo } from "./appInfo";

jest.mock("expo-constants", () => ({ expoConfig: null }));

test("uses the configured API address", () => {
  Constants.expoConfig = {
    version: "1.2.3",
    hostUri: "metro.test:8081",
    extra: { apiUrl: "https://offramp.test" },
  };

  expect(getAppInfo()).toEqual({
    version: "1.2.3",
    apiUrl: "https://offramp.test",
    platform: Platform.OS,
  });
});

test("finds the dev server on Metro's host when no address is configured", () => {
  Constants.expoConfig = {
    hostUri: "metro.test:8081",
    extra: { devServerPort: "9090" },
  };

  expect(getAppInfo().apiUrl).toBe("http://metro.test:9090");
});
