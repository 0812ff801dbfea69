import { createAircraftBody, createAircraftRecord } from "../../../dev/fakes/aircraft/aircraftBody";
import { listLoadedHexes, setAircraftFeed } from "../../support/aircraftFeed";
import { createTestServices, recreateServices } from "../../support/createTestServices";
import { TEST_START_AT } from "../../support/factories";
import { startRuntime } from "../../support/startRuntime";

let services;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  services = createTestServices();
});
afterEach(() => jest.useRealTimers());

describe("expiry", () => {
  it("removes an aircraft at the first poll more than 60 s after its position", async () => {
    setAircraftFeed(services, [{}]);
    const runtime = await startRuntime(services);
    setAircraftFeed(services, []);

    await jest.advanceTimersByTimeAsync(60_000);
    const hexesAt60Seconds = listLoadedHexes(runtime);
    await jest.advanceTimersByTimeAsync(10_000);

    expect([hexesAt60Seconds, listLoadedHexes(runtime)]).toEqual([["7c6b2d"], []]);
  });

  it("keeps the aircraft and reports the reason while polls fail", async () => {
    setAircraftFeed(services, [{}]);
    const runtime = await startRuntime(services);

    services.httpClient.setResponse("adsb.", "<html>Maintenance</html>");
    await jest.advanceTimersByTimeAsync(120_000);

    expect(runtime.stores.aircraft.getState()).toMatchObject({
      aircraft: [{ hex: "7c6b2d" }],
      lastSuccessAt: TEST_START_AT,
      lastError: "The answer couldn't be read",
    });
  });

  it.each([-600_000, 600_000])(
    "measures position age on the provider's clock when it differs by %i ms",
    async (offsetMs) => {
      const records = [createAircraftRecord({ seen_pos: 4 })];
      services.httpClient.setResponse(
        "adsb.",
        createAircraftBody(records, TEST_START_AT + offsetMs),
      );

      const runtime = await startRuntime(services);

      expect(runtime.stores.aircraft.getState().aircraft).toMatchObject([
        { seenAt: TEST_START_AT - 4_000 },
      ]);
    },
  );
});

describe("fallback", () => {
  it("keeps the description and the owner that only adsb.fi sends", async () => {
    const record = { flight: "VHABC", t: "ZZZZ" };
    setAircraftFeed(services, [{ ...record, desc: "ACME Runner", ownOp: "Acme Aero" }], "adsb.fi");
    setAircraftFeed(services, [{ ...record, alt_baro: 500 }], "adsb.lol");
    const runtime = await startRuntime(services);

    services.httpClient.setResponse("adsb.fi", 403);
    await jest.advanceTimersByTimeAsync(12_000);

    expect(runtime.stores.aircraft.getState().aircraft).toMatchObject([
      { altitudeFt: 500, manufacturer: "ACME", model: "Runner", operator: "Acme Aero" },
    ]);
  });

  it("reports no failure between two polls of a working fallback", async () => {
    services.httpClient.setResponse("adsb.fi", 503);
    const runtime = await startRuntime(services);
    await jest.advanceTimersByTimeAsync(12_000);
    const errors = new Set();
    runtime.stores.aircraft.subscribe(({ lastError }) => errors.add(lastError));

    await jest.advanceTimersByTimeAsync(180_000);

    expect([...errors]).toEqual([undefined]);
  });

  it("stops using the fallback once adsb.fi recovers", async () => {
    services.httpClient.setResponse("adsb.fi", 503);
    await startRuntime(services);
    await jest.advanceTimersByTimeAsync(12_000);

    services.httpClient.clearResponse("adsb.fi");
    await jest.advanceTimersByTimeAsync(120_000);

    expect(services.httpClient.listRequestedUrls("adsb.lol")).toHaveLength(1);
  });
});

describe("cache", () => {
  /** Polls one aircraft for 20 s, leaves the app and advances the clock by an hour. */
  async function runEarlierSession(overridesList = [{}]) {
    setAircraftFeed(services, overridesList);
    const runtime = await startRuntime(services);
    await jest.advanceTimersByTimeAsync(20_000);
    runtime.leaveForeground();
    await jest.advanceTimersByTimeAsync(3_600_000);
  }

  it("shows the last poll with its time after an offline relaunch", async () => {
    await runEarlierSession();
    services.network.setOnline(false);

    const runtime = await startRuntime(recreateServices(services));

    expect(runtime.stores.aircraft.getState()).toMatchObject({
      aircraft: [{ hex: "7c6b2d", operator: "Qantas" }],
      lastSuccessAt: TEST_START_AT + 20_000,
    });
  });

  it("shows the last poll when the first poll of a relaunch fails", async () => {
    await runEarlierSession();
    services.httpClient.setResponse("adsb.", 503);

    const runtime = await startRuntime(recreateServices(services));

    expect(listLoadedHexes(runtime)).toEqual(["7c6b2d"]);
  });

  it("shows no old aircraft while the first poll of a relaunch is pending", async () => {
    await runEarlierSession();
    services.httpClient.setResponse("adsb.", () => new Promise(() => undefined));

    const runtime = await startRuntime(recreateServices(services));

    expect(listLoadedHexes(runtime)).toEqual([]);
  });

  it("does not announce a cached emergency", async () => {
    await runEarlierSession([{ squawk: "7700" }]);
    services.speech.speak.mockClear();
    services.network.setOnline(false);

    await startRuntime(recreateServices(services));

    expect(services.speech.speak).not.toHaveBeenCalled();
  });

  it("stores the 300 nearest aircraft", async () => {
    const farthestFirst = Array.from({ length: 301 }, (_, index) => ({
      hex: `${700_000 + index}`,
      lat: -37 + index / 100,
    }));
    await runEarlierSession(farthestFirst);
    services.network.setOnline(false);

    const hexes = listLoadedHexes(await startRuntime(recreateServices(services)));

    expect(hexes).toHaveLength(300);
    expect(hexes).not.toContain("700000");
  });

  it("writes once every 5 minutes", async () => {
    const setItem = jest.spyOn(services.storage, "setItem");
    await startRuntime(services);

    await jest.advanceTimersByTimeAsync(590_000);

    expect(setItem.mock.calls.filter(([key]) => key === "aircraft-cache")).toHaveLength(2);
  });
});
