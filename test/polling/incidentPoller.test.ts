import { createUsgsBody } from "../../dev/fakes/incidents/usgs";
import { FeedError } from "../../src/feeds/FeedError";
import { USGS_URL } from "../../src/feeds/incidents/usgsSource";
import { FEED_IDS } from "../../src/models/incident";
import { HOUR_MS, MINUTE_MS } from "../../src/models/time";
import { createIncidentRepository } from "../../src/polling/incidentRepository";
import { createTestServices } from "../support/createTestServices";
import { createIncident, SYDNEY, TEST_START_AT } from "../support/factories";
import {
  createBoxRing,
  createFeedResult,
  createMultiPolygon,
  stubIncidentFeed,
} from "../support/incidents";
import { startRuntime } from "../support/startRuntime";

const OTHER_LAYERS_OFF = { aircraft: false, spacecraft: false, weather: false };
const LONDON_VIEW = { center: { lat: 51.5, lon: 0 }, zoom: 9, bounds: [-0.5, 51, 0.5, 52] };
const GLOBE_VIEW = { center: { lat: 51.5, lon: 0 }, zoom: 1, bounds: [-180, -90, 180, 90] };
const PERTH_HOME = { id: "1", name: "Home", lat: -31.95, lon: 115.86 };
const FIRE = createIncident({ id: "nsw-rfs:1" });
const FLOOD = createIncident({ id: "uk-ea:1", lat: 51.5, lon: 0 });

let services;
let fetchByFeed;

function setUpServices({ layers, ...settings } = {}) {
  services = createTestServices({
    settings: { ...settings, layers: { ...OTHER_LAYERS_OFF, ...layers } },
  });
  fetchByFeed = Object.fromEntries(FEED_IDS.map((id) => [id, stubIncidentFeed(services, id)]));
}

function setIncidents(feedId, incidents) {
  fetchByFeed[feedId].mockResolvedValue(createFeedResult(incidents));
}

function listPolledFeedIds() {
  return FEED_IDS.filter((feedId) => fetchByFeed[feedId].mock.calls.length > 0);
}

function listVisibleIds({ stores }) {
  return stores.incidents.getState().visibleIncidents.map(({ id }) => id);
}

async function setViewport({ stores }, viewport) {
  stores.map.setState({ viewport });
  await jest.advanceTimersByTimeAsync(0);
}

async function selectIncident({ stores }, incidentId) {
  stores.selection.getState().select({ kind: "incident", incidentId });
  await jest.advanceTimersByTimeAsync(1_000);
  return stores.incidents.getState().selectedIncident;
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  setUpServices();
});

afterEach(() => jest.useRealTimers());

describe("which feeds are polled", () => {
  it("polls the worldwide feeds and the user's region", async () => {
    await startRuntime(services);

    expect(listPolledFeedIds()).toEqual(["gdacs", "usgs", "eonet", "nsw-rfs"]);
  });

  it("adds the region of the view", async () => {
    await setViewport(await startRuntime(services), LONDON_VIEW);

    expect(listPolledFeedIds()).toEqual(["gdacs", "usgs", "eonet", "nsw-rfs", "uk-ea"]);
  });

  it("adds no region for the globe", async () => {
    await setViewport(await startRuntime(services), GLOBE_VIEW);

    expect(listPolledFeedIds()).toEqual(["gdacs", "usgs", "eonet", "nsw-rfs"]);
  });

  it("skips a hidden feed that only the view overlaps", async () => {
    setUpServices({ layers: { "uk-ea": false } });

    await setViewport(await startRuntime(services), LONDON_VIEW);

    expect(listPolledFeedIds()).not.toContain("uk-ea");
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("with alertsOn=%s, polls a saved location's hidden feed %d times", async (alertsOn, count) => {
    setUpServices({ alertsOn, savedLocations: [PERTH_HOME], layers: { "wa-dfes": false } });

    await startRuntime(services);

    expect(fetchByFeed["wa-dfes"]).toHaveBeenCalledTimes(count);
  });
});

describe("when feeds are polled", () => {
  it("polls every 5 minutes", async () => {
    await startRuntime(services);

    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS - 1_000);

    expect(fetchByFeed.usgs).toHaveBeenCalledTimes(3);
  });

  it("makes no attempt while offline", async () => {
    await startRuntime(services);
    services.network.setOnline(false);

    await jest.advanceTimersByTimeAsync(20 * MINUTE_MS);

    expect(fetchByFeed.usgs).toHaveBeenCalledTimes(1);
  });

  it("polls a failed feed on reconnecting, ahead of its interval", async () => {
    fetchByFeed.usgs.mockRejectedValueOnce(new FeedError("network", "No route"));
    await startRuntime(services);
    services.network.setOnline(false);
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    services.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(fetchByFeed.usgs).toHaveBeenCalledTimes(2);
  });

  it("polls at once on a retry after 1 minute", async () => {
    const runtime = await startRuntime(services);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await runtime.incidents.retry()).toBe(true);
    expect(fetchByFeed.usgs).toHaveBeenCalledTimes(2);
  });

  it("defers repeated retries to one poll, 1 minute after the last attempt", async () => {
    const runtime = await startRuntime(services);

    const results = [await runtime.incidents.retry(), await runtime.incidents.retry()];
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(results).toEqual([false, false]);
    expect(fetchByFeed.usgs).toHaveBeenCalledTimes(2);
  });
});

describe("visible incidents", () => {
  it("keeps the same objects in the store for an unchanged feed", async () => {
    services = createTestServices({ settings: { layers: OTHER_LAYERS_OFF } });
    const quake = { id: "us1", ...SYDNEY, time: TEST_START_AT };
    services.httpClient.setResponse(USGS_URL, createUsgsBody([quake]));
    const { stores } = await startRuntime(services);
    const before = stores.incidents.getState();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    const after = stores.incidents.getState();
    expect(after.statusByFeed.usgs.lastSuccessAt).toBe(TEST_START_AT + 5 * MINUTE_MS);
    expect(after.visibleIncidents).toBe(before.visibleIncidents);
    expect(after.incidentsByFeed).toBe(before.incidentsByFeed);
  });

  it("removes a feed's incidents as soon as its layer is switched off", async () => {
    setIncidents("nsw-rfs", [FIRE]);
    const runtime = await startRuntime(services);

    runtime.stores.settings.getState().setLayer("nsw-rfs", false);

    expect(listVisibleIds(runtime)).toEqual([]);
  });

  it("restores the cache on an offline relaunch a day later", async () => {
    setIncidents("nsw-rfs", [FIRE]);
    (await startRuntime(services)).leaveForeground();
    services.network.setOnline(false);
    jest.setSystemTime(TEST_START_AT + 24 * HOUR_MS);

    expect(listVisibleIds(await startRuntime(services))).toEqual(["nsw-rfs:1"]);
  });

  it("removes a region that is no longer polled once its data is stale", async () => {
    setIncidents("uk-ea", [FLOOD]);
    const runtime = await startRuntime(services);
    await setViewport(runtime, LONDON_VIEW);
    await setViewport(runtime, GLOBE_VIEW);
    const idsBefore = listVisibleIds(runtime);

    await jest.advanceTimersByTimeAsync(61 * MINUTE_MS);

    expect([idsBefore, listVisibleIds(runtime)]).toEqual([["uk-ea:1"], []]);
  });

  it("shows what a background check stored, without a request, on returning", async () => {
    const runtime = await startRuntime(services);
    runtime.leaveForeground();
    jest.setSystemTime(TEST_START_AT + 15 * MINUTE_MS);
    setIncidents("nsw-rfs", [FIRE]);
    await createIncidentRepository(services).refreshFeed("nsw-rfs", []);

    runtime.enterForeground();
    await jest.advanceTimersByTimeAsync(0);

    expect(listVisibleIds(runtime)).toEqual(["nsw-rfs:1"]);
    expect(fetchByFeed["nsw-rfs"]).toHaveBeenCalledTimes(2);
  });
});

describe("the selected incident", () => {
  it("is drawn although its layer is off", async () => {
    setUpServices({ layers: { "nsw-rfs": false } });
    setIncidents("nsw-rfs", [FIRE, createIncident({ id: "nsw-rfs:2" })]);
    const runtime = await startRuntime(services);

    await selectIncident(runtime, "nsw-rfs:1");

    expect(listVisibleIds(runtime)).toEqual(["nsw-rfs:1"]);
  });

  it("is found by an alias", async () => {
    setIncidents("usgs", [createIncident({ id: "usgs:ci2", aliases: ["ci2", "us1"] })]);

    const selected = await selectIncident(await startRuntime(services), "usgs:us1");

    expect(selected.incident.id).toBe("usgs:ci2");
  });

  it("is found by the id of a report that was merged into it", async () => {
    const quake = { category: "earthquake", startedAt: TEST_START_AT };
    setIncidents("usgs", [createIncident({ id: "usgs:1", ...quake })]);
    setIncidents("gdacs", [createIncident({ id: "gdacs:1", ...quake })]);

    const selected = await selectIncident(await startRuntime(services), "gdacs:1");

    expect(selected.incident.id).toBe("usgs:1");
  });

  it("is not called removed when the feed's list is older than the notified copy", async () => {
    const runtime = await startRuntime(services);
    const notifiedFire = { ...FIRE, firstSeenAt: TEST_START_AT + 1 };
    runtime.stores.alerts.setState({ notifiedIncidents: { [FIRE.id]: notifiedFire } });

    const selected = await selectIncident(runtime, FIRE.id);

    expect(selected).toMatchObject({ incident: notifiedFire, isNoLongerListed: false });
  });

  it("gets its exact outline from one request", async () => {
    const geometry = createMultiPolygon([createBoxRing(151, -34, 152, -33)]);
    const resolveOutline = jest.fn(async (incident) => ({ ...incident, geometry }));
    services.feeds.incidents["nsw-rfs"].resolveOutline = resolveOutline;
    setIncidents("nsw-rfs", [FIRE]);
    const runtime = await startRuntime(services);

    await selectIncident(runtime, FIRE.id);
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    expect(runtime.stores.incidents.getState().visibleIncidents).toEqual([{ ...FIRE, geometry }]);
    expect(resolveOutline).toHaveBeenCalledTimes(1);
  });
});
