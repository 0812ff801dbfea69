import "@expo/metro-runtime";
import "./limitWindowWidth";
import "./preview.css";

import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import type { AppServices } from "../../src/services/AppServices";
import { createAxiosHttpClient } from "../../src/services/axiosHttpClient";
import type { LinkOpener } from "../../src/services/LinkOpener";
import { createMapsAppRoutingService } from "../../src/services/mapsAppRoutingService";
import { createSimulatedDevice } from "../fakes/createSimulatedDevice";
import { SCENARIO_IDS, type ScenarioId } from "../scenarios";
import SimulatedApp from "../SimulatedApp";
import { getSimulatedSurface } from "./map/simulatedMapStatus";
import { ToastNotifier } from "./ToastNotifier";

const parameters = new URLSearchParams(window.location.search);
const scenarioId = SCENARIO_IDS.find((id) => id === parameters.get("scenario")) ?? "default";
const liveHttpClient =
  parameters.get("feeds") === "live" ? createAxiosHttpClient("Skyvane/preview") : undefined;

async function openBrowserTab(url: string): Promise<void> {
  window.open(url, "_blank", "noopener");
}

const links: LinkOpener = {
  openWebPage: openBrowserTab,
  openExternalApp: openBrowserTab,
  openSystemSettings: async () => window.alert("On a phone, this opens Skyvane's system settings."),
};

const device = createSimulatedDevice({ scenarioId, liveHttpClient });
if (parameters.get("feeds") === "pending") {
  device.httpClient.setResponse("https://", () => new Promise(() => undefined));
}

const services: AppServices = {
  ...device,
  notifier: new ToastNotifier(scenarioId === "first-run" ? "undetermined" : "granted"),
  speech: { speak: (text) => window.speechSynthesis.speak(new SpeechSynthesisUtterance(text)) },
  haptics: { play: () => undefined },
  links,
  routing: createMapsAppRoutingService(links, { os: "android", version: 0 }),
  MapSurface: getSimulatedSurface(parameters.get("map")),
};

// Browser tests and the developer console change the stand-ins through this global.
Object.assign(window, { skyvaneServices: services });

function handleScenarioChange(selectedId: ScenarioId): void {
  window.location.search = `?scenario=${selectedId}`;
}

function BrowserPreview(): ReactElement {
  return (
    <SimulatedApp
      services={services}
      scenarioId={scenarioId}
      onScenarioChange={handleScenarioChange}
      labelOffset={5}
    />
  );
}

registerRootComponent(BrowserPreview);
