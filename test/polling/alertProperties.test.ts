import fc from "fast-check";

import { SIMULATED_USER } from "../../dev/scenarios";
import { SEVERITIES } from "../../src/models/incident";
import { MINUTE_MS } from "../../src/models/time";
import { runAlertCheck } from "../../src/polling/runAlertCheck";
import { createNearbyIncident, getPointNorth } from "../support/alerts";
import { createTestServices, recreateServices } from "../support/createTestServices";
import { TEST_START_AT } from "../support/factories";

const SETTINGS = { alertsOn: true, alertFeeds: ["nsw-rfs"], savedLocations: [], units: "metric" };
// Each event has a fixed distance. Six are in range, so that a check can overflow into a summary.
const EVENT_DISTANCES_KM = [1, 4, 9, 15, 20, 24, 26, 60];

const publicationArbitrary = fc.record({
  eventIndex: fc.nat(EVENT_DISTANCES_KM.length - 1),
  rank: fc.option(fc.nat(SEVERITIES.length - 1), { nil: undefined }),
  hasNewId: fc.boolean(),
});

function createStepsArbitrary(diskFullArbitrary) {
  const step = fc.record({
    publications: fc.array(publicationArbitrary, { maxLength: 8 }),
    isFetchFailing: fc.constantFrom(false, false, false, true),
    notifierFault: fc.constantFrom("none", "none", "none", "rejects", "denied"),
    isRelaunch: fc.boolean(),
    checkCount: fc.integer({ min: 1, max: 3 }),
    isDiskFull: diskFullArbitrary,
  });
  return fc.array(step, { minLength: 1, maxLength: 25, size: "max" });
}

/** Applies the publications to `eventsByIndex`. A publication without a rank ends its event. */
function publishEvents(eventsByIndex, publications, stepIndex) {
  for (const { eventIndex, rank, hasNewId } of publications) {
    const currentId = hasNewId ? undefined : eventsByIndex.get(eventIndex)?.id;
    const id = currentId ?? `nsw-rfs:${eventIndex}-${stepIndex}`;
    if (rank === undefined) eventsByIndex.delete(eventIndex);
    else eventsByIndex.set(eventIndex, { id, eventIndex, rank });
  }
}

function createEventIncident({ id, eventIndex, rank }) {
  return createNearbyIncident({
    id,
    notificationKey: `nsw-rfs:event-${eventIndex}`,
    title: `event ${eventIndex} rank ${rank}`,
    severity: SEVERITIES[rank],
    ...getPointNorth(EVENT_DISTANCES_KM[eventIndex]),
  });
}

/** Returns every event and rank that the user has been shown, individually or in a summary. */
function listReports({ notifications, summaries }) {
  const texts = [...notifications.map(({ title }) => title), ...summaries.map(({ body }) => body)];
  return [...texts.join("\n").matchAll(/event (\d) rank (\d)/g)].map(([, eventIndex, rank]) => ({
    eventIndex: Number(eventIndex),
    rank: Number(rank),
  }));
}

function isCovered(reports, event) {
  return reports.some(
    ({ eventIndex, rank }) => eventIndex === event.eventIndex && rank >= event.rank,
  );
}

/** Runs `steps` after a saved baseline, and returns each miss, repeat and out-of-range report. */
async function listViolations(steps) {
  jest.setSystemTime(TEST_START_AT);
  const device = createTestServices();
  const eventsByIndex = new Map();
  const violations = [];
  let services = device;
  let fetched = { events: [], lastSuccessAt: Date.now() };

  function runCheck() {
    const incidents = fetched.events.map(createEventIncident);
    const snapshots = { "nsw-rfs": { incidents, unresolvedIds: [], status: fetched } };
    return runAlertCheck(
      { ...services },
      { settings: SETTINGS, position: SIMULATED_USER, snapshots },
    );
  }

  await runCheck();
  for (const [stepIndex, step] of steps.entries()) {
    jest.advanceTimersByTime(5 * MINUTE_MS);
    publishEvents(eventsByIndex, step.publications, stepIndex);
    if (!step.isFetchFailing)
      fetched = { events: [...eventsByIndex.values()], lastSuccessAt: Date.now() };
    if (step.isRelaunch) services = recreateServices(device);
    device.storage.isFull = step.isDiskFull;
    device.fileStorage.isFull = step.isDiskFull;
    device.notifier.isFailing = step.notifierFault === "rejects";
    device.notifier.permission = step.notifierFault === "denied" ? "denied" : "granted";
    const earlierReports = listReports(device.notifier);
    const { notifications, summaries } = device.notifier;
    const earlierCounts = [notifications.length, summaries.length];

    await Promise.all(Array.from({ length: step.checkCount }, runCheck));

    const newReports = listReports({
      notifications: notifications.slice(earlierCounts[0]),
      summaries: summaries.slice(earlierCounts[1]),
    });
    newReports.forEach((report, index) => {
      const isRepeat = isCovered([...earlierReports, ...newReports.slice(0, index)], report);
      if (isRepeat) violations.push({ kind: "repeat", stepIndex, report });
      if (EVENT_DISTANCES_KM[report.eventIndex] > 25)
        violations.push({ kind: "range", stepIndex, report });
    });
    if (step.notifierFault !== "none") continue;
    for (const event of fetched.events) {
      const isDue = EVENT_DISTANCES_KM[event.eventIndex] <= 25;
      if (isDue && !isCovered(listReports(device.notifier), event)) {
        violations.push({ kind: "miss", stepIndex, event });
      }
    }
  }
  return violations;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "warn").mockImplementation(() => undefined);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("neither misses nor repeats an alert across polls, failures, relaunches and overlaps", async () => {
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(fc.constant(false)), async (steps) => {
      expect(await listViolations(steps)).toEqual([]);
    }),
  );
});

it("misses no alert when writes fail as well", async () => {
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(fc.boolean()), async (steps) => {
      const violations = await listViolations(steps);

      expect(violations.filter(({ kind }) => kind !== "repeat")).toEqual([]);
    }),
  );
});
