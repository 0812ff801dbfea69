import { registerRootComponent } from "expo";
import { createElement } from "react";

import App from "./src/App";
import { defineAlertTask } from "./src/services/device/backgroundTask";
import { createDeviceServices, createHeadlessServices } from "./src/services/device/deviceServices";

// A background launch evaluates this module and mounts no component.
defineAlertTask(createHeadlessServices);

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
