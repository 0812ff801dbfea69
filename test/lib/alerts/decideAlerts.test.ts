import { SIMULATED_USER } from "../../../dev/scenarios";
import { INCIDENT_FEEDS } from "../../../src/feeds/incidents/registry";
import {
  decideAlerts,
  EMPTY_ALERT_HISTORY,
  recordDelivery,
} from "../../../src/lib/alerts/decideAlerts";
import { listWatchedLocations } from "../../../src/lib/alerts/watchedLocations";
import { FEED_IDS } from "../../../src/models/incident";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/models/time";
import { createBand, createNearbyIncident, getPointNorth, HOME } from "../../support/alerts";
import { TEST_START_AT } from "../../support/factories";

const MELBOURNE = { lat: HOME.lat, lon: HOME.lon };
const OFFICE = { id: "office", name: "Office", ...getPointNorth(20) };

/** Applies the rule poll by poll. `check` returns the ids of the due incidents. */
function createChecker(initialState = {}) {
  const checker = {
    position: SIMULATED_USER,
    savedLocations: [],
    feedIds: FEED_IDS,
    nowMs: TEST_START_AT,
    history: EMPTY_ALERT_HISTORY,
    alerts: [],
    ...initialState,
    check(incidents, options = {}) {
      const {
        afterMs = 5 * MINUTE_MS,
        ageMs = 0,
        unresolvedIds = [],
        isDelivered = true,
      } = options;
      checker.nowMs += afterMs;
      const status = { lastSuccessAt: options.isFailed ? undefined : checker.nowMs - ageMs };
      const snapshots = Object.fromEntries(
        FEED_IDS.map((id) => [
          id,
          { incidents: incidents.filter(({ feedId }) => feedId === id), unresolvedIds, status },
        ]),
      );
      const { alerts, history } = decideAlerts(checker.history, {
        feeds: checker.feedIds.map((id) => INCIDENT_FEEDS[id]),
        snapshots,
        locations: listWatchedLocations(checker.position, checker.savedLocations),
        nowMs: checker.nowMs,
      });
      checker.alerts = alerts;
      checker.history = recordDelivery(history, isDelivered ? alerts : [], checker.nowMs);
      return alerts.map(({ incident }) => incident.id);
    },
  };
  return checker;
}

/** Returns a checker that has taken an empty baseline and then reported `incidents`. */
function createCheckerAfter(incidents = [], initialState = {}) {
  const checker = createChecker(initialState);
  checker.check([]);
  checker.check(incidents);
  return checker;
}

function createVictorianWarning(id, overrides = {}) {
  const point = getPointNorth(5, MELBOURNE);
  return createNearbyIncident({ id, notificationKey: "vic-emv:fire", ...point, ...overrides });
}

function createQuake(id, overrides = {}) {
  return createNearbyIncident({
    id,
    category: "earthquake",
    startedAt: TEST_START_AT,
    ...overrides,
  });
}

const ADVICE = createNearbyIncident();
const EMERGENCY = createNearbyIncident({ severity: "emergency" });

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

describe("baselines", () => {
  it("reports nothing from the first fetch", () => {
    expect(createChecker().check([EMERGENCY])).toEqual([]);
  });

  it("does not report later what the baseline recorded", () => {
    const checker = createChecker();
    checker.check([EMERGENCY]);

    expect(checker.check([EMERGENCY])).toEqual([]);
  });

  it("reports a rise of what the baseline recorded", () => {
    const checker = createChecker();
    checker.check([ADVICE]);

    expect(checker.check([EMERGENCY])).toEqual(["nsw-rfs:1"]);
  });

  it.each([
    ["a failed fetch", { isFailed: true }],
    ["a cache that is 30 minutes old", { ageMs: 30 * MINUTE_MS }],
  ])("does not take %s as the baseline", (_name, options) => {
    const checker = createChecker();
    checker.check([], options);

    expect(checker.check([EMERGENCY])).toEqual([]);
  });

  it("reports only serious incidents when the first fetch succeeds over an hour late", () => {
    const checker = createChecker();
    checker.check([], { isFailed: true });
    const incidents = [EMERGENCY, createNearbyIncident({ id: "nsw-rfs:2" })];

    expect(checker.check(incidents, { afterMs: 2 * HOUR_MS })).toEqual(["nsw-rfs:1"]);
  });

  it("takes one for a feed that is enabled later", () => {
    const checker = createCheckerAfter([], { feedIds: ["usgs"] });

    checker.feedIds = FEED_IDS;

    expect(checker.check([EMERGENCY])).toEqual([]);
  });

  it("takes one for the first position", () => {
    const checker = createCheckerAfter([], { position: undefined });

    checker.position = SIMULATED_USER;

    expect(checker.check([EMERGENCY])).toEqual([]);
  });

  it("takes none for a position that returns after a gap", () => {
    const checker = createCheckerAfter();
    checker.position = undefined;
    checker.check([]);

    checker.position = SIMULATED_USER;

    expect(checker.check([EMERGENCY])).toEqual(["nsw-rfs:1"]);
  });

  it("takes one for a new saved location", () => {
    const checker = createCheckerAfter();

    checker.savedLocations = [HOME];

    expect(checker.check([createVictorianWarning("vic-emv:1", { severity: "emergency" })])).toEqual(
      [],
    );
  });

  it("still alerts the user during the baseline of a saved location", () => {
    const checker = createCheckerAfter();

    checker.savedLocations = [OFFICE];
    checker.check([ADVICE]);

    expect(checker.alerts).toMatchObject([{ matches: [{ location: { id: "user" } }] }]);
  });

  it("reports only serious incidents in the first fetch after travel", () => {
    const checker = createCheckerAfter();
    const incidents = [
      createVictorianWarning("vic-emv:1", { notificationKey: "vic-emv:flood" }),
      createVictorianWarning("vic-emv:2", { severity: "watch" }),
    ];

    checker.position = MELBOURNE;

    expect(checker.check(incidents)).toEqual(["vic-emv:2"]);
  });

  it("records an id that has no position yet", () => {
    const checker = createChecker();
    checker.check([], { unresolvedIds: ["nsw-rfs:1"] });

    expect(checker.check([ADVICE])).toEqual([]);
  });

  it("keeps a later id new until it has a position", () => {
    const checker = createCheckerAfter();
    checker.check([], { unresolvedIds: ["nsw-rfs:1"] });

    expect(checker.check([ADVICE])).toEqual(["nsw-rfs:1"]);
  });
});

describe("retention and time", () => {
  function createVictorianChecker() {
    return createCheckerAfter([createVictorianWarning("vic-emv:1")], { position: MELBOURNE });
  }

  it("does not repeat a warning that is re-issued under a new id", () => {
    expect(createVictorianChecker().check([createVictorianWarning("vic-emv:2")])).toEqual([]);
  });

  it.each([
    [4, []],
    [7, ["vic-emv:2"]],
  ])("reports a recurring key that returns after %s h as %j", (hourCount, expectedIds) => {
    const checker = createVictorianChecker();
    checker.check([]);

    const ids = checker.check([createVictorianWarning("vic-emv:2")], {
      afterMs: hourCount * HOUR_MS,
    });

    expect(ids).toEqual(expectedIds);
  });

  it("deletes an entry 30 days after its key was last listed", () => {
    const checker = createCheckerAfter([EMERGENCY]);

    checker.check([], { afterMs: 30 * DAY_MS });

    expect(checker.history.log).toEqual([]);
  });

  it("deletes the entries of a deleted saved location", () => {
    const checker = createCheckerAfter([ADVICE], { savedLocations: [OFFICE] });

    checker.savedLocations = [];
    checker.check([ADVICE]);

    expect(checker.history.log.map(({ locationId }) => locationId)).toEqual(["user"]);
  });

  it.each([400, -400])(
    "reports only the new incident after the clock moves %s days",
    (dayCount) => {
      const checker = createCheckerAfter([EMERGENCY]);
      const incidents = [EMERGENCY, createNearbyIncident({ id: "nsw-rfs:2" })];

      expect(checker.check(incidents, { afterMs: dayCount * DAY_MS })).toEqual(["nsw-rfs:2"]);
    },
  );

  it("does not report from a cache that is over an hour old", () => {
    expect(createCheckerAfter().check([EMERGENCY], { ageMs: 2 * HOUR_MS })).toEqual([]);
  });

  it("keeps an undelivered advice due", () => {
    const checker = createCheckerAfter();
    checker.check([ADVICE], { isDelivered: false });

    expect(checker.check([ADVICE])).toEqual(["nsw-rfs:1"]);
  });
});
