import {
  listAircraftPaths,
  listLoadedHexes,
  setAircraftFeed,
  setViewport,
} from "../../support/aircraftFeed";
import { createTestServices } from "../../support/createTestServices";
import { SYDNEY, TEST_START_AT } from "../../support/factories";
import { startRuntime } from "../../support/startRuntime";

const LONDON = { lat: 51.47, lon: -0.45 };

let services;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  services = createTestServices();
});
afterEach(() => jest.useRealTimers());

const USER_PATH = "lat/-34/lon/151/dist/40";
const LONDON_PATH = "lat/51.5/lon/-0.5/dist/30";

describe("interval", () => {
  it("polls the user's rounded circle every 10 s when there is no map", async () => {
    await startRuntime(services);

    await jest.advanceTimersByTimeAsync(29_000);

    expect(listAircraftPaths(services)).toEqual([USER_PATH, USER_PATH, USER_PATH]);
  });

  it("sends nothing in the background", async () => {
    const runtime = await startRuntime(services);

    runtime.leaveForeground();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listAircraftPaths(services)).toHaveLength(1);
  });

  it("sends nothing while offline", async () => {
    services.network.setOnline(false);
    await startRuntime(services);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(listAircraftPaths(services)).toEqual([]);
  });

  it("polls as soon as the network returns", async () => {
    services.network.setOnline(false);
    await startRuntime(services);

    services.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(listAircraftPaths(services)).toEqual([USER_PATH]);
  });

  it("backs off to 30 s after status 429", async () => {
    services.httpClient.setResponse("adsb.fi", 429);
    await startRuntime(services);
    services.httpClient.clearResponse("adsb.fi");

    await jest.advanceTimersByTimeAsync(29_000);
    const countDuringBackoff = listAircraftPaths(services).length;
    await jest.advanceTimersByTimeAsync(1_000);

    expect([countDuringBackoff, listAircraftPaths(services).length]).toEqual([1, 2]);
  });

  it("polls before the interval has passed on retry", async () => {
    services.httpClient.setResponse("adsb.fi", 503);
    const runtime = await startRuntime(services);
    services.httpClient.clearResponse("adsb.fi");

    runtime.aircraft.retry();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(runtime.stores.aircraft.getState().lastSuccessAt).toBe(TEST_START_AT + 2_000);
  });
});

describe("circles", () => {
  it("uses one circle when the view is near the user", async () => {
    const runtime = await startRuntime(services);

    setViewport(runtime, SYDNEY);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listAircraftPaths(services)).toEqual([USER_PATH, USER_PATH]);
  });

  it("widens the circle for a larger overhead radius", async () => {
    const runtime = await startRuntime(services);

    runtime.stores.settings.getState().updateSettings({ overheadRadiusKm: 100 });
    await jest.advanceTimersByTimeAsync(2_000);

    expect(listAircraftPaths(services)).toEqual([USER_PATH, "lat/-34/lon/151/dist/80"]);
  });

  it("polls a distant view before the user's circle is due again", async () => {
    const runtime = await startRuntime(services);
    await jest.advanceTimersByTimeAsync(5_000);

    setViewport(runtime, LONDON);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(listAircraftPaths(services)).toEqual([USER_PATH, LONDON_PATH, USER_PATH]);
  });

  it("keeps the aircraft of both circles in every update", async () => {
    setAircraftFeed(services, [{ hex: "7c0001" }], USER_PATH);
    setAircraftFeed(services, [{ hex: "400001", ...LONDON }], LONDON_PATH);
    const runtime = await startRuntime(services);
    setViewport(runtime, LONDON);
    await jest.advanceTimersByTimeAsync(5_000);
    const aircraftCounts = new Set();
    runtime.stores.aircraft.subscribe(({ aircraft }) => aircraftCounts.add(aircraft.length));

    await jest.advanceTimersByTimeAsync(120_000);

    expect([...aircraftCounts]).toEqual([2]);
  });

  it("polls a continuously moving view every 2 s", async () => {
    services.location.permissions = { foreground: "denied", background: "denied" };
    const runtime = await startRuntime(services);

    for (let step = 0; step < 100; step += 1) {
      setViewport(runtime, { lat: 0, lon: step });
      await jest.advanceTimersByTimeAsync(100);
    }

    expect(listAircraftPaths(services)).toHaveLength(6);
  });

  it("does not query a new circle while the globe turns", async () => {
    const runtime = await startRuntime(services);

    setViewport(runtime, LONDON, { spanDeg: 70, zoom: 1 });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(listAircraftPaths(services)).toEqual([USER_PATH, USER_PATH]);
  });

  it("reports the queried circle while the view is wider than 250 NM", async () => {
    const runtime = await startRuntime(services);

    setViewport(runtime, SYDNEY, { spanDeg: 12, zoom: 4.5 });
    await jest.advanceTimersByTimeAsync(2_000);

    expect(runtime.stores.aircraft.getState().limitedCoverage).toEqual({
      center: { lat: -34, lon: 151 },
      radiusNm: 250,
    });
  });

  it("stops reporting limited coverage as soon as the view fits", async () => {
    const runtime = await startRuntime(services);
    setViewport(runtime, SYDNEY, { spanDeg: 12, zoom: 4.5 });
    await jest.advanceTimersByTimeAsync(2_000);

    setViewport(runtime, SYDNEY);

    expect(runtime.stores.aircraft.getState().limitedCoverage).toBeUndefined();
  });
});

describe("layers", () => {
  it("hides civil aircraft before the military response arrives", async () => {
    setAircraftFeed(services, [{ hex: "7c0001" }, { hex: "7cf001", dbFlags: 1 }]);
    const runtime = await startRuntime(services);

    runtime.stores.settings.getState().setLayer("militaryOnly", true);

    expect(listLoadedHexes(runtime)).toEqual(["7cf001"]);
  });

  it("counts military aircraft without a position", async () => {
    services = createTestServices({ settings: { layers: { militaryOnly: true } } });
    setAircraftFeed(services, [{ dbFlags: 1, lat: undefined, lon: undefined }], "/v2/mil");

    const runtime = await startRuntime(services);

    expect(runtime.stores.aircraft.getState()).toMatchObject({
      aircraft: [],
      unpositionedCount: 1,
    });
  });

  it("removes the aircraft when the layer is turned off", async () => {
    setAircraftFeed(services, [{}]);
    const runtime = await startRuntime(services);

    runtime.stores.settings.getState().setLayer("aircraft", false);

    expect(listLoadedHexes(runtime)).toEqual([]);
  });

  it("sends nothing while the layer is off", async () => {
    services = createTestServices({ settings: { layers: { aircraft: false } } });
    await startRuntime(services);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(listAircraftPaths(services)).toEqual([]);
  });
});
