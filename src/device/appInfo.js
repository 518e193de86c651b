import Constants from "expo-constants";
import { Platform } from "react-native";

export function getAppInfo() {
  return {
    version: Constants.expoConfig.version,
    apiUrl: getApiUrl(Constants.expoConfig),
    platform: Platform.OS,
  };
}

/** Without a configured address, the dev server runs on the computer that runs Metro. */
function getApiUrl({ extra, hostUri }) {
  if (extra.apiUrl) return extra.apiUrl;
  const { hostname } = new URL(`http://${hostUri}`);
  return `http://${hostname}:${extra.devServerPort}`;
}
