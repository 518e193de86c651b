import { registerRootComponent } from "expo";

import { createApp } from "~/app";

import { createBrowserDevice } from "./browser/createBrowserDevice";
import { createDeviceStore } from "./browser/createDeviceStore";
import { renderSystemUi } from "./browser/renderSystemUi";

const store = createDeviceStore();
const device = createBrowserDevice(store);

// Playwright and the browser's console drive the fakes through `device.controls`.
window.device = device;

// React Navigation sets the page's height in pixels, and stops updating it when its stack unmounts.
document.documentElement.style.height = "100%";
document.body.style.height = "100%";

renderSystemUi(store);
registerRootComponent(createApp(device));
