import { SIMULATED_USER } from "../../../dev/scenarios";
import { FEED_IDS } from "../../../src/models/incident";
import { HOUR_MS, MINUTE_MS } from "../../../src/models/time";
import { createNearbyIncident, HOME } from "../../support/alerts";
import {
  ADVICE,
  createChecker,
  createCheckerAfter,
  createVictorianWarning,
  EMERGENCY,
  MELBOURNE,
  OFFICE,
} from "./alertChecker";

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
