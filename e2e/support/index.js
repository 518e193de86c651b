export { expect } from "@playwright/test";

export { checkScreen } from "./checkScreen";
export { createApiClient } from "./createApiClient";
export { test } from "./fixtures";
export { listMessages, waitForMessage, waitForSmsCode } from "./messages";
export {
  getDeviceState,
  openDeepLink,
  pickDate,
  readDeviceStorage,
  relaunch,
  runBackgroundTask,
  setDeviceState,
  setOffline,
  tapNotification,
} from "./phone";
export {
  getButton,
  getField,
  signIn,
  submitCredentials,
  unlock,
} from "./signIn";
