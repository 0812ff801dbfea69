import { FakeHttpClient } from "../../../dev/fakes/FakeHttpClient";
import { MemoryStorage } from "../../../dev/fakes/MemoryStorage";
import { createAircraftSource } from "../../../src/feeds/aircraft/aircraftSource";
import { TEST_START_AT } from "../../support/factories";

const MILITARY = { kind: "military" };
const POINT = { kind: "point", circle: { center: { lat: -34, lon: 151 }, radiusNm: 40 } };

let httpClient;
let storage;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  httpClient = new FakeHttpClient();
  storage = new MemoryStorage();
});
afterEach(() => jest.useRealTimers());

function createSource() {
  return createAircraftSource({ httpClient, storage, fileStorage: storage });
}

/** Resolves with the result or the error of `request`, 3 s later. */
async function settleRequest(request) {
  const outcome = request.catch((error) => error);
  await jest.advanceTimersByTimeAsync(3_000);
  return outcome;
}

function listRequestedHosts() {
  return httpClient.listRequestedUrls().map((url) => /adsb\.\w+/.exec(url)[0]);
}

describe("paths", () => {
  it.each([
    [POINT, "v3/lat/-34/lon/151/dist/40"],
    [MILITARY, "v2/mil"],
    [{ kind: "hex", value: "7c6b2d" }, "v2/hex/7c6b2d"],
    [{ kind: "callsign", value: "QFA12" }, "v2/callsign/QFA12"],
    [{ kind: "registration", value: "VH-OQA" }, "v2/registration/VH-OQA"],
    [{ kind: "squawk", value: "7700" }, "v2/sqk/7700"],
  ])("requests %j from adsb.fi at %s", async (query, path) => {
    await createSource().fetch(query);

    expect(httpClient.listRequestedUrls()).toEqual([`https://opendata.adsb.fi/api/${path}`]);
  });

  it("requests a circle from version 2 of adsb.lol", async () => {
    httpClient.setResponse("adsb.fi", 403);

    await settleRequest(createSource().fetch(POINT));

    expect(httpClient.listRequestedUrls("adsb.lol")).toEqual([
      "https://api.adsb.lol/v2/lat/-34/lon/151/dist/40",
    ]);
  });

  it.each([
    { kind: "point", circle: { center: { lat: 0, lon: 0 }, radiusNm: 251 } },
    { kind: "point", circle: { center: { lat: 0, lon: 0 }, radiusNm: 2.5 } },
    { kind: "point", circle: { center: { lat: NaN, lon: 0 }, radiusNm: 40 } },
    { kind: "hex", value: "~2a01f3" },
    { kind: "squawk", value: "7500,7600" },
  ])("refuses %j without a request", async (query) => {
    await expect(createSource().fetch(query)).rejects.toThrow("Invalid query");
    expect(httpClient.requests).toEqual([]);
  });
});

describe("pacing", () => {
  it("sends simultaneous queries 1.1 s apart", async () => {
    const requestTimes = [];
    httpClient.setResponse("adsb.fi", () => {
      requestTimes.push(Date.now() - TEST_START_AT);
      return '{"ac":[]}';
    });
    const source = createSource();

    await settleRequest(
      Promise.all([source.fetch(POINT), source.lookUp(MILITARY), source.fetch(POINT)]),
    );

    expect(requestTimes).toEqual([0, 1_100, 2_200]);
  });

  it("keeps the spacing across a relaunch", async () => {
    await createSource().fetch(POINT);
    await jest.advanceTimersByTimeAsync(0);

    void createSource().fetch(POINT);
    await jest.advanceTimersByTimeAsync(1_099);

    expect(httpClient.requests).toHaveLength(1);
  });

  it("works with a full disk", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    storage.isFull = true;

    const result = await settleRequest(createSource().fetch(POINT));

    expect(result.records).toEqual([]);
    warn.mockRestore();
  });
});

describe("backoff", () => {
  it.each([400, 404, 420, 429])("sends nothing for 30 s after status %i", async (status) => {
    httpClient.setResponse("adsb.fi", status);
    const source = createSource();

    await settleRequest(source.fetch(POINT));

    expect(source.canFetch(TEST_START_AT + 29_999)).toBe(false);
    expect(source.canFetch(TEST_START_AT + 30_000)).toBe(true);
  });

  it("rejects a lookup during the backoff with the status that caused it", async () => {
    httpClient.setResponse("adsb.fi", 429);
    const source = createSource();
    await settleRequest(source.fetch(POINT));

    const error = await settleRequest(source.lookUp(MILITARY));

    expect(error.status).toBe(429);
    expect(httpClient.requests).toHaveLength(1);
  });

  it.each([401, 403])("keeps adsb.fi suspended after status %i and a relaunch", async (status) => {
    httpClient.setResponse("adsb.fi", status);
    await settleRequest(createSource().fetch(POINT));
    jest.setSystemTime(TEST_START_AT + 14 * 60_000);

    await settleRequest(createSource().fetch(POINT));

    expect(listRequestedHosts()).toEqual(["adsb.fi", "adsb.lol", "adsb.lol"]);
  });

  it("returns to adsb.fi 15 minutes after a suspension", async () => {
    httpClient.setResponse("adsb.fi", 403);
    const source = createSource();
    await settleRequest(source.fetch(POINT));
    httpClient.clearResponse("adsb.fi");
    jest.setSystemTime(TEST_START_AT + 15 * 60_000);

    await settleRequest(source.fetch(POINT));

    expect(listRequestedHosts()).toEqual(["adsb.fi", "adsb.lol", "adsb.fi"]);
  });

  it("does not stay suspended when the clock is set back a day", async () => {
    httpClient.setResponse("adsb.", 403);
    const source = createSource();

    await settleRequest(source.fetch(POINT));

    expect(source.canFetch(TEST_START_AT - 86_400_000)).toBe(true);
  });
});

describe("fallback", () => {
  it("uses adsb.lol only from the second consecutive failure of adsb.fi", async () => {
    httpClient.setResponse("adsb.fi", 503);
    const source = createSource();

    await settleRequest(source.fetch(POINT));
    await settleRequest(source.fetch(POINT));

    expect(listRequestedHosts()).toEqual(["adsb.fi", "adsb.fi", "adsb.lol"]);
  });

  it("answers a lookup from adsb.lol between two of its polls", async () => {
    httpClient.setResponse("adsb.fi", 403);
    const source = createSource();
    await settleRequest(source.fetch(POINT));

    await settleRequest(source.lookUp({ kind: "callsign", value: "QFA12" }));

    expect(httpClient.listRequestedUrls("callsign")).toEqual([
      "https://api.adsb.lol/v2/callsign/QFA12",
    ]);
  });

  it("sends adsb.lol 450 requests in 24 h, even with a relaunch before each", async () => {
    httpClient.setResponse("adsb.fi", 403);

    for (let launchIndex = 0; launchIndex < 520; launchIndex += 1) {
      jest.setSystemTime(TEST_START_AT + launchIndex * 60_000);
      await settleRequest(createSource().fetch(POINT));
    }

    expect(httpClient.listRequestedUrls("adsb.lol")).toHaveLength(450);
  });
});
