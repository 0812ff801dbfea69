import { createUsgsBody } from "../../dev/fakes/incidents/usgs";
import { FeedError } from "../../src/feeds/FeedError";
import { USGS_URL } from "../../src/feeds/incidents/usgsSource";
import { HOUR_MS, MINUTE_MS } from "../../src/models/time";
import { createIncidentRepository } from "../../src/polling/incidentRepository";
import { createTestServices } from "../support/createTestServices";
import { createIncident, SYDNEY, TEST_START_AT } from "../support/factories";
import { createAreaIncident, createFeedResult, stubIncidentFeed } from "../support/incidents";

let services;
let repository;

function setQuakes(...ids) {
  const quakes = ids.map((id) => ({ id, ...SYDNEY, time: TEST_START_AT }));
  services.httpClient.setResponse(USGS_URL, createUsgsBody(quakes));
}

function refreshAfter(delayMs, target = repository) {
  jest.setSystemTime(Date.now() + delayMs);
  return target.refreshFeed("usgs", []);
}

function loadAfterRelaunch() {
  return createIncidentRepository(services).loadFeed("usgs");
}

function listIds({ incidents }) {
  return incidents.map(({ id }) => id);
}

function countRequests() {
  return services.httpClient.listRequestedUrls(USGS_URL).length;
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_START_AT });
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
  services = createTestServices();
  repository = createIncidentRepository(services);
  setQuakes("us1");
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("the stored attempt time", () => {
  it("prevents a request by another repository within 5 minutes", async () => {
    await refreshAfter(0);

    const snapshot = await refreshAfter(5 * MINUTE_MS - 1, createIncidentRepository(services));

    expect(countRequests()).toBe(1);
    expect(listIds(snapshot)).toEqual(["usgs:us1"]);
  });

  it("allows one request when two repositories refresh at once", async () => {
    await Promise.all([refreshAfter(0), refreshAfter(0, createIncidentRepository(services))]);

    expect(countRequests()).toBe(1);
  });

  it("allows a request after 1 minute when the last process ended before its response", async () => {
    services.httpClient.setResponse(USGS_URL, () => new Promise(() => undefined));
    void refreshAfter(0);
    await jest.advanceTimersByTimeAsync(0);
    setQuakes("us1");

    const snapshot = await refreshAfter(MINUTE_MS, createIncidentRepository(services));

    expect(listIds(snapshot)).toEqual(["usgs:us1"]);
  });

  it("does not stop polling when the clock is set back", async () => {
    await refreshAfter(0);
    setQuakes("us2");

    expect(listIds(await refreshAfter(-HOUR_MS))).toEqual(["usgs:us2"]);
  });
});

describe("failures", () => {
  it("keeps the incidents and records a readable reason", async () => {
    await refreshAfter(0);
    services.httpClient.setResponse(USGS_URL, "<html>Maintenance</html>");

    const snapshot = await refreshAfter(5 * MINUTE_MS);

    expect(listIds(snapshot)).toEqual(["usgs:us1"]);
    expect(snapshot.status).toMatchObject({
      lastSuccessAt: TEST_START_AT,
      lastError: "The answer couldn't be read",
      consecutiveFailureCount: 1,
    });
  });

  it("clears the failure on the next success", async () => {
    services.httpClient.setResponse(USGS_URL, 503);
    await refreshAfter(0);
    setQuakes();

    const { status } = await refreshAfter(5 * MINUTE_MS);

    const attemptAt = TEST_START_AT + 5 * MINUTE_MS;
    expect(status).toEqual({
      lastAttemptAt: attemptAt,
      lastSuccessAt: attemptAt,
      consecutiveFailureCount: 0,
    });
  });

  it("applies a partial result and marks it as partial", async () => {
    const partialErrors = [new FeedError("timeout", "Timeout")];
    const result = createFeedResult([createIncident({ id: "usgs:us1" })], { partialErrors });
    stubIncidentFeed(services, "usgs").mockResolvedValue(result);

    const snapshot = await refreshAfter(0);

    expect(listIds(snapshot)).toEqual(["usgs:us1"]);
    expect(snapshot.status).toMatchObject({ isPartial: true, lastError: "No answer in time" });
  });

  it("records neither an attempt nor a failure when the device turns out to be offline", async () => {
    services.httpClient.isOnline = false;

    const { status } = await repository.refreshFeed("usgs", [], { isOffline: () => true });

    expect(status).toEqual({ consecutiveFailureCount: 0 });
  });
});

describe("the cache", () => {
  it("is not written for an unchanged feed, even after a relaunch", async () => {
    await refreshAfter(0);
    const setItem = jest.spyOn(services.fileStorage, "setItem");

    await refreshAfter(5 * MINUTE_MS, createIncidentRepository(services));

    expect(countRequests()).toBe(2);
    expect(setItem).not.toHaveBeenCalled();
  });

  it("restores a list of more than 4 MB", async () => {
    const ring = Array.from({ length: 500 }, (_, index) => [150.123456, -33.123456 - index / 1e4]);
    const fires = Array.from({ length: 400 }, (_, index) =>
      createAreaIncident(ring, { id: `usgs:${index}` }),
    );
    stubIncidentFeed(services, "usgs", fires);
    await refreshAfter(0);

    const { incidents } = await loadAfterRelaunch();

    expect(services.fileStorage.items.get("incidents.usgs").length).toBeGreaterThan(4_000_000);
    expect(incidents).toHaveLength(400);
    expect(incidents[399]).toEqual(fires[399]);
  });

  it.each([
    ["is truncated", (text) => text.slice(0, -20)],
    ["holds an invalid incident", (text) => text.replace("-33.87", "-333.87")],
  ])("does not count as a success when it %s", async (_name, corrupt) => {
    await refreshAfter(0);
    const { items } = services.fileStorage;
    items.set("incidents.usgs", corrupt(items.get("incidents.usgs")));

    const { incidents, status } = await loadAfterRelaunch();

    expect(incidents).toEqual([]);
    expect(status.lastSuccessAt).toBeUndefined();
  });
});

describe("a full disk", () => {
  it("does not stop live data", async () => {
    await refreshAfter(0);
    services.storage.isFull = true;
    services.fileStorage.isFull = true;
    setQuakes("us2");

    expect(listIds(await refreshAfter(5 * MINUTE_MS))).toEqual(["usgs:us2"]);
  });

  it("does not lift the poll interval", async () => {
    services.storage.isFull = true;
    await refreshAfter(0);

    await refreshAfter(4 * MINUTE_MS);

    expect(countRequests()).toBe(1);
  });

  it("leaves an older saved list with its own age", async () => {
    await refreshAfter(0);
    services.fileStorage.isFull = true;
    setQuakes("us2");
    await refreshAfter(2 * HOUR_MS);

    const snapshot = await loadAfterRelaunch();

    expect(listIds(snapshot)).toEqual(["usgs:us1"]);
    expect(snapshot.status.lastSuccessAt).toBe(TEST_START_AT);
  });

  it("is followed by a write once there is space, although the feed is unchanged", async () => {
    services.fileStorage.isFull = true;
    await refreshAfter(0);
    services.fileStorage.isFull = false;

    await refreshAfter(5 * MINUTE_MS);

    expect(listIds(await loadAfterRelaunch())).toEqual(["usgs:us1"]);
  });
});

describe("two repositories", () => {
  it("loads what the other one has stored since", async () => {
    await refreshAfter(0);
    setQuakes("us2");
    await refreshAfter(15 * MINUTE_MS, createIncidentRepository(services));

    expect(listIds(await repository.loadFeed("usgs"))).toEqual(["usgs:us2"]);
  });

  it("discards a slow response once the other one has stored a newer response", async () => {
    let respond;
    services.httpClient.setResponse(USGS_URL, () => new Promise((resolve) => (respond = resolve)));
    const slowRefresh = refreshAfter(0);
    await jest.advanceTimersByTimeAsync(0);
    setQuakes("us2");
    await refreshAfter(15 * MINUTE_MS, createIncidentRepository(services));

    respond(createUsgsBody([]));

    expect(listIds(await slowRefresh)).toEqual(["usgs:us2"]);
  });
});
