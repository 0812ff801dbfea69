import { createNswRfsBody } from "../../dev/fakes/incidents/nswRfs";
import { NSW_RFS_URL } from "../../src/feeds/incidents/nswRfsSource";
import { waitForDelay } from "../../src/lib/time";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "../../src/models/time";
import {
  getPointNorth,
  listNotifiedIds,
  POLL_INTERVAL_MS,
  runBackgroundCheck,
} from "../support/alerts";
import { createTestServices, recreateServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";
import { startRuntime } from "../support/startRuntime";

let services;

function createEmergencyBody(time = TEST_START_AT) {
  return createNswRfsBody([{ id: 1, level: "Emergency Warning", time, ...getPointNorth(5) }]);
}

/** Makes the next read of each of `keys` reject. */
function failNextReads(...keys) {
  const failingKeys = new Set(keys);
  const getItem = services.storage.getItem.bind(services.storage);
  jest
    .spyOn(services.storage, "getItem")
    .mockImplementation((key) =>
      failingKeys.delete(key) ? Promise.reject(new Error("Database is locked")) : getItem(key),
    );
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  services = createTestServices({ settings: { alertsOn: true, layers: { aircraft: false } } });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("a baseline that waits for a failing feed", () => {
  beforeEach(async () => {
    services.httpClient.setResponse(NSW_RFS_URL, 503);
    await runBackgroundCheck(services, 0);
  });

  it("reports an Emergency Warning that was issued after alerts were turned on", async () => {
    const body = createEmergencyBody(TEST_START_AT + 20 * MINUTE_MS);
    services.httpClient.setResponse(NSW_RFS_URL, body);

    await runBackgroundCheck(services, 30 * MINUTE_MS);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });

  it("stays silent about one that was issued before", async () => {
    services.httpClient.setResponse(NSW_RFS_URL, createEmergencyBody(TEST_START_AT - MINUTE_MS));

    await runBackgroundCheck(services, 30 * MINUTE_MS);

    expect(listNotifiedIds(services)).toEqual([]);
  });
});

describe("a lost alert history", () => {
  beforeEach(async () => {
    await runBackgroundCheck(services, 0);
    services.httpClient.setResponse(NSW_RFS_URL, createEmergencyBody());
  });

  it("takes no baseline when the check times are corrupt too", async () => {
    services.storage.items.set("alert-history", "{");
    services.storage.items.set("alert-check-times", "{");

    await runBackgroundCheck(services);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });

  it("takes no baseline when neither it nor the check times can be read", async () => {
    failNextReads("alert-history", "alert-check-times");

    await runBackgroundCheck(services);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });

  it("is saved again after one failed read, so that the next process repeats nothing", async () => {
    failNextReads("alert-history");
    await runBackgroundCheck(services);

    await runBackgroundCheck(services);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });
});

describe("leaving the foreground", () => {
  async function startSlowPoll(latencyMs) {
    const runtime = await startRuntime(services);
    services.httpClient.setResponse(NSW_RFS_URL, () =>
      waitForDelay(latencyMs).then(() => createEmergencyBody()),
    );
    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);
    return runtime;
  }

  it("notifies for a response that arrives afterwards", async () => {
    const runtime = await startSlowPoll(3 * SECOND_MS);

    runtime.leaveForeground();
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });

  it("notifies for a response that arrived since the last tick", async () => {
    const runtime = await startSlowPoll(200);
    await jest.advanceTimersByTimeAsync(500);

    runtime.leaveForeground();
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
  });
});

it("does not repeat a listed warning when the app opens with the clock a year ahead", async () => {
  await runBackgroundCheck(services, 0);
  services.httpClient.setResponse(NSW_RFS_URL, createEmergencyBody());
  await runBackgroundCheck(services);

  jest.setSystemTime(Date.now() + 365 * DAY_MS);
  await startRuntime(recreateServices(services));
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

  expect(listNotifiedIds(services)).toEqual(["nsw-rfs:1"]);
});
