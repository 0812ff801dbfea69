// The fixture is what released builds have stored. When a test here fails, add a migration.
import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { FEED_IDS } from "../../src/models/incident";
import { MINUTE_MS } from "../../src/models/time";
import { getAlertRepository } from "../../src/polling/alertRepository";
import { createIncidentRepository } from "../../src/polling/incidentRepository";
import fixture from "../fixtures/storage-v1.json";
import { getPointNorth, listNotifiedIds, runBackgroundCheck } from "../support/alerts";
import { createTestServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { startRuntime } from "../support/startRuntime";

const STORAGE_NAMES = ["storage", "fileStorage"];
const SALT_LAKE_CITY = { lat: 40.66, lon: -111.92 };
const WORCESTER = { lat: 52.19, lon: -2.23 };
const STORED_FIRE = { id: 900001, level: "Emergency Warning", ...getPointNorth(10) };

let services;

function getStoredData(key) {
  return (fixture.storage[key] ?? fixture.fileStorage[key]).data;
}

async function launchOffline() {
  services.network.setOnline(false);
  const { stores } = await startRuntime(services);
  await jest.advanceTimersByTimeAsync(2_000);
  return stores;
}

async function pollFeedsWithLookups() {
  jest.setSystemTime(TEST_START_AT + 10 * MINUTE_MS);
  const repository = createIncidentRepository(services);
  await repository.refreshFeed("nws", [SALT_LAKE_CITY]);
  await repository.refreshFeed("uk-ea", [WORCESTER]);
}

async function useEveryFeature() {
  await startRuntime(services);
  await jest.advanceTimersByTimeAsync(2_000);
  await pollFeedsWithLookups();
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  services = createTestServices({ scenarioId: "default", settings: null });
  services.location.position = undefined;
  for (const name of STORAGE_NAMES) {
    for (const [key, value] of Object.entries(fixture[name])) {
      services[name].items.set(key, JSON.stringify(value));
    }
  }
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("the fixture", () => {
  it.each(STORAGE_NAMES)("holds exactly the keys that the app reads from %s", async (name) => {
    const getItem = jest.spyOn(services[name], "getItem");

    await useEveryFeature();

    const readKeys = getItem.mock.calls.map(([key]) => key);
    expect(new Set(readKeys)).toEqual(new Set(Object.keys(fixture[name])));
  });

  it("holds no value that fails validation", async () => {
    const warn = jest.spyOn(console, "warn");

    await useEveryFeature();

    expect(warn).not.toHaveBeenCalled();
  });
});

describe("the user's data", () => {
  it.each(["settings", "settings-backup"])("opens from %s alone", async (key) => {
    services.storage.items.delete(key === "settings" ? "settings-backup" : "settings");

    const stores = await launchOffline();

    expect(stores.settings.getState().settings).toMatchObject(getStoredData(key));
  });

  it("includes the saved location", async () => {
    const stores = await launchOffline();

    expect(stores.settings.getState().settings.savedLocations).toEqual([
      { id: "home", name: "Home", lat: -37.81, lon: 144.96 },
    ]);
  });

  it("includes the last position", async () => {
    const stores = await launchOffline();

    expect(stores.location.getState().position).toEqual(getStoredData("last-position"));
  });
});

describe("the alert history", () => {
  it.each([
    ["history", "alert-history"],
    ["checkTimes", "alert-check-times"],
    ["notifiedIncidents", "notified-incidents"],
  ])("opens with every field of %s", async (name, key) => {
    expect(await getAlertRepository(services)[name].read()).toMatchObject(getStoredData(key));
  });

  it("repeats no notification for the cached incidents", async () => {
    await launchOffline();

    expect([...services.notifier.notifications, ...services.notifier.summaries]).toEqual([]);
  });

  it("notifies for a new fire but not for the one that it lists", async () => {
    const body = createNswRfsBody([STORED_FIRE, { id: 900002, ...getPointNorth(5) }]);
    services.httpClient.setResponse(NSW_RFS_URL, body);

    await runBackgroundCheck(services);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:900002"]);
  });
});

describe("the caches", () => {
  it.each(FEED_IDS)("give the incidents and status of %s", async (feedId) => {
    const { texts } = getStoredData(`incidents.${feedId}`);
    const { status, unresolvedIds } = getStoredData(`incident-status.${feedId}`);

    const snapshot = await createIncidentRepository(services).loadFeed(feedId);

    const incidents = texts.map((text) => JSON.parse(text));
    expect(snapshot).toMatchObject({ incidents, status, unresolvedIds });
  });

  it("give the aircraft", async () => {
    const stores = await launchOffline();

    expect(stores.aircraft.getState()).toMatchObject(getStoredData("aircraft-cache"));
  });

  it("give the weather", async () => {
    const stores = await launchOffline();

    expect(stores.weather.getState().weather).toMatchObject(getStoredData("weather"));
  });

  it("give a spacecraft of each element group", async () => {
    const stores = await launchOffline();

    expect(stores.spacecraft.getState().catalog).toHaveLength(4);
  });

  it("replace the lookups of a fire weather zone and of flood areas", async () => {
    await pollFeedsWithLookups();

    expect(services.httpClient.listRequestedUrls()).toEqual([
      "https://api.weather.gov/alerts/active?status=actual",
      "https://environment.data.gov.uk/flood-monitoring/id/floods",
    ]);
  });
});

it("keeps to the stored attempt times and backoffs, which allow only the fallback", async () => {
  await startRuntime(services);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(services.httpClient.listRequestedUrls()).toEqual([
    "https://api.adsb.lol/v2/lat/-34/lon/151/dist/50",
  ]);
});
