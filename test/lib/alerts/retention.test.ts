import { DAY_MS, HOUR_MS } from "../../../src/models/time";
import { createNearbyIncident } from "../../support/alerts";
import {
  ADVICE,
  createCheckerAfter,
  createVictorianWarning,
  EMERGENCY,
  MELBOURNE,
  OFFICE,
} from "./alertChecker";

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

it.each([400, -400])("reports only the new incident after the clock moves %s days", (dayCount) => {
  const checker = createCheckerAfter([EMERGENCY]);
  const incidents = [EMERGENCY, createNearbyIncident({ id: "nsw-rfs:2" })];

  expect(checker.check(incidents, { afterMs: dayCount * DAY_MS })).toEqual(["nsw-rfs:2"]);
});

it("does not report from a cache that is over an hour old", () => {
  expect(createCheckerAfter().check([EMERGENCY], { ageMs: 2 * HOUR_MS })).toEqual([]);
});

it("keeps an undelivered advice due", () => {
  const checker = createCheckerAfter();
  checker.check([ADVICE], { isDelivered: false });

  expect(checker.check([ADVICE])).toEqual(["nsw-rfs:1"]);
});
