import { INCIDENT_FEEDS } from "../../src/feeds/incidents/registry";
import { VIC_EMV_URL } from "../../src/feeds/incidents/vicEmvSource";
import { decideAlerts, EMPTY_ALERT_HISTORY } from "../../src/lib/alerts/decideAlerts";
import { listWatchedLocations } from "../../src/lib/alerts/watchedLocations";
import { MINUTE_MS } from "../../src/models/time";
import { listNotifiedIds, runBackgroundCheck } from "../support/alerts";
import { readCapture } from "../support/captures";
import { createTestServices } from "../support/createTestServices";
import { listExpectedAlertIds } from "./victorianAlertOracle";

const FIRST_AT = Date.parse("2026-01-09T10:34:00Z");
const INTERVAL_MS = 21 * MINUTE_MS;
const BODIES = ["1034", "1055"].map((time) =>
  readCapture(`vic-emv/events-2026-01-09T${time}Z.json`),
);
const [FIRST_FEATURES, SECOND_FEATURES] = BODIES.map((body) => JSON.parse(body).features);

const TOWNS = {
  Yarck: { lat: -37.1, lon: 145.62 },
  Alexandra: { lat: -37.19, lon: 145.71 },
  Marysville: { lat: -37.51, lon: 145.75 },
  Seymour: { lat: -37.03, lon: 145.14 },
  Longwood: { lat: -36.8, lon: 145.42 },
  Harcourt: { lat: -37.0, lon: 144.26 },
  "Kennedys Creek": { lat: -38.59, lon: 143.25 },
  Gellibrand: { lat: -38.52, lon: 143.54 },
  Melbourne: { lat: -37.81, lon: 144.96 },
};

afterEach(() => jest.useRealTimers());

async function replayCaptures(position) {
  jest.useFakeTimers({ now: FIRST_AT });
  const services = createTestServices({ settings: { alertsOn: true, alertFeeds: ["vic-emv"] } });
  services.location.moveTo(position);
  for (const [index, body] of BODIES.entries()) {
    services.httpClient.setResponse(VIC_EMV_URL, body);
    await runBackgroundCheck(services, index * INTERVAL_MS);
  }
  return services;
}

it.each(Object.keys(TOWNS))("notifies a user at %s as the brute force does", async (townName) => {
  const expectedIds = listExpectedAlertIds(FIRST_FEATURES, SECOND_FEATURES, TOWNS[townName]);

  const services = await replayCaptures(TOWNS[townName]);

  const audibleSummaries = services.notifier.summaries.filter(
    ({ channel }) => channel !== "silent",
  );
  expect(listNotifiedIds(services)).toEqual(expectedIds.slice(0, 3));
  expect(audibleSummaries.map(({ title }) => parseInt(title, 10))).toEqual(
    expectedIds.length > 3 ? [expectedIds.length - 3] : [],
  );
});

it("does not repeat the re-issued Emergency Warning at Yarck", async () => {
  expect(listNotifiedIds(await replayCaptures(TOWNS.Yarck))).not.toContain("vic-emv:39462");
});

it("reports first the rise to Watch and Act at Kennedys Creek", async () => {
  const { notifier } = await replayCaptures(TOWNS["Kennedys Creek"]);

  expect(notifier.notifications[0]).toMatchObject({
    incidentId: "vic-emv:39461",
    channel: "serious",
  });
});

it("agrees with the brute force on a 0.1° grid over central and western Victoria", async () => {
  const { feeds, httpClient } = createTestServices();
  const results = [];
  for (const [index, body] of BODIES.entries()) {
    httpClient.setResponse(VIC_EMV_URL, body);
    const nowMs = FIRST_AT + index * INTERVAL_MS;
    const query = { nowMs, previousIncidents: results[0]?.records ?? [], watchedLocations: [] };
    results.push({ ...(await feeds.incidents["vic-emv"].fetch(query)), nowMs });
  }

  function listAlertIds(user) {
    let decision = { history: EMPTY_ALERT_HISTORY };
    for (const { records, nowMs } of results) {
      const snapshot = { incidents: records, unresolvedIds: [], status: { lastSuccessAt: nowMs } };
      decision = decideAlerts(decision.history, {
        feeds: [INCIDENT_FEEDS["vic-emv"]],
        snapshots: { "vic-emv": snapshot },
        locations: listWatchedLocations(user, []),
        nowMs,
      });
    }
    return decision.alerts
      .filter(({ incident }) => !incident.isRoutine)
      .map(({ incident }) => incident.id);
  }

  const users = Array.from({ length: 25 * 40 }, (_value, index) => ({
    lat: -38.8 + Math.floor(index / 40) / 10,
    lon: 142.8 + (index % 40) / 10,
  }));
  const comparisons = users.map((user) => ({
    user,
    actual: listAlertIds(user).join(),
    expected: listExpectedAlertIds(FIRST_FEATURES, SECOND_FEATURES, user).join(),
  }));

  expect(comparisons.filter(({ actual, expected }) => actual !== expected)).toEqual([]);
  expect(comparisons.filter(({ expected }) => expected !== "").length).toBeGreaterThan(100);
});
