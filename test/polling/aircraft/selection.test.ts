import { listAircraftPaths, listLoadedHexes, setAircraftFeed } from "../../support/aircraftFeed";
import { createTestServices } from "../../support/createTestServices";
import { TEST_START_AT } from "../../support/factories";
import { startRuntime } from "../../support/startRuntime";

const LONDON = { lat: 51.47, lon: -0.45 };

let services;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  services = createTestServices();
});
afterEach(() => jest.useRealTimers());

const DISTANT_AIRCRAFT = { hex: "400001", flight: "BAW16", ...LONDON };

function selectAircraft(runtime, hex) {
  runtime.stores.selection.getState().select({ kind: "aircraft", hex });
}

/** Resolves with the result of `lookup` after its paced requests. */
async function completeLookup(lookup) {
  await jest.advanceTimersByTimeAsync(4_000);
  return lookup;
}

describe("lookups", () => {
  it("finds a callsign without adding it to the map", async () => {
    setAircraftFeed(services, [DISTANT_AIRCRAFT], "/callsign/BAW16");
    const runtime = await startRuntime(services);

    const results = await completeLookup(runtime.aircraft.searchNetwork("baw 16"));

    expect(results).toMatchObject([{ hex: "400001" }]);
    expect(listLoadedHexes(runtime)).toEqual([]);
  });

  it("rejects without a request while offline", async () => {
    services.network.setOnline(false);
    const runtime = await startRuntime(services);

    await expect(runtime.aircraft.searchNetwork("BAW16")).rejects.toMatchObject({
      kind: "network",
    });
    expect(listAircraftPaths(services)).toEqual([]);
  });

  it("lists the emergencies of all three codes", async () => {
    setAircraftFeed(services, [{ hex: "400001", squawk: "7500" }], "/sqk/7500");
    setAircraftFeed(services, [{ hex: "400002", squawk: "7600" }], "/sqk/7600");
    setAircraftFeed(services, [{ hex: "400003", squawk: "7700" }], "/sqk/7700");
    const runtime = await startRuntime(services);

    const results = await completeLookup(runtime.aircraft.listEmergenciesWorldwide());

    expect(results.map(({ squawk }) => squawk)).toEqual(["7700", "7600", "7500"]);
  });

  it("rejects instead of listing fewer emergencies when one code fails", async () => {
    services.httpClient.setResponse("/sqk/7600", 503);
    const runtime = await startRuntime(services);

    const error = await completeLookup(
      runtime.aircraft.listEmergenciesWorldwide().catch((reason) => reason),
    );

    expect(error.status).toBe(503);
  });

  it("does not announce an emergency that is only listed", async () => {
    setAircraftFeed(services, [{ ...DISTANT_AIRCRAFT, squawk: "7700" }], "/sqk/7700");
    const runtime = await startRuntime(services);

    await completeLookup(runtime.aircraft.listEmergenciesWorldwide());
    await jest.advanceTimersByTimeAsync(20_000);

    expect(services.speech.speak).not.toHaveBeenCalled();
  });
});

describe("selection", () => {
  async function selectSearchResult() {
    setAircraftFeed(services, [DISTANT_AIRCRAFT], "/callsign/BAW16");
    const runtime = await startRuntime(services);
    await completeLookup(runtime.aircraft.searchNetwork("BAW16"));
    selectAircraft(runtime, "400001");
    return runtime;
  }

  it("adds a selected search result to the map at once", async () => {
    expect(listLoadedHexes(await selectSearchResult())).toEqual(["400001"]);
  });

  it("adds a selected civil search result while only military aircraft are shown", async () => {
    services = createTestServices({ settings: { layers: { militaryOnly: true } } });

    expect(listLoadedHexes(await selectSearchResult())).toEqual(["400001"]);
  });

  it("keeps a selected aircraft outside every circle live", async () => {
    setAircraftFeed(services, [{ ...DISTANT_AIRCRAFT, alt_baro: 9_000 }], "/hex/400001");
    const runtime = await selectSearchResult();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(runtime.stores.aircraft.getState().aircraft).toMatchObject([{ altitudeFt: 9_000 }]);
  });

  it("makes no extra request for a selected aircraft inside the circle", async () => {
    setAircraftFeed(services, [{}]);
    const runtime = await startRuntime(services);

    selectAircraft(runtime, "7c6b2d");
    await jest.advanceTimersByTimeAsync(30_000);

    expect(services.httpClient.listRequestedUrls("/hex/")).toEqual([]);
  });

  it("deselects an aircraft that a layer change hides", async () => {
    setAircraftFeed(services, [{}]);
    const runtime = await startRuntime(services);
    selectAircraft(runtime, "7c6b2d");

    runtime.stores.settings.getState().setLayer("militaryOnly", true);

    expect(runtime.stores.selection.getState().selection).toBeUndefined();
  });

  it("publishes the positions seen before the selection as the trail", async () => {
    setAircraftFeed(services, [{ lat: -33.8 }]);
    const runtime = await startRuntime(services);
    setAircraftFeed(services, [{ lat: -33.9 }]);
    await jest.advanceTimersByTimeAsync(10_000);

    selectAircraft(runtime, "7c6b2d");

    expect(runtime.stores.aircraft.getState().selectedTrail).toMatchObject([
      { lat: -33.8 },
      { lat: -33.9 },
    ]);
  });

  it("edge case 7: starts a new trail when an aircraft returns 30 minutes later, 300 km away", async () => {
    setAircraftFeed(services, [{ lat: -33.9 }]);
    const runtime = await startRuntime(services);
    selectAircraft(runtime, "7c6b2d");
    setAircraftFeed(services, []);
    await jest.advanceTimersByTimeAsync(30 * 60_000);

    setAircraftFeed(services, [{ lat: -31.2 }], "/hex/7c6b2d");
    await jest.advanceTimersByTimeAsync(10_000);

    expect(runtime.stores.aircraft.getState().selectedTrail).toMatchObject([{ lat: -31.2 }]);
  });
});
