import { registerRootComponent } from "expo";

import { createApp } from "~/app";
import { createDevice } from "~/device";

registerRootComponent(createApp(createDevice()));
