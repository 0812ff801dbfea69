import { listAlertProblems } from "../../../src/lib/alerts/alertStatus";
import { DAY_MS, HOUR_MS } from "../../../src/models/time";
import { TEST_START_AT } from "../../support/factories";

const NO_POSITION = { locationPermission: "denied", positionMeasuredAt: undefined };

function listProblems(overrides) {
  return listAlertProblems({
    notificationPermission: "granted",
    blockedChannels: [],
    locationPermission: "granted",
    backgroundLocationPermission: "granted",
    positionMeasuredAt: TEST_START_AT,
    savedLocationCount: 0,
    watchedFeedCount: 2,
    failingFeedNames: [],
    disabledAgencyNames: [],
    uncoveredLocationNames: [],
    isBackgroundAvailable: true,
    isOnline: true,
    lastCheckAt: TEST_START_AT,
    nowMs: TEST_START_AT,
    ...overrides,
  });
}

it("finds no problem when everything is allowed and current", () => {
  expect(listProblems({})).toEqual([]);
});

it("accepts a blocked silent channel", () => {
  expect(listProblems({ blockedChannels: ["silent"] })).toEqual([]);
});

it.each([
  ["Notifications are off", { notificationPermission: "denied" }],
  ["Notifications are off", { notificationPermission: "undetermined" }],
  ["Serious warnings are blocked", { blockedChannels: ["serious"] }],
  ["No location to watch", { ...NO_POSITION, watchedFeedCount: 0 }],
  ["No location to watch", { positionMeasuredAt: undefined, watchedFeedCount: 0 }],
  ["No sources selected", { watchedFeedCount: 0 }],
  ["You're offline", { isOnline: false }],
  ["No source is updating", { failingFeedNames: ["NSW RFS", "USGS"] }],
])("reports the blocking problem %j for %j", (summary, conditions) => {
  expect(listProblems(conditions)).toMatchObject([{ summary, isBlocking: true }]);
});

it.each([
  ["Only serious warnings can reach you", { blockedChannels: ["ordinary"] }],
  ["Watching saved locations only", { ...NO_POSITION, savedLocationCount: 1 }],
  ["Alerts won't follow you", { backgroundLocationPermission: "denied" }],
  ["Your position is out of date", { positionMeasuredAt: TEST_START_AT - 2 * DAY_MS }],
  ["Only while Skyvane is open", { isBackgroundAvailable: false }],
  ["Background checks stopped", { gapDurationMs: 9 * HOUR_MS }],
  ["NSW RFS not updating", { failingFeedNames: ["NSW RFS"] }],
  ["NSW RFS switched off", { disabledAgencyNames: ["NSW RFS"] }],
  ["No local agency", { uncoveredLocationNames: ["you"] }],
  ["Waiting for the first check", { lastCheckAt: undefined }],
  ["Not checked recently", { lastCheckAt: TEST_START_AT - 9 * HOUR_MS }],
])("reports the limitation %j for %j", (summary, conditions) => {
  expect(listProblems(conditions)).toMatchObject([{ summary, isBlocking: false }]);
});

it("lists a blocking problem before a limitation", () => {
  const problems = listProblems({ blockedChannels: ["ordinary"], isOnline: false });

  expect(problems.map(({ summary }) => summary)).toEqual([
    "You're offline",
    "Only serious warnings can reach you",
  ]);
});
