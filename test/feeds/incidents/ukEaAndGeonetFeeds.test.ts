import {
  createGeonetQuakesBody,
  createGeonetVolcanoesBody,
} from "../../../dev/fakes/incidents/geonet";
import {
  createFloodAreasBody,
  createFloodOutlineBody,
  createUkEaBody,
} from "../../../dev/fakes/incidents/ukEa";
import { TEST_START_AT } from "../../support/factories";
import { createBoxRing } from "../../support/incidents";
import { createFeed, loadIncidents } from "./feedHarness";

describe("Environment Agency", () => {
  const WARNING = { code: "034WAF428", lat: 52.8, lon: -1.2, time: TEST_START_AT };
  const OUTLINE_BOUNDS = [-1.3, 52.3, -1.1, 52.9];
  const NEARBY = { watchedLocations: [{ lat: 52.35, lon: -1.2 }] };

  function respondWith(...warnings) {
    return {
      "/id/floods": createUkEaBody(warnings),
      "/floodAreas": createFloodAreasBody(warnings),
      "034WAF428/polygon": createFloodOutlineBody(createBoxRing(...OUTLINE_BOUNDS)),
    };
  }

  it.each([
    [1, ["emergency"]],
    [2, ["warning"]],
    [3, ["watch"]],
    [4, []],
  ])("maps level %i to %j", async (level, expected) => {
    const incidents = await loadIncidents("uk-ea", respondWith({ ...WARNING, level }));

    expect(incidents.map(({ severity }) => severity)).toEqual(expected);
  });

  it("reads a summer time as London time", async () => {
    const properties = { timeSeverityChanged: "2026-07-01T15:08:00" };

    const [incident] = await loadIncidents("uk-ea", respondWith({ ...WARNING, properties }));

    expect(incident.startedAt).toBe(Date.parse("2026-07-01T14:08:00Z"));
  });

  it.each([
    [
      "keeps the key when the message changes",
      { timeMessageChanged: "2027-01-12T09:00:00" },
      "2027-01-11T02:00:00",
    ],
    [
      "gives a later flood in the area a new key",
      { timeSeverityChanged: "2027-01-20T09:00:00" },
      "2027-01-20T09:00:00",
    ],
  ])("%s", async (_name, properties, expectedSuffix) => {
    const [incident] = await loadIncidents("uk-ea", respondWith({ ...WARNING, properties }));

    expect(incident.notificationKey).toBe(`uk-ea:034WAF428-${expectedSuffix}`);
  });

  it("requests the centre and outline of a nearby area once across a relaunch", async () => {
    const feed = createFeed("uk-ea");
    await feed.poll(respondWith(WARNING), NEARBY);
    feed.relaunch();

    const { records } = await feed.poll({}, NEARBY);

    expect(records[0].bounds).toEqual(OUTLINE_BOUNDS);
    expect(feed.httpClient.listRequestedUrls("/floodAreas")).toHaveLength(2);
  });

  it("uses the centre when the outline request fails", async () => {
    const result = await createFeed("uk-ea").poll(
      { ...respondWith(WARNING), "034WAF428/polygon": 500 },
      NEARBY,
    );

    expect(result).toMatchObject({
      records: [{ lat: 52.8, geometry: undefined }],
      partialErrors: [],
    });
  });

  it("requests the outline of a distant area only through resolveOutline", async () => {
    const feed = createFeed("uk-ea");
    const { records } = await feed.poll(respondWith(WARNING));

    const incident = await feed.source.resolveOutline(records[0]);

    expect([records[0].bounds, incident.bounds]).toEqual([undefined, OUTLINE_BOUNDS]);
  });

  it("downloads every area once when more than 25 are unknown", async () => {
    const feed = createFeed("uk-ea");
    const warnings = Array.from({ length: 26 }, (_, index) => ({ ...WARNING, code: `A${index}` }));

    await feed.poll(respondWith(...warnings));

    expect(feed.httpClient.listRequestedUrls("/floodAreas")).toEqual([
      "https://environment.data.gov.uk/flood-monitoring/id/floodAreas?_limit=9999",
    ]);
  });

  it("reports a warning without a centre, and locates it on the next poll", async () => {
    const feed = createFeed("uk-ea");

    const first = await feed.poll({ ...respondWith(WARNING), "/floodAreas": 500 });
    const second = await feed.poll(respondWith(WARNING));

    expect(first).toMatchObject({
      unresolvedIds: [second.records[0].id],
      partialErrors: [{ status: 500 }],
    });
  });
});

describe("GeoNet", () => {
  const POSITION = { lat: -41.3, lon: 174.8 };

  function loadQuake(overrides) {
    return loadIncidents("geonet", {
      "/quake": createGeonetQuakesBody([{ id: "p1", ...POSITION, ...overrides }]),
    });
  }

  async function listVolcanoKeys(levels) {
    const feed = createFeed("geonet");
    const keys = [];
    for (const [nowMs, level] of levels.entries()) {
      const body = createGeonetVolcanoesBody([{ id: "ruapehu", level, ...POSITION }]);
      keys.push((await feed.poll({ "/volcano": body }, { nowMs })).records[0]?.notificationKey);
    }
    return keys;
  }

  it.each([
    [-1, "info"],
    [4, "advice"],
    [5, "watch"],
    [6, "warning"],
    [8, "emergency"],
  ])("maps intensity %i to %s", async (mmi, severity) => {
    expect(await loadQuake({ mmi })).toMatchObject([{ id: "geonet:quake-p1", severity }]);
  });

  it("drops a deleted earthquake", async () => {
    expect(await loadQuake({ properties: { quality: "deleted" } })).toEqual([]);
  });

  it("drops an earthquake older than 24 h", async () => {
    expect(await loadQuake({ time: Date.now() - 25 * 3_600_000 })).toEqual([]);
  });

  it("shows a depth of zero", async () => {
    expect((await loadQuake({ properties: { depth: 0 } }))[0].extra.Depth).toBe("0.0 km");
  });

  it("keeps a volcano's key while its level stays", async () => {
    expect(await listVolcanoKeys([2, 2])).toEqual([
      "geonet:volcano-ruapehu-0",
      "geonet:volcano-ruapehu-0",
    ]);
  });

  it("gives a volcano a new key when it returns to a level", async () => {
    expect(await listVolcanoKeys([2, 0, 2])).toEqual([
      "geonet:volcano-ruapehu-0",
      undefined,
      "geonet:volcano-ruapehu-2",
    ]);
  });
});
