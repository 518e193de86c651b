import { getAppInfo } from "./appInfo";
import { appState } from "./appState";
import { backgroundTask } from "./backgroundTask";
import { biometrics } from "./biometrics";
import { clipboard } from "./clipboard";
import { createConnectivity } from "./connectivity";
import { crypto } from "./crypto";
import DateTimePicker from "./DateTimePicker";
import { files } from "./files";
import { http } from "./http";
import { keyValueStore } from "./keyValueStore";
import { links } from "./links";
import { location } from "./location";
import { createNotifications } from "./notifications";
import { screenPrivacy } from "./screenPrivacy";
import { secureStore } from "./secureStore";
import { createSplashScreen } from "./splashScreen";

/** @typedef {ReturnType<typeof createDevice>} Device */

/** Creates the adapters through which the app uses the phone. Call it once, while the bundle loads. */
export function createDevice() {
  const appInfo = getAppInfo();

  return {
    appInfo,
    appState,
    backgroundTask,
    biometrics,
    clipboard,
    connectivity: createConnectivity(appInfo.apiUrl),
    crypto,
    DateTimePicker,
    files,
    http,
    keyValueStore,
    links,
    location,
    notifications: createNotifications(),
    screenPrivacy,
    secureStore,
    splashScreen: createSplashScreen(),
  };
}
