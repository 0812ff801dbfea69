import { formatOmmCsv } from "../../dev/fakes/orbits/celestrakProvider";
import { FeedError } from "../../src/feeds/FeedError";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../src/models/time";
import { createTestServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { createOmmRecord, setElements } from "../support/orbits";
import { startRuntime } from "../support/startRuntime";

const STARLINK_ON = { layers: { starlink: true } };

beforeEach(() => jest.useFakeTimers({ now: TEST_START_AT }));
afterEach(() => jest.useRealTimers());

function createServices(settings = {}) {
  const services = createTestServices({ settings });
  setElements(services, "stations", [createOmmRecord()]);
  const starlinkRecord = createOmmRecord({ noradId: 100123, name: "STARLINK-1" });
  services.httpClient.setResponse("GROUP=starlink", formatOmmCsv([starlinkRecord]));
  return services;
}

async function launchRuntime(services) {
  const runtime = await startRuntime(services);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  return runtime;
}

function relaunchAfter(runtime, delayMs) {
  runtime.leaveForeground();
  jest.setSystemTime(Date.now() + delayMs);
  return launchRuntime(runtime.services);
}

function listRequestedGroups({ httpClient }) {
  return httpClient
    .listRequestedUrls("celestrak")
    .map((url) => new URL(url).searchParams.get("GROUP"));
}

function listCatalogIds({ stores }) {
  return stores.spacecraft.getState().catalog.map(({ noradId }) => noradId);
}

function failToConnect(url) {
  throw new FeedError("network", `GET ${url} failed`);
}

describe("downloads", () => {
  it("requests the three small groups, and not Starlink, by default", async () => {
    const { services } = await launchRuntime(createServices());

    expect(listRequestedGroups(services)).toEqual(["stations", "visual", "gps-ops"]);
  });

  it("requests nothing while both layers are off", async () => {
    const { services } = await launchRuntime(createServices({ layers: { spacecraft: false } }));

    expect(listRequestedGroups(services)).toEqual([]);
  });

  it("waits for one group before requesting the next", async () => {
    const services = createServices();
    services.httpClient.setResponse("GROUP=stations", () => new Promise(() => undefined));

    await launchRuntime(services);

    expect(listRequestedGroups(services)).toEqual(["stations"]);
  });

  it.each([
    [11.9, 3],
    [12, 6],
  ])("after %d h and a relaunch, has made %d requests", async (elapsedHours, expectedCount) => {
    const { services } = await relaunchAfter(
      await launchRuntime(createServices()),
      elapsedHours * HOUR_MS,
    );

    expect(listRequestedGroups(services)).toHaveLength(expectedCount);
  });

  it("does not repeat a request that was in flight when the process ended", async () => {
    const services = createServices();
    services.httpClient.setResponse("GROUP=stations", () => new Promise(() => undefined));

    await relaunchAfter(await launchRuntime(services), HOUR_MS);

    expect(listRequestedGroups(services)).toEqual(["stations", "visual", "gps-ops"]);
  });

  it("edge case 15: downloads Starlink once across disabling, a relaunch and enabling", async () => {
    const firstRuntime = await launchRuntime(createServices(STARLINK_ON));
    firstRuntime.stores.settings.getState().setLayer("starlink", false);
    const runtime = await relaunchAfter(firstRuntime, MINUTE_MS);

    runtime.stores.settings.getState().setLayer("starlink", true);
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(runtime.services.httpClient.listRequestedUrls("GROUP=starlink")).toHaveLength(1);
    expect(listCatalogIds(runtime)).toEqual([25544, 100123]);
  });
});

describe("failures", () => {
  it.each([403, "GP data has not updated"])(
    "edge case 15: keeps the cached elements when the refresh returns %s",
    async (response) => {
      const firstRuntime = await launchRuntime(
        createServices({ layers: { starlink: true, spacecraft: false } }),
      );
      firstRuntime.services.httpClient.setResponse("GROUP=starlink", response);

      const runtime = await relaunchAfter(firstRuntime, 13 * HOUR_MS);

      expect(listRequestedGroups(runtime.services)).toEqual(["starlink", "starlink"]);
      expect(listCatalogIds(runtime)).toEqual([100123]);
    },
  );

  it.each([
    [1.9, ["stations"]],
    [2, ["stations", "stations"]],
  ])(
    "edge case 15: %d h after a 403 and a relaunch, has requested %j",
    async (elapsedHours, expected) => {
      const services = createServices();
      services.httpClient.setResponse("GROUP=stations", 403);

      await relaunchAfter(await launchRuntime(services), elapsedHours * HOUR_MS);

      expect(listRequestedGroups(services)).toEqual(expected);
    },
  );

  it("ignores a manual retry after an HTTP error", async () => {
    const services = createServices();
    services.httpClient.setResponse("GROUP=stations", 503);
    const runtime = await launchRuntime(services);

    runtime.spacecraft.retry();
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(listRequestedGroups(services)).toEqual(["stations"]);
  });

  it("repeats a request that could not connect after 2 minutes", async () => {
    const services = createServices();
    services.httpClient.setResponse("GROUP=stations", failToConnect);
    await launchRuntime(services);

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(services.httpClient.listRequestedUrls("GROUP=stations")).toHaveLength(2);
  });

  it("shows downloaded elements when the disk is full", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const services = createServices();
    services.storage.isFull = true;
    services.fileStorage.isFull = true;

    expect(listCatalogIds(await launchRuntime(services))).toEqual([25544]);
    warn.mockRestore();
  });

  it("replaces a cache that cannot be parsed", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const services = createServices();
    const data = { body: "[{", fetchedAt: TEST_START_AT };
    services.fileStorage.items.set("elements-stations", JSON.stringify({ version: 1, data }));

    expect(listCatalogIds(await launchRuntime(services))).toEqual([25544]);
    warn.mockRestore();
  });
});
