import { clipboard } from "~/device/clipboard";
import { crypto } from "~/device/crypto";
import { http } from "~/device/http";

import { version } from "../../package.json";
import { createFakeAdapters } from "../fakes/createFakeAdapters";
import { injectFaults } from "../fakes/injectFaults";
import { browserKeyValueStore, fakeSecureStore } from "./browserStorage";
import FakeDateTimePicker from "./FakeDateTimePicker";
import { fakeFiles } from "./fakeFiles";

const DEFAULT_API_PORT = "8080";

/** Creates a `device` from the real adapters that run in a browser, and fakes for the rest. */
export function createBrowserDevice(store) {
  return {
    ...createFakeAdapters(store),
    ...injectFaults(store, {
      secureStore: fakeSecureStore,
      keyValueStore: browserKeyValueStore,
    }),
    appInfo: { version, apiUrl: getApiUrl(), platform: "ios" },
    clipboard,
    crypto,
    http,
    files: fakeFiles,
    DateTimePicker: FakeDateTimePicker,
  };
}

/** The server is on the preview's host, at the port of the `apiPort` query parameter. */
function getApiUrl() {
  const url = new URL(window.location.href);
  url.port = url.searchParams.get("apiPort") ?? DEFAULT_API_PORT;
  return url.origin;
}
