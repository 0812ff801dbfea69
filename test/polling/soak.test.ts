import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../src/models/time";
import { TEST_START_AT } from "../support/factories";
import { FAULTS, FAULTY_RESPONSES } from "../support/soak/faults";
import { listEarlyRequests } from "../support/soak/limits";
import { getFlightHex } from "../support/soak/providers";
import { runSoak, SOAK_SETTINGS } from "../support/soak/runSoak";

const SEED = Number(process.env.SOAK_SEED ?? 1);
const WATCHED_FEED_IDS = ["nsw-rfs", "vic-emv", "wa-dfes", "gdacs", "usgs", "eonet"];

let run;
let stores;
let loggedOperations;

function getPeak(field) {
  return Math.max(...run.samples.map((sample) => sample[field]));
}

function listRequests(urlSubstring) {
  return run.device.requests.filter(({ url }) => url.includes(urlSubstring));
}

/** Returns the text of each notification, and each line of a summary, that names `title`. */
function listAnnouncements(title) {
  const { notifications, summaries } = run.device.services.notifier;
  return [
    ...notifications.map((notification) => `${notification.title} `),
    ...summaries.flatMap(({ body }) => body.split("\n")),
  ].filter((text) => text.includes(`${title} `));
}

beforeAll(async () => {
  jest.useFakeTimers({ now: TEST_START_AT });
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  run = await runSoak(SEED);
  stores = run.device.runtime.stores;
  loggedOperations = warn.mock.calls.map(([operation]) => operation);
}, 3 * MINUTE_MS);

afterAll(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("the simulated day", () => {
  it("starts every kind of fault", () => {
    const names = run.episodes.map(({ name }) => name);

    expect(names).toEqual(expect.arrayContaining(Object.keys(FAULTS)));
  });

  it("answers some request with each faulty response", () => {
    const names = new Set(run.device.requests.map(({ faultName }) => faultName));

    expect([...names]).toEqual(expect.arrayContaining(Object.keys(FAULTY_RESPONSES)));
  });
});

// The day lists about 1,450 flights and 580 incidents; at most 9 and 50 at one time.
it.each([
  ["aircraftCount", 20],
  ["incidentCount", 60],
  ["notifiedIncidentCount", 20],
  ["historyByteCount", 10_000],
  ["storedKeyCount", 26],
  ["storedByteCount", 170_000],
  ["timerCount", 20],
  ["positionListenerCount", 1],
])("keeps %s within %i", (field, maxValue) => {
  expect(getPeak(field)).toBeLessThanOrEqual(maxValue);
});

describe("errors", () => {
  it("leaves no rejection unhandled", () => {
    expect(run.unhandledErrors).toEqual([]);
  });

  it("fails no task, and logs only storage failures", () => {
    expect(loggedOperations.filter((operation) => !operation.includes("storage key"))).toEqual([]);
  });
});

it("keeps the settings", () => {
  expect(stores.settings.getState().settings).toMatchObject(SOAK_SETTINGS);
});

describe("alerts", () => {
  const hours = Array.from({ length: 24 }, (_value, index) => index + 1);

  it("announces each hour's Emergency Warning", () => {
    expect(hours.filter((hour) => listAnnouncements(`Ridge ${hour}`).length === 0)).toEqual([]);
  });

  it("repeats none of those that start after the last relaunch", () => {
    const lateHours = hours.filter((hour) => hour > 12);

    expect(lateHours.filter((hour) => listAnnouncements(`Ridge ${hour}`).length > 1)).toEqual([]);
  });
});

describe("provider limits, in true time", () => {
  it.each([
    ["adsb.fi", SECOND_MS, "aircraft-provider-limits"],
    ["adsb.lol", SECOND_MS, "aircraft-provider-limits"],
    ["GROUP=stations", 2 * HOUR_MS, "element-attempts"],
    ["GROUP=visual", 2 * HOUR_MS, "element-attempts"],
    ["GROUP=gps-ops", 2 * HOUR_MS, "element-attempts"],
    ["wa.gov.au/v1/rss/incidents", 5 * MINUTE_MS, "incident-status.wa-dfes"],
    ["wa.gov.au/v1/rss/warnings", 5 * MINUTE_MS, "incident-status.wa-dfes"],
    ["rfs.nsw.gov.au", MINUTE_MS, "incident-status.nsw-rfs"],
    ["emergency.vic.gov.au", MINUTE_MS, "incident-status.vic-emv"],
    ["usgs.gov", MINUTE_MS, "incident-status.usgs"],
    ["eonet", MINUTE_MS, "incident-status.eonet"],
    [
      "gdacs.org/gdacsapi/api/events/geteventlist/SEARCH?eventlist=EQ",
      MINUTE_MS,
      "incident-status.gdacs",
    ],
  ])("spaces the requests to %s by %i ms", (urlSubstring, minIntervalMs, storageKey) => {
    const requests = listRequests(urlSubstring);

    expect(requests.length).toBeGreaterThan(1);
    expect(listEarlyRequests(requests, run.episodes, { minIntervalMs, storageKey })).toEqual([]);
  });

  it.each([
    ["adsb.lol", 500],
    ["open-meteo.com", 10_000],
  ])("sends %s at most %i requests in the day", (urlSubstring, maxCount) => {
    const requests = listRequests(urlSubstring).filter(({ sentAtMs }) => sentAtMs < DAY_MS);

    expect(requests.length).toBeLessThanOrEqual(maxCount);
  });
});

describe("after the faults have ended", () => {
  it.each(WATCHED_FEED_IDS)("has polled %s successfully within 5 minutes", (feedId) => {
    const status = stores.incidents.getState().statusByFeed[feedId];

    expect(status.lastError).toBeUndefined();
    expect(Date.now() - status.lastSuccessAt).toBeLessThanOrEqual(5 * MINUTE_MS + SECOND_MS);
  });

  it("polls adsb.fi every 10 s again", () => {
    const lastRequests = listRequests("adsb.fi").filter(({ sentAtMs }) => sentAtMs > DAY_MS);

    expect(lastRequests).toHaveLength(60);
  });

  it("holds current elements for each group in use", () => {
    const { starlink, ...statuses } = stores.spacecraft.getState().groupStatuses;
    const agesMs = Object.values(statuses).map(({ fetchedAt }) => Date.now() - fetchedAt);

    expect(Math.max(...agesMs)).toBeLessThanOrEqual(12 * HOUR_MS);
  });

  it("shows the weather", () => {
    expect(stores.weather.getState()).toMatchObject({ hasFailed: false, weather: {} });
  });
});

// These tests change the state, so they come last.
describe("at the end", () => {
  it("has forgotten the trail of a flight that left an hour ago", () => {
    stores.selection.getState().select({ kind: "aircraft", hex: getFlightHex(23 * 60) });

    expect(stores.aircraft.getState().selectedTrail).toEqual([]);
  });

  it("holds no timer in the background", async () => {
    run.device.enterBackground();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(jest.getTimerCount()).toBe(0);
  });

  it("still has the settings after a relaunch", async () => {
    await run.device.launch();

    expect(run.device.runtime.stores.settings.getState().settings).toMatchObject(SOAK_SETTINGS);
  });
});
