import { createEonetBody } from "../../../dev/fakes/incidents/eonet";
import { createGdacsBody, createGdacsPage } from "../../../dev/fakes/incidents/gdacs";
import { createUsgsBody } from "../../../dev/fakes/incidents/usgs";
import { SYDNEY, TEST_START_AT } from "../../support/factories";
import { createFeed, loadIncidents } from "./feedHarness";

describe("USGS", () => {
  const quake = { id: "us1", ...SYDNEY };

  it.each([
    [{ mag: 3.9 }, "info"],
    [{ mag: null }, "info"],
    [{ mag: 4 }, "advice"],
    [{ mag: 5 }, "watch"],
    [{ mag: 8.5 }, "warning"],
    [{ mag: 4, alert: "yellow" }, "warning"],
    [{ mag: 4, alert: "orange" }, "emergency"],
  ])("maps %j to severity %s", async (properties, severity) => {
    const body = createUsgsBody([{ ...quake, properties }]);

    expect(await loadIncidents("usgs", body)).toMatchObject([{ severity }]);
  });

  it("reads a time in seconds as the same instant", async () => {
    const body = createUsgsBody([{ ...quake, time: TEST_START_AT / 1000 }]);

    expect(await loadIncidents("usgs", body)).toMatchObject([{ startedAt: TEST_START_AT }]);
  });

  it("drops a deleted event", async () => {
    const body = createUsgsBody([{ ...quake, properties: { status: "DELETED" } }]);

    expect(await loadIncidents("usgs", body)).toEqual([]);
  });

  it("does not call a quarry blast an earthquake", async () => {
    const body = createUsgsBody([{ ...quake, properties: { type: "quarry blast" } }]);

    expect(await loadIncidents("usgs", body)).toMatchObject([{ category: "other" }]);
  });

  it("omits an official page that is not a web address", async () => {
    const body = createUsgsBody([{ ...quake, properties: { url: "javascript:alert(1)" } }]);

    expect((await loadIncidents("usgs", body))[0].officialUrl).toBeUndefined();
  });

  it("edge case 9: keeps the first id when another network takes an event over", async () => {
    const feed = createFeed("usgs");
    const takenOverBody = createUsgsBody([{ ...quake, id: "ci2", ids: ["ci2", "us1"] }]);
    await feed.poll(createUsgsBody([quake]));
    await feed.poll(takenOverBody);
    feed.relaunch();

    const { records } = await feed.poll(takenOverBody);

    expect(records).toMatchObject([{ id: "usgs:us1", notificationKey: "usgs:us1" }]);
  });

  it("lists both events when one is split into two", async () => {
    const feed = createFeed("usgs");
    await feed.poll(createUsgsBody([{ ...quake, ids: ["ci2", "us1"] }]));

    const { records } = await feed.poll(createUsgsBody([{ ...quake, id: "ci2" }, quake]));

    expect(records.map(({ id }) => id)).toEqual(["usgs:ci2", "usgs:us1"]);
  });
});

describe("GDACS", () => {
  const flood = { id: 1, type: "FL", ...SYDNEY };

  it("requests each type separately, with every level and its date range", async () => {
    const feed = createFeed("gdacs");

    await feed.poll({}, { nowMs: TEST_START_AT });

    expect(feed.httpClient.listRequestedUrls()).toHaveLength(6);
    expect(feed.httpClient.listRequestedUrls("=DR")[0].split("?")[1]).toBe(
      "eventlist=DR&alertlevel=Green%3BOrange%3BRed&fromDate=2026-12-28&toDate=2027-01-12&pageSize=100&pageNumber=1",
    );
  });

  it("reads pages until one is not full", async () => {
    const floods = Array.from({ length: 230 }, (_, id) => ({ ...flood, id }));

    expect(await loadIncidents("gdacs", (url) => createGdacsPage(floods, url))).toHaveLength(230);
  });

  it("reads status 204 for one type as no events", async () => {
    const responses = { "": 204, "=FL": createGdacsBody([flood]) };

    expect(await createFeed("gdacs").poll(responses)).toMatchObject({
      records: [{ id: "gdacs:FL-1" }],
      partialErrors: [],
    });
  });

  it("keeps the previous events of a type whose request fails", async () => {
    const feed = createFeed("gdacs");
    await feed.poll((url) => createGdacsPage([flood, { ...flood, type: "TC" }], url));

    const result = await feed.poll({ "": createGdacsBody([]), "=FL": 400 });

    expect(result).toMatchObject({
      records: [{ id: "gdacs:FL-1" }],
      partialErrors: [{ status: 400 }],
    });
  });

  it("keeps the previous events of a type whose body is empty with status 200", async () => {
    const feed = createFeed("gdacs");
    await feed.poll((url) => createGdacsPage([flood], url));

    const result = await feed.poll({ "": 204, "=FL": "" });

    expect(result).toMatchObject({
      records: [{ id: "gdacs:FL-1" }],
      partialErrors: [{ kind: "invalid-body" }],
    });
  });

  it("drops an event that is no longer current", async () => {
    const body = createGdacsBody([{ ...flood, properties: { iscurrent: "false" } }]);

    expect(await loadIncidents("gdacs", body)).toEqual([]);
  });

  it("shortens a list of countries and removes its empty slots", async () => {
    const body = createGdacsBody([
      { ...flood, name: "Flood in Chad, , Mali, Niger, Togo, Benin, " },
    ]);

    expect((await loadIncidents("gdacs", body))[0].title).toBe(
      "Flood in Chad, Mali, Niger and 2 more",
    );
  });
});

describe("EONET", () => {
  const event = { id: 1, ...SYDNEY };

  it("places a storm at the latest position of an unsorted track", async () => {
    const geometry = [
      { date: "2027-01-10T00:00:00Z", type: "Point", coordinates: [152, -16] },
      { date: "2027-01-08T00:00:00Z", type: "Point", coordinates: [160, -12] },
    ];
    const storm = {
      ...event,
      title: "Cyclone Velka",
      category: "severeStorms",
      properties: { geometry },
    };

    expect(await loadIncidents("eonet", createEonetBody([storm]))).toMatchObject([
      { category: "cyclone", lat: -16, lon: 152, startedAt: Date.parse("2027-01-08T00:00:00Z") },
    ]);
  });

  it("marks a prescribed fire as routine", async () => {
    const body = createEonetBody([{ ...event, title: "Prescribed Fire Unit 4" }]);

    expect(await loadIncidents("eonet", body)).toMatchObject([
      { severity: "info", isRoutine: true },
    ]);
  });

  it.each([
    ["a closed event", { closed: "2027-01-01T00:00:00Z" }],
    ["a copy of a GDACS event", { sources: [{ id: "GDACS" }] }],
    ["an iceberg", { categories: [{ id: "seaLakeIce" }] }],
  ])("drops %s", async (_name, properties) => {
    expect(await loadIncidents("eonet", createEonetBody([{ ...event, properties }]))).toEqual([]);
  });
});
