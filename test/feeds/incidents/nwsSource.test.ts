import { createNwsBody, createNwsZoneBody } from "../../../dev/fakes/incidents/nws";
import { getIncidentProximity } from "../../../src/lib/incidents/proximity";
import { TEST_START_AT } from "../../support/factories";
import { createBoxRing } from "../../support/incidents";
import { createFeed, listKeysOverPolls, loadIncidents } from "./feedHarness";

const SALT_LAKE_CITY = { lat: 40.76, lon: -111.89 };
const NEARBY = { watchedLocations: [SALT_LAKE_CITY] };
const ZONE_BOUNDS = [-112, 40.7, -111.8, 40.8];
const ZONE_BODY = createNwsZoneBody(createBoxRing(...ZONE_BOUNDS));
const ALERT = { id: "A", vtec: "NEW.KSLC.FW.W.0001", zones: ["fire/UTZ478"], time: TEST_START_AT };
const UPDATE = {
  ...ALERT,
  id: "B",
  messageType: "Update",
  references: ["A"],
  time: TEST_START_AT + 60_000,
};

function respondWith(messages, zoneResponse = ZONE_BODY) {
  return { "/alerts": createNwsBody(messages), "/zones": zoneResponse };
}

function loadAlerts(...messages) {
  return loadIncidents("nws", respondWith(messages));
}

describe("mapping", () => {
  it.each([
    ["Red Flag Warning", {}, "weather-alert", "warning"],
    ["Hurricane Force Wind Watch", {}, "weather-alert", "watch"],
    ["Storm Surge Warning", {}, "flood", "warning"],
    ["Tornado Warning", { severity: "Extreme" }, "storm", "emergency"],
    ["Tornado Watch", { severity: "Extreme" }, "storm", "watch"],
    [
      "Flash Flood Warning",
      { parameters: { flashFloodDamageThreat: ["CATASTROPHIC"] } },
      "flood",
      "emergency",
    ],
    ["Evacuation Immediate", { category: "Safety" }, "other", "emergency"],
    ["Air Quality Alert", {}, "weather-alert", "advice"],
    ["Special Weather Statement", {}, "weather-alert", "info"],
  ])("maps %s with %j to %s at %s", async (event, properties, category, severity) => {
    expect(await loadAlerts({ ...ALERT, event, properties })).toMatchObject([
      { category, severity },
    ]);
  });

  it("joins hard-wrapped lines into paragraphs", async () => {
    const properties = {
      headline: null,
      instruction: null,
      description: "* WHAT...Heavy\nsnow.\n* WHEN...Now.",
    };

    expect((await loadAlerts({ ...ALERT, properties }))[0].description).toBe(
      "WHAT: Heavy snow.\n\nWHEN: Now.",
    );
  });

  it.each([
    ["a test message", { properties: { status: "Test" } }],
    ["an expired hazard", { vtec: "EXP.KSLC.FW.W.0001" }],
    ["a marine alert without a polygon", { zones: ["forecast/PZZ535"], counties: ["57535"] }],
  ])("drops %s", async (_name, overrides) => {
    const result = await createFeed("nws").poll(respondWith([{ ...ALERT, ...overrides }]));

    expect(result).toMatchObject({ records: [], unresolvedIds: [], skippedCount: 0 });
  });
});

describe("identity", () => {
  it.each([
    ["with a VTEC", ALERT, { ...UPDATE, vtec: "CON.KSLC.FW.W.0001" }],
    [
      "without a VTEC",
      { ...ALERT, vtec: undefined },
      { ...UPDATE, vtec: undefined, references: [] },
    ],
    [
      "without a VTEC, for other zones",
      { ...ALERT, vtec: undefined },
      { ...UPDATE, vtec: undefined, zones: ["fire/UTZ479"] },
    ],
  ])("edge case 8: keeps the key of an update %s", async (_name, alert, update) => {
    const keys = await listKeysOverPolls(
      "nws",
      [[alert], [update], [update]].map((list) => respondWith(list)),
    );

    expect(new Set(keys).size).toBe(1);
  });

  it("edge case 8: shows one incident while an alert and its update are both listed", async () => {
    expect(await loadAlerts(ALERT, UPDATE)).toMatchObject([
      { id: "nws:KSLC.FW.W.0001", updatedAt: UPDATE.time },
    ]);
  });

  it("edge case 8: removes an alert that is cancelled", async () => {
    expect(await loadAlerts(ALERT, { ...UPDATE, messageType: "Cancel" })).toEqual([]);
  });

  it("keeps an alert that is cancelled in only some of its zones", async () => {
    const alert = { ...ALERT, zones: ["fire/UTZ478", "fire/UTZ479"] };

    expect(await loadAlerts(alert, { ...UPDATE, messageType: "Cancel" })).toHaveLength(1);
  });

  it("merges the segments of one hazard, each text under its area", async () => {
    const segment = {
      ...ALERT,
      id: "C",
      area: "Utah Valley",
      zones: ["fire/UTZ479"],
      counties: ["49049"],
    };

    const [incident] = await loadAlerts(ALERT, segment);

    expect(incident.description).toMatch(/^Juniper Valley:\n[^]+\n\nUtah Valley:\n/);
    expect(getIncidentProximity(incident, { lat: 40.23, lon: -111.66 }).isInside).toBe(true);
  });

  it("keeps both areas of two evacuation orders in one county", async () => {
    const order = { ...ALERT, event: "Evacuation Immediate", vtec: undefined };

    const [incident] = await loadAlerts(
      { ...order, ring: createBoxRing(-112, 40, -111.9, 40.1) },
      { ...order, id: "C", ring: createBoxRing(-111.5, 40, -111.4, 40.1) },
    );

    expect(incident.bounds).toEqual([-112, 40, -111.4, 40.1]);
  });

  it("keeps the earliest start", async () => {
    const feed = createFeed("nws");
    await feed.poll(respondWith([ALERT]));

    expect((await feed.poll(respondWith([UPDATE]))).records[0].startedAt).toBe(TEST_START_AT);
  });
});

describe("geometry", () => {
  it("edge case 10: outlines an alert near the user by its zone", async () => {
    const [incident] = await loadIncidents("nws", respondWith([ALERT]), NEARBY);

    expect(incident.bounds).toEqual(ZONE_BOUNDS);
    expect(getIncidentProximity(incident, SALT_LAKE_CITY).distanceKm).toBe(0);
  });

  it("edge case 10: uses the county when the zone request fails", async () => {
    const { records, partialErrors } = await createFeed("nws").poll(
      respondWith([ALERT], 500),
      NEARBY,
    );

    expect(getIncidentProximity(records[0], SALT_LAKE_CITY).distanceKm).toBe(0);
    expect(partialErrors).toEqual([]);
  });

  it.each([
    ["far from the user", ALERT, { watchedLocations: [{ lat: 34, lon: -118 }] }],
    ["with its own polygon", { ...ALERT, ring: createBoxRing(-112, 40, -111, 41) }, NEARBY],
  ])("requests no zone for an alert %s", async (_name, alert, query) => {
    const feed = createFeed("nws");

    await feed.poll(respondWith([alert]), query);

    expect(feed.httpClient.listRequestedUrls("/zones")).toEqual([]);
  });

  it("requests a zone once across a relaunch", async () => {
    const feed = createFeed("nws");
    await feed.poll(respondWith([ALERT]), NEARBY);
    feed.relaunch();

    await feed.poll({}, NEARBY);

    expect(feed.httpClient.listRequestedUrls("/zones")).toEqual([
      "https://api.weather.gov/zones/fire/UTZ478",
    ]);
  });

  it("requests 40 zones per poll and keeps the county until it has them all", async () => {
    const feed = createFeed("nws");
    const zones = Array.from({ length: 50 }, (_, index) => `fire/UTZ${100 + index}`);

    const { records } = await feed.poll(respondWith([{ ...ALERT, zones }]), NEARBY);

    expect(feed.httpClient.listRequestedUrls("/zones")).toHaveLength(40);
    expect(records[0].extra["Map accuracy"]).toMatch(/^Approximate/);
  });

  it("stores at most 500 zones", async () => {
    const feed = createFeed("nws");
    const zones = Array.from({ length: 520 }, (_, index) => `fire/UTZ${100 + index}`);

    for (let pollIndex = 0; pollIndex < 13; pollIndex += 1)
      await feed.poll(respondWith([{ ...ALERT, zones }]), NEARBY);

    expect(JSON.parse(feed.storage.items.get("nws.zones")).data).toHaveLength(500);
  });

  it("locates an alert in an unknown county by its zone, wherever the user is", async () => {
    expect(await loadAlerts({ ...ALERT, counties: ["02063"] })).toMatchObject([
      { bounds: ZONE_BOUNDS },
    ]);
  });

  it("reports an alert that neither county nor zone locates", async () => {
    const result = await createFeed("nws").poll(
      respondWith([{ ...ALERT, counties: ["02063"] }], 500),
    );

    expect(result).toMatchObject({
      unresolvedIds: ["nws:KSLC.FW.W.0001"],
      partialErrors: [{ status: 500 }],
    });
  });

  it("places the marker of the western Aleutians on land", async () => {
    const [incident] = await loadAlerts({ ...ALERT, counties: ["02016"] });

    expect(getIncidentProximity(incident, incident).isInside).toBe(true);
    expect(incident.bounds[0]).toBeGreaterThan(incident.bounds[2]);
  });

  it("resolves the outline of a cached incident on request", async () => {
    const feed = createFeed("nws");
    await feed.poll(respondWith([ALERT]));
    feed.relaunch();

    const incident = await feed.source.resolveOutline(feed.previousIncidents[0]);

    expect(incident.bounds).toEqual(ZONE_BOUNDS);
    expect(incident.extra["Map accuracy"]).toBeUndefined();
  });
});
