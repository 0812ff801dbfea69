import { createFeedSources } from "../../src/feeds/feedSources";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { SECOND_MS } from "../../src/models/time";
import type { AppServices } from "../../src/services/AppServices";
import type { HttpClient } from "../../src/services/HttpClient";
import type { ScenarioId } from "../scenarios";
import { FakeBackgroundScheduler } from "./FakeBackgroundScheduler";
import { FakeHttpClient } from "./FakeHttpClient";
import { FakeLocationService } from "./FakeLocationService";
import { FakeNetworkMonitor } from "./FakeNetworkMonitor";
import { createNearbyIncidentResponder } from "./incidents/nswRfs";
import { MemoryStorage } from "./MemoryStorage";

const NETWORK_LOSS_DELAY_MS = 6 * SECOND_MS;

export interface SimulatedDevice extends Pick<AppServices, "appInfo" | "feeds"> {
  httpClient: FakeHttpClient;
  storage: MemoryStorage;
  fileStorage: MemoryStorage;
  location: FakeLocationService;
  network: FakeNetworkMonitor;
  backgroundScheduler: FakeBackgroundScheduler;
}

interface SimulationOptions {
  scenarioId: ScenarioId;
  /** Stored as if saved by an earlier launch; null for a fresh install. */
  settings?: object | null;
  /** Replaces the fake providers behind the feed sources. */
  liveHttpClient?: HttpClient;
}

function getScenarioSettings(scenarioId: ScenarioId): object | null {
  if (scenarioId === "first-run") return null;
  return { alertsOn: true, layers: { starlink: scenarioId === "high-load" } };
}

/** Returns the stand-ins that the dev entries and the tests share. Nothing outlives the process. */
export function createSimulatedDevice({
  scenarioId,
  settings = getScenarioSettings(scenarioId),
  liveHttpClient,
}: SimulationOptions): SimulatedDevice {
  const httpClient = new FakeHttpClient(scenarioId);
  const storage = new MemoryStorage();
  const fileStorage = new MemoryStorage();
  const location = new FakeLocationService();
  const network = new FakeNetworkMonitor(httpClient);

  if (settings) {
    const data = { disclaimerAccepted: true, ...settings };
    storage.items.set("settings", JSON.stringify({ version: 1, data }));
  }
  if (scenarioId === "first-run") {
    location.permissions = { foreground: "undetermined", background: "undetermined" };
  }
  if (scenarioId === "location-denied") {
    location.permissions = { foreground: "denied", background: "denied" };
  }
  if (scenarioId === "nearby-incident") {
    httpClient.setResponse(NSW_RFS_URL, createNearbyIncidentResponder());
  }
  if (scenarioId === "offline") setTimeout(() => network.setOnline(false), NETWORK_LOSS_DELAY_MS);

  return {
    appInfo: { version: "1.0.0", regionCode: "AU" },
    feeds: createFeedSources({ httpClient: liveHttpClient ?? httpClient, storage, fileStorage }),
    httpClient,
    storage,
    fileStorage,
    location,
    network,
    backgroundScheduler: new FakeBackgroundScheduler(),
  };
}
