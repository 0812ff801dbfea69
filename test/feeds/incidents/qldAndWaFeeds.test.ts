import { createQldFireBody, createQldFireFeature } from "../../../dev/fakes/incidents/qldFire";
import { createWaIncidentsBody, createWaWarningsBody } from "../../../dev/fakes/incidents/waDfes";
import { TEST_START_AT } from "../../support/factories";
import { createBoxRing } from "../../support/incidents";
import { createFeed, listKeysOverPolls, loadIncidents } from "./feedHarness";

describe("Queensland Fire", () => {
  const warning = { id: "WARN-1", area: "Cania ", lat: -24.6, lon: 151 };

  it.each([
    [{ level: "Emergency Warning" }, "emergency", false],
    [{ level: "A new level" }, "advice", false],
    [{ level: "Notification" }, "info", true],
    [{ action: "Avoid Smoke (Hazard Reduction Burn)" }, "advice", true],
    [{ level: "Watch and Act", action: "Leave: Hazard Reduction escaped" }, "watch", false],
    [{ id: "QF1" }, "info", false],
    [{ id: "QF1", properties: { GroupedType: "FIRE PERMITTED BURN" } }, "info", true],
  ])("maps %j to %s", async (overrides, severity, isRoutine) => {
    const body = createQldFireBody([{ ...warning, ...overrides }]);

    expect(await loadIncidents("qld-fire", body)).toMatchObject([{ severity, isRoutine }]);
  });

  it("edge case 8: keeps the key of a warning that is re-issued at another level", async () => {
    const reissue = { ...warning, id: "WARN-2", area: "Cania", level: "Watch and Act" };

    const keys = await listKeysOverPolls("qld-fire", [
      createQldFireBody([warning]),
      createQldFireBody([reissue]),
    ]);

    expect(keys).toEqual(["qld-fire:bushfire|cania", "qld-fire:bushfire|cania"]);
  });

  it("converts Web Mercator metres to degrees", async () => {
    const ring = createBoxRing(16_697_924, -2_875_745, 16_809_243, -2_753_408);
    const body = JSON.stringify({
      crs: { properties: { name: "urn:ogc:def:crs:EPSG::3857" } },
      features: [createQldFireFeature({ ...warning, ring })],
    });

    expect((await loadIncidents("qld-fire", body))[0].bounds).toEqual([150, -25, 151, -24]);
  });

  it("keeps the point when the polygon is out of range", async () => {
    const body = createQldFireBody([{ ...warning, ring: createBoxRing(1e7, -2e6, 2e7, -1e6) }]);

    expect(await loadIncidents("qld-fire", body)).toMatchObject([
      { lat: -24.6, geometry: undefined },
    ]);
  });

  it("never stores dispatcher notes or radio channels", async () => {
    const properties = {
      MIN_Details: "internal",
      Location_Name: "internal",
      Command_Channel: "internal",
    };
    const body = createQldFireBody([{ ...warning, id: "QF1", properties }]);

    expect(JSON.stringify(await loadIncidents("qld-fire", body))).not.toContain("internal");
  });
});

describe("WA DFES", () => {
  const record = { id: "a1", lat: -32, lon: 116, time: TEST_START_AT };

  function loadWarning(overrides, editBody = (body) => body) {
    const body = editBody(createWaWarningsBody([{ ...record, ...overrides }]));
    return loadIncidents("wa-dfes", { "rss/warnings": body });
  }

  it("reads an incident's title into its parts", async () => {
    const incidents = await loadIncidents("wa-dfes", {
      "rss/incidents": createWaIncidentsBody([record]),
    });

    expect(incidents).toMatchObject([
      {
        title: "Bushfire: Wattle Gully",
        severity: "info",
        updatedAt: TEST_START_AT,
        extra: {
          "Council area": "Shire of Ironbark",
          Region: "South West",
          "Incident number": "900001",
        },
      },
    ]);
  });

  it.each([
    ["Bushfire Emergency Warning", "fire", "emergency"],
    ["Cyclone Watch and Act", "cyclone", "watch"],
    ["Hazmat General Warning", "other", "warning"],
    ["Heatwave Advice", "weather-alert", "advice"],
    ["Smoke Alert", "fire", "info"],
    ["Unfamiliar Notice", "other", "advice"],
  ])("maps %s to %s at %s", async (type, category, severity) => {
    expect(await loadWarning({ type })).toMatchObject([{ category, severity }]);
  });

  it("takes the level from the start of the title, not from a place name", async () => {
    const removeAttribute = (body) => body.replace(/data-warning-type/, "data-other");

    const incidents = await loadWarning({ place: "EMERGENCY WARNING CREEK" }, removeAttribute);

    expect(incidents).toMatchObject([{ severity: "advice", status: "Monitor conditions" }]);
  });

  it("reads a polygon of lat,lon pairs", async () => {
    const [warning] = await loadWarning({ ring: createBoxRing(115.9, -32.1, 116.1, -31.9) });

    expect(warning.bounds).toEqual([115.9, -32.1, 116.1, -31.9]);
  });

  it("drops a closure", async () => {
    expect(await loadWarning({}, (body) => body.replace("/warnings/", "/closures/"))).toEqual([]);
  });

  it("keeps the warnings when their request fails", async () => {
    const feed = createFeed("wa-dfes");
    await feed.poll({ "rss/warnings": createWaWarningsBody([record]) });

    const result = await feed.poll({ "rss/warnings": "<html></html>" });

    expect(result).toMatchObject({
      records: [{ id: "wa-dfes:a1" }],
      partialErrors: [{ kind: "invalid-body" }],
    });
  });
});
