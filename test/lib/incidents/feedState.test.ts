import { getFeedProblemKind, getFeedState } from "../../../src/lib/incidents/feedState";
import { HOUR_MS, MINUTE_MS } from "../../../src/models/time";

const SUCCESS = { lastAttemptAt: 0, lastSuccessAt: 0, consecutiveFailureCount: 0 };

it.each([
  ["data of 59 minutes", SUCCESS, 59 * MINUTE_MS, "ok"],
  ["data of 1 hour", SUCCESS, HOUR_MS, "stale"],
  ["no data", undefined, 0, "stale"],
  ["two failures", { ...SUCCESS, consecutiveFailureCount: 2 }, 0, "ok"],
  ["three failures", { ...SUCCESS, consecutiveFailureCount: 3 }, 2 * HOUR_MS, "failing"],
])("derives the state of a feed with %s", (_name, status, nowMs, expectedState) => {
  expect(getFeedState(status, nowMs)).toBe(expectedState);
});

it.each([
  ["a recent success", {}, undefined],
  ["no poll yet", { status: undefined }, "loading"],
  ["data of 15 minutes", { nowMs: 15 * MINUTE_MS }, "loading"],
  ["one failure", { status: { ...SUCCESS, lastError: "Error" } }, "failed"],
  [
    "a partial failure",
    { status: { ...SUCCESS, lastError: "Error", isPartial: true } },
    "incomplete",
  ],
  ["a warning without a position", { unresolvedCount: 1 }, "incomplete"],
  ["no network", { isOnline: false }, "offline"],
  ["its layer off", { isLayerOn: false }, "hidden"],
])("derives the problem of a feed with %s", (_name, overrides, expectedKind) => {
  const conditions = { status: SUCCESS, unresolvedCount: 0, isLayerOn: true, isOnline: true };

  expect(getFeedProblemKind({ ...conditions, nowMs: 0, ...overrides })).toBe(expectedKind);
});
