import { HOUR_MS } from "../../../src/models/time";
import { createBand, createNearbyIncident, getPointNorth } from "../../support/alerts";
import { TEST_START_AT } from "../../support/factories";
import { ADVICE, createCheckerAfter, EMERGENCY, OFFICE } from "./alertChecker";

function createQuake(id, overrides = {}) {
  return createNearbyIncident({
    id,
    category: "earthquake",
    startedAt: TEST_START_AT,
    ...overrides,
  });
}

describe("range", () => {
  it.each([
    [24.9, ["nsw-rfs:1"]],
    [25.1, []],
  ])("reports a new incident %s km away as %j", (distanceKm, expectedIds) => {
    const incident = createNearbyIncident(getPointNorth(distanceKm));

    expect(createCheckerAfter().check([incident])).toEqual(expectedIds);
  });

  it("ignores a feed that is not enabled", () => {
    expect(createCheckerAfter([], { feedIds: ["usgs"] }).check([EMERGENCY])).toEqual([]);
  });

  it("stays silent when a known advice comes into range", () => {
    const checker = createCheckerAfter([createNearbyIncident(getPointNorth(30))]);

    expect(checker.check([ADVICE])).toEqual([]);
  });

  it("reports a known serious incident when the user comes into its range", () => {
    const incident = createNearbyIncident({ severity: "watch", ...getPointNorth(60) });
    const checker = createCheckerAfter([incident]);

    checker.position = getPointNorth(50);

    expect(checker.check([incident])).toEqual(["nsw-rfs:1"]);
  });

  it("gives one alert, nearest location first, for an incident near two locations", () => {
    const checker = createCheckerAfter([ADVICE], { savedLocations: [OFFICE] });

    const locationIds = checker.alerts.map(({ matches }) => matches.map((m) => m.location.id));

    expect(locationIds).toEqual([["office", "user"]]);
  });

  it("orders alerts by severity, then by distance", () => {
    const incidents = [
      createNearbyIncident({ id: "nsw-rfs:far", ...getPointNorth(9) }),
      createNearbyIncident({ id: "nsw-rfs:near", ...getPointNorth(2) }),
      createNearbyIncident({ id: "usgs:severe", severity: "warning", ...getPointNorth(20) }),
    ];

    expect(createCheckerAfter().check(incidents)).toEqual([
      "usgs:severe",
      "nsw-rfs:near",
      "nsw-rfs:far",
    ]);
  });
});

describe("changes of level", () => {
  it("does not repeat an unchanged incident", () => {
    expect(createCheckerAfter([EMERGENCY]).check([EMERGENCY])).toEqual([]);
  });

  it("reports a rise as an upgrade", () => {
    const checker = createCheckerAfter([ADVICE]);

    checker.check([EMERGENCY]);

    expect(checker.alerts).toMatchObject([{ incident: EMERGENCY, isUpgrade: true }]);
  });

  it("does not report a fall", () => {
    const checker = createCheckerAfter([EMERGENCY]);

    expect(checker.check([createNearbyIncident({ severity: "watch" })])).toEqual([]);
  });

  it("does not repeat a level that returns within 6 h", () => {
    const checker = createCheckerAfter([EMERGENCY]);
    checker.check([ADVICE]);

    expect(checker.check([EMERGENCY], { afterMs: 5 * HOUR_MS })).toEqual([]);
  });

  it("reports a level that returns after 6 h at a lower one", () => {
    const checker = createCheckerAfter([EMERGENCY]);
    checker.check([ADVICE]);

    expect(checker.check([EMERGENCY], { afterMs: 6 * HOUR_MS })).toEqual(["nsw-rfs:1"]);
  });

  it("reports a routine incident that stops being routine at the same severity", () => {
    const checker = createCheckerAfter([
      createNearbyIncident({ severity: "info", isRoutine: true }),
    ]);

    expect(checker.check([createNearbyIncident({ severity: "info" })])).toEqual(["nsw-rfs:1"]);
  });
});

describe("growing areas", () => {
  function createArea(severity, southKm) {
    return createNearbyIncident({ severity, ...createBand(southKm, 30) });
  }

  it("reports a serious area that grows to contain the user", () => {
    const checker = createCheckerAfter([createArea("watch", 10)]);

    expect(checker.check([createArea("watch", -1)])).toEqual(["nsw-rfs:1"]);
  });

  it("does not report the same area containing the user a second time", () => {
    const checker = createCheckerAfter([createArea("watch", -1)]);
    checker.check([createArea("watch", 10)]);

    expect(checker.check([createArea("watch", -1)])).toEqual([]);
  });

  it("does not report an advice area that grows to contain the user", () => {
    const checker = createCheckerAfter([createArea("advice", 10)]);

    expect(checker.check([createArea("advice", -1)])).toEqual([]);
  });

  it("reports an emergency area that reaches a user who was inside only at a lower level", () => {
    const checker = createCheckerAfter([createArea("watch", -1)]);
    checker.check([createArea("emergency", 10)]);

    expect(checker.check([createArea("emergency", -1)])).toEqual(["nsw-rfs:1"]);
  });
});

describe("earthquakes in several feeds", () => {
  it("reports only the most severe of simultaneous reports", () => {
    const reports = [createQuake("usgs:1"), createQuake("gdacs:1", { severity: "watch" })];

    expect(createCheckerAfter().check(reports)).toEqual(["gdacs:1"]);
  });

  it("ignores a second feed's report after the first has left its feed", () => {
    const checker = createCheckerAfter([createQuake("usgs:1")]);

    expect(checker.check([createQuake("gdacs:1")])).toEqual([]);
  });

  it("reports a second feed's report of a higher severity", () => {
    const checker = createCheckerAfter([createQuake("usgs:1")]);

    expect(checker.check([createQuake("gdacs:1", { severity: "warning" })])).toEqual(["gdacs:1"]);
  });

  it("reports an aftershock in the same feed", () => {
    const checker = createCheckerAfter([createQuake("usgs:1")]);

    expect(checker.check([createQuake("usgs:2", { startedAt: TEST_START_AT + 30_000 })])).toEqual([
      "usgs:2",
    ]);
  });
});
