import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { createUsgsBody } from "../../dev/fakes/incidents/usgs";
import { createVicEmvBody } from "../../dev/fakes/incidents/vicEmv";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { USGS_URL } from "../../src/feeds/incidents/usgsSource";
import { VIC_EMV_URL } from "../../src/feeds/incidents/vicEmvSource";
import { FEED_IDS } from "../../src/models/incident";
import { runBackgroundAlertCheck } from "../../src/polling/runBackgroundAlertCheck";
import { listWatchedFeedIds } from "../../src/polling/watchedFeeds";
import {
  ALBURY,
  getPointNorth,
  HOME,
  listNotifiedIds,
  runBackgroundCheck,
} from "../support/alerts";
import { createTestServices, recreateServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { startRuntime } from "../support/startRuntime";

const NEARBY_FIRE_BODY = createNswRfsBody([{ id: 1, ...getPointNorth(5) }]);

beforeEach(() => jest.useFakeTimers({ now: TEST_START_AT }));
afterEach(() => jest.useRealTimers());

async function createServicesWithBaseline(settings = {}, position = undefined) {
  const services = createTestServices({ settings: { alertsOn: true, ...settings } });
  if (position) services.location.moveTo(position);
  await runBackgroundCheck(services);
  return services;
}

function createRecords(count, createRecord) {
  return Array.from({ length: count }, (_value, index) => createRecord(index));
}

describe("requests", () => {
  it("makes none while alerts are off", async () => {
    const services = await createServicesWithBaseline({ alertsOn: false });

    expect(services.httpClient.requests).toEqual([]);
  });

  it("fetches only the enabled feeds that cover a watched location", async () => {
    const services = await createServicesWithBaseline({
      alertFeeds: ["usgs", "nsw-rfs", "vic-emv"],
    });

    expect(services.httpClient.listRequestedUrls()).toEqual([NSW_RFS_URL, USGS_URL]);
  });

  it("orders the nearest agency first and the worldwide feeds last", () => {
    const feedIds = listWatchedFeedIds(FEED_IDS, [ALBURY]);

    expect(feedIds).toEqual(["vic-emv", "nsw-rfs", "gdacs", "usgs", "eonet"]);
  });
});

describe("position", () => {
  it("uses the stored position when the system has none", async () => {
    const services = await createServicesWithBaseline();
    services.location.position = undefined;
    services.httpClient.setResponse(NSW_RFS_URL, NEARBY_FIRE_BODY);

    await runBackgroundCheck(services);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });

  it("does not use the stored position once location permission is revoked", async () => {
    const services = await createServicesWithBaseline();
    services.location.permissions = { foreground: "denied", background: "denied" };
    services.httpClient.setResponse(NSW_RFS_URL, NEARBY_FIRE_BODY);

    await runBackgroundCheck(services);

    expect(listNotifiedIds(services)).toEqual([]);
  });

  it("watches a saved location with location refused", async () => {
    const services = await createServicesWithBaseline({ savedLocations: [HOME] });
    services.location.permissions = { foreground: "denied", background: "denied" };
    const warning = { id: 1, level: "Advice", ...getPointNorth(3, HOME) };
    services.httpClient.setResponse(VIC_EMV_URL, createVicEmvBody([warning]));

    await runBackgroundCheck(services);

    expect(services.notifier.notifications).toMatchObject([
      { body: "Advice · 3.0 km north of Home · VicEmergency" },
    ]);
  });
});

describe("interruptions", () => {
  it("notifies for the first feed, and only once, when stopped during a later one", async () => {
    const services = await createServicesWithBaseline();
    services.httpClient.setResponse(NSW_RFS_URL, NEARBY_FIRE_BODY);
    services.httpClient.setResponse(USGS_URL, () => new Promise(() => undefined));
    jest.advanceTimersByTime(15 * 60_000);
    void runBackgroundAlertCheck(recreateServices(services));
    await jest.advanceTimersByTimeAsync(1_000);
    const idsBeforeStop = listNotifiedIds(services);

    services.httpClient.clearResponse(USGS_URL);
    await runBackgroundCheck(services);

    expect([idsBeforeStop, listNotifiedIds(services)]).toEqual([["nsw-rfs:1"], ["nsw-rfs:1"]]);
  });

  it("checks the remaining feeds after one fails", async () => {
    const services = await createServicesWithBaseline();
    services.httpClient.setResponse(NSW_RFS_URL, 503);
    services.httpClient.setResponse(
      USGS_URL,
      createUsgsBody([{ id: "us1", ...getPointNorth(12) }]),
    );

    await runBackgroundCheck(services);

    expect(listNotifiedIds(services)).toEqual(["usgs:us1"]);
  });

  it("notifies for a new incident after the incident cache was dropped", async () => {
    const services = await createServicesWithBaseline();
    services.fileStorage.items.clear();
    services.httpClient.setResponse(NSW_RFS_URL, NEARBY_FIRE_BODY);

    await runBackgroundCheck(services);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });

  it("notifies once when it shares a process with the foreground", async () => {
    const services = await createServicesWithBaseline();
    services.httpClient.setResponse(NSW_RFS_URL, NEARBY_FIRE_BODY);
    jest.advanceTimersByTime(15 * 60_000);

    void runBackgroundAlertCheck({ ...services });
    const runtime = await startRuntime(services);
    await jest.advanceTimersByTimeAsync(6 * 60_000);
    runtime.leaveForeground();

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });
});

describe("many incidents", () => {
  it("sends three notifications and one summary across all feeds", async () => {
    const services = await createServicesWithBaseline();
    const fires = createRecords(4, (id) => ({ id, ...getPointNorth(id + 1) }));
    const quakes = createRecords(2, (index) => ({ id: `us${index}`, ...getPointNorth(12) }));
    services.httpClient.setResponse(NSW_RFS_URL, createNswRfsBody(fires));
    services.httpClient.setResponse(USGS_URL, createUsgsBody(quakes));

    await runBackgroundCheck(services);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:0", "nsw-rfs:1", "nsw-rfs:2"]);
    expect(services.notifier.summaries).toMatchObject([{ title: "3 more incidents nearby" }]);
  });

  it("sends one silent summary for a storm of 400 call-outs", async () => {
    const services = await createServicesWithBaseline({}, HOME);
    const callOuts = createRecords(400, (index) => ({
      id: `ESTA:${index}`,
      hazard: index % 2 === 0 ? "Tree Down" : "Building Damage",
      ...getPointNorth(index / 20, HOME),
    }));
    services.httpClient.setResponse(VIC_EMV_URL, createVicEmvBody(callOuts));

    await runBackgroundCheck(services);
    await runBackgroundCheck(services);

    expect(services.notifier.notifications).toEqual([]);
    expect(services.notifier.summaries).toMatchObject([
      { title: "400 minor incidents nearby", channel: "silent" },
    ]);
  });
});
