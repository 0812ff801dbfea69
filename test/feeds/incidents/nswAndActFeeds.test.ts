import { createActIncidentsBody, createActWarningsBody } from "../../../dev/fakes/incidents/actEsa";
import { createNswRfsBody } from "../../../dev/fakes/incidents/nswRfs";
import { getIncidentProximity } from "../../../src/lib/incidents/proximity";
import { SYDNEY, TEST_START_AT } from "../../support/factories";
import { createBoxRing } from "../../support/incidents";
import { createFeed, listKeysOverPolls, loadIncidents } from "./feedHarness";

describe("NSW RFS", () => {
  function loadFire(overrides) {
    return loadIncidents("nsw-rfs", createNswRfsBody([{ id: 1, ...SYDNEY, ...overrides }]));
  }

  it.each([
    ["Emergency Warning", "emergency"],
    [" WATCH  AND ACT ", "watch"],
    ["Advice", "advice"],
    ["Not Applicable", "info"],
    ["A new level", "info"],
  ])("maps level %j to %s", async (level, severity) => {
    expect(await loadFire({ level })).toMatchObject([{ severity }]);
  });

  it.each([
    ["Haystack fire", "fire", false],
    ["Burn off", "fire", true],
    ["Fire Alarm", "other", true],
    ["Flood/Storm/Tree Down", "storm", true],
    ["Rescue Flood", "flood", false],
  ])("maps type %s without a level to %s", async (type, category, isRoutine) => {
    expect(await loadFire({ type, level: "Not Applicable" })).toMatchObject([
      { category, isRoutine },
    ]);
  });

  it("does not treat a burn at Advice as routine", async () => {
    expect(await loadFire({ type: "Hazard Reduction" })).toMatchObject([{ isRoutine: false }]);
  });

  it.each([{ type: "Medical" }, { title: "TEST INCIDENT" }, { title: "Region North Exercise" }])(
    "drops %j",
    async (overrides) => {
      expect(await loadFire(overrides)).toEqual([]);
    },
  );

  it("keeps a place whose name contains Test", async () => {
    expect(await loadFire({ title: "Test Range HR" })).toMatchObject([
      { title: "Bush fire: Test Range HR" },
    ]);
  });

  it("keeps a warning whose time is unreadable", async () => {
    expect(await loadFire({ properties: { pubDate: "soon" } })).toMatchObject([
      { updatedAt: undefined },
    ]);
  });

  it("links to the major fire update", async () => {
    const description =
      "MAJOR FIRE UPDATE AS AT 2 Jan 2027 3:52PM: <a href='https://example.invalid/mfu?id=7'>More</a>";

    expect(await loadFire({ properties: { description } })).toMatchObject([
      {
        officialUrl: "https://example.invalid/mfu?id=7",
        extra: { "Major fire update": "2 Jan 2027 3:52PM" },
      },
    ]);
  });

  it("edge case 11: measures to a perimeter 3 km away, not to the marker 40 km away", async () => {
    const [fire] = await loadFire({ lat: -33.51, ring: createBoxRing(151, -33.843, 151.4, -33.4) });

    expect(getIncidentProximity(fire, SYDNEY).distanceKm).toBeCloseTo(3, 1);
  });

  it("edge case 11: keeps the key when Advice rises to Emergency Warning", async () => {
    const polls = ["Advice", "Emergency Warning"].map((level) =>
      createNswRfsBody([{ id: 1, level, ...SYDNEY }]),
    );

    expect(await listKeysOverPolls("nsw-rfs", polls)).toEqual(["nsw-rfs:1", "nsw-rfs:1"]);
  });
});

describe("ACT ESA", () => {
  const CANBERRA = { lat: -35.3, lon: 149.1 };

  function loadCallOut(overrides) {
    const body = createActIncidentsBody([{ id: "080836-11012027", ...CANBERRA, ...overrides }]);
    return loadIncidents("act-esa", { ".xml": body });
  }

  function loadWarning(overrides) {
    const body = createActWarningsBody([{ id: "46", ...CANBERRA, ...overrides }]);
    return loadIncidents("act-esa", { "incidents/feed": body });
  }

  it("reads a bush fire as Advice, latitude first and in Canberra time", async () => {
    expect(await loadCallOut({ time: TEST_START_AT })).toMatchObject([
      { id: "act-esa:080836-11012027", severity: "advice", ...CANBERRA, startedAt: TEST_START_AT },
    ]);
  });

  it("drops an ambulance response", async () => {
    expect(await loadCallOut({ type: "AMBULANCE RESPONSE" })).toEqual([]);
  });

  it("marks a finished fire as routine", async () => {
    expect(await loadCallOut({ status: "Out / Completed" })).toMatchObject([{ isRoutine: true }]);
  });

  it("reads a warning's level and area", async () => {
    const ring = createBoxRing(149, -35.4, 149.2, -35.2);

    expect(await loadWarning({ status: "Emergency warning", ring })).toMatchObject([
      {
        title: "Bushfire - Wattle Gully",
        severity: "emergency",
        bounds: [149, -35.4, 149.2, -35.2],
      },
    ]);
  });

  it("outlines a circular warning area", async () => {
    const polygon = { type: "circle", center: { lat: -35.3, lng: 149.1 }, radius: "5000" };

    const [warning] = await loadWarning({ properties: { polygon } });

    expect(getIncidentProximity(warning, { lat: -35.39, lon: 149.1 }).distanceKm).toBeCloseTo(5, 1);
  });

  it("shows a heatwave without coordinates over Canberra", async () => {
    const [warning] = await loadWarning({ type: "HEATWAVE", lat: "", lon: "" });

    expect(getIncidentProximity(warning, CANBERRA).isInside).toBe(true);
  });

  it("drops a test warning", async () => {
    expect(await loadWarning({ properties: { title: "TEST ONLY - NO ACTION" } })).toEqual([]);
  });

  it("keeps the warnings, and only those, when their request fails", async () => {
    const feed = createFeed("act-esa", "default");
    await feed.poll();

    const result = await feed.poll({ ".xml": createActIncidentsBody([]), "incidents/feed": 503 });

    expect(result).toMatchObject({
      records: [{ id: "act-esa:warning-901" }],
      partialErrors: [{ status: 503 }],
    });
  });
});
