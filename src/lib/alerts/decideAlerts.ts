import type {
  Alert,
  AlertHistory,
  AlertLogEntry,
  AlertMatch,
  AlertSnapshot,
  AlertSnapshots,
  LevelsById,
  PendingBaseline,
  WatchedLocation,
} from "../../models/alert";
import type { BoundingBox } from "../../models/geo";
import { ALERT_RADIUS_KM, type FeedId, type Incident } from "../../models/incident";
import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from "../../models/time";
import { getPublishedAt } from "../incidents/ordering";
import { listIncidentsWithin } from "../incidents/proximity";
import { coversCoordinate } from "../incidents/regions";
import { hasIntervalElapsed } from "../time";
import {
  indexAlertLog,
  isReported,
  listEventEntries,
  recordMatch,
  refreshFeedEntries,
  type AlertLogIndex,
} from "./alertLog";
import { requestBaselines } from "./baselines";
import { getAlertChannel, getAlertLevel, MAX_LEVEL } from "./levels";

// An older cache can list warnings that have ended.
const MAX_SNAPSHOT_AGE_MS = HOUR_MS;
// An older cache is not the situation that the user saw on asking for alerts.
const MAX_BASELINE_AGE_MS = 10 * MINUTE_MS;
// Applies to the entries of a feed that no check examines any more.
const MAX_ENTRY_AGE_MS = 30 * DAY_MS;

export const EMPTY_ALERT_HISTORY: AlertHistory = {
  baselines: { feedIds: [], locationIds: [], pending: [] },
  knownLevelsByFeed: {},
  log: [],
};

export interface AlertFeed {
  id: FeedId;
  regions?: readonly BoundingBox[];
  keyRetentionMs: number;
}

export interface AlertInput {
  /** The feeds that are enabled for alerts. */
  feeds: readonly AlertFeed[];
  snapshots: AlertSnapshots;
  locations: readonly WatchedLocation[];
  nowMs: Timestamp;
}

export interface AlertDecision {
  /** Most severe first, then nearest. Each is due again until `recordDelivery` has it. */
  alerts: Alert[];
  history: AlertHistory;
  /** The number of routine incidents in range, whether new or not. */
  routineCount: number;
  /** The fetch time of the newest examined snapshot; undefined when none was usable. */
  examinedAt: Timestamp | undefined;
}

function listMatches(
  incidents: readonly Incident[],
  locations: readonly WatchedLocation[],
): AlertMatch[] {
  return locations.flatMap((location) =>
    listIncidentsWithin(incidents, location, ALERT_RADIUS_KM).map((row) => ({ ...row, location })),
  );
}

/** A feed without `knownLevels` is in its first fetch, which counts no id as new. */
function isNewsworthy(incident: Incident, knownLevels: LevelsById | undefined): boolean {
  if (getAlertChannel(incident) === "serious") return true;
  if (!knownLevels) return false;
  const knownLevel = knownLevels[incident.id];
  return knownLevel === undefined || getAlertLevel(incident) > knownLevel;
}

/** A due incident keeps its previous state, so that it is still new if its notification fails. */
function getKnownLevels(
  snapshot: AlertSnapshot,
  previousLevels: LevelsById | undefined,
  dueMatches: readonly AlertMatch[],
): LevelsById {
  const dueIds = new Set(dueMatches.map(({ incident }) => incident.id));
  const levels: LevelsById = {};
  snapshot.incidents.forEach((incident) => {
    const { id } = incident;
    const level = dueIds.has(id) ? previousLevels?.[id] : getAlertLevel(incident);
    if (level !== undefined) levels[id] = level;
  });
  for (const id of snapshot.unresolvedIds) {
    // After the first fetch, an id stays new until it has a position.
    const level = previousLevels ? previousLevels[id] : MAX_LEVEL;
    if (level !== undefined) levels[id] = level;
  }
  return levels;
}

function compareMatches(first: AlertMatch, second: AlertMatch): number {
  return (
    getAlertLevel(second.incident) - getAlertLevel(first.incident) ||
    first.distanceKm - second.distanceKm
  );
}

/** Returns one alert per incident. Of several reports of one event, the worst speaks for all. */
function groupIntoAlerts(
  dueMatches: readonly AlertMatch[],
  log: AlertLogIndex,
  knownLevelsByFeed: AlertHistory["knownLevelsByFeed"],
  nowMs: Timestamp,
): Alert[] {
  const plannedLog = new Map(log);
  const alertsById = new Map<string, Alert>();
  for (const match of [...dueMatches].sort(compareMatches)) {
    if (isReported(plannedLog, match)) continue;
    recordMatch(plannedLog, match, nowMs);
    const { incident } = match;
    const earlierLevels = [
      knownLevelsByFeed[incident.feedId]?.[incident.id],
      ...listEventEntries(log, match).map(({ level }) => level),
    ].filter((level) => level !== undefined);
    const isUpgrade =
      earlierLevels.length > 0 && getAlertLevel(incident) > Math.max(...earlierLevels);
    const alert = alertsById.get(incident.id) ?? { incident, matches: [], isUpgrade };
    alert.matches.push(match);
    alertsById.set(incident.id, alert);
  }
  return [...alertsById.values()];
}

function isBaselineOf(baseline: PendingBaseline, { incident, location }: AlertMatch): boolean {
  return baseline.feedId === incident.feedId && baseline.locationId === location.id;
}

/** Returns true for a serious warning that was issued while `baseline` waited for its feed. */
function isIssuedDuringWait(
  baseline: PendingBaseline,
  incident: Incident,
  nowMs: Timestamp,
): boolean {
  const issuedAt = getPublishedAt(incident);
  if (issuedAt === undefined || getAlertChannel(incident) !== "serious") return false;
  return issuedAt > baseline.requestedAt && issuedAt <= nowMs;
}

/** Applies the alert rule, which docs/alerts.md explains. It changes none of its arguments. */
export function decideAlerts(history: AlertHistory, input: AlertInput): AlertDecision {
  const { snapshots, locations, nowMs } = input;
  const baselines = requestBaselines(history.baselines, input.feeds, locations, nowMs);
  const feeds = input.feeds.filter(({ regions }) =>
    locations.some((location) => coversCoordinate(regions, location)),
  );
  const listings = feeds.flatMap(({ id, keyRetentionMs }) => {
    const snapshot = snapshots[id];
    const fetchedAt = snapshot?.status.lastSuccessAt;
    if (!snapshot || fetchedAt === undefined) return [];
    if (hasIntervalElapsed(fetchedAt, MAX_SNAPSHOT_AGE_MS, nowMs)) return [];
    const matches = listMatches(snapshot.incidents, locations);
    const knownLevels = history.knownLevelsByFeed[id];
    return [{ ...snapshot, fetchedAt, feedId: id, keyRetentionMs, matches, knownLevels }];
  });

  // Only its next listing can tell whether the entries of a watched feed have expired.
  const entries: AlertLogEntry[] = history.log.filter(
    ({ feedId, lastListedAt }) =>
      !listings.some((listing) => listing.feedId === feedId) &&
      (feeds.some(({ id }) => id === feedId) ||
        !hasIntervalElapsed(lastListedAt, MAX_ENTRY_AGE_MS, nowMs)),
  );
  for (const listing of listings) {
    const feedEntries = history.log.filter(({ feedId }) => feedId === listing.feedId);
    entries.push(...refreshFeedEntries(feedEntries, listing, nowMs));
  }
  const log = indexAlertLog(
    entries.filter(({ locationId }) => baselines.locationIds.includes(locationId)),
  );

  const takenBaselines = baselines.pending.filter(
    ({ feedId, locationId }) =>
      locations.some(({ id }) => id === locationId) &&
      listings.some(
        (listing) =>
          listing.feedId === feedId &&
          !hasIntervalElapsed(listing.fetchedAt, MAX_BASELINE_AGE_MS, nowMs),
      ),
  );
  const matches = listings.flatMap((listing) => listing.matches);
  for (const match of matches) {
    const baseline = takenBaselines.find((candidate) => isBaselineOf(candidate, match));
    if (baseline && !isIssuedDuringWait(baseline, match.incident, nowMs)) {
      recordMatch(log, match, nowMs);
    }
  }

  const pending = baselines.pending.filter((baseline) => !takenBaselines.includes(baseline));
  const dueMatches = matches.filter(
    (match) =>
      !pending.some((baseline) => isBaselineOf(baseline, match)) &&
      isNewsworthy(match.incident, history.knownLevelsByFeed[match.incident.feedId]) &&
      !isReported(log, match),
  );

  const knownLevelsByFeed: AlertHistory["knownLevelsByFeed"] = {};
  for (const { id } of feeds) {
    const listing = listings.find(({ feedId }) => feedId === id);
    const previousLevels = history.knownLevelsByFeed[id];
    const levels = listing ? getKnownLevels(listing, previousLevels, dueMatches) : previousLevels;
    if (levels) knownLevelsByFeed[id] = levels;
  }

  const routineMatches = matches.filter(({ incident }) => incident.isRoutine);
  return {
    alerts: groupIntoAlerts(dueMatches, log, history.knownLevelsByFeed, nowMs),
    history: { baselines: { ...baselines, pending }, knownLevelsByFeed, log: [...log.values()] },
    routineCount: new Set(routineMatches.map(({ incident }) => incident.id)).size,
    examinedAt:
      listings.length > 0 ? Math.max(...listings.map(({ fetchedAt }) => fetchedAt)) : undefined,
  };
}

/** Returns `history` with `alerts` marked as shown to the user. */
export function recordDelivery(
  history: AlertHistory,
  alerts: readonly Alert[],
  nowMs: Timestamp,
): AlertHistory {
  const log = indexAlertLog(history.log);
  const knownLevelsByFeed = { ...history.knownLevelsByFeed };
  for (const feedId of new Set(alerts.map(({ incident }) => incident.feedId))) {
    const levels = { ...knownLevelsByFeed[feedId] };
    for (const { incident, matches } of alerts) {
      if (incident.feedId !== feedId) continue;
      levels[incident.id] = getAlertLevel(incident);
      for (const match of matches) recordMatch(log, match, nowMs);
    }
    knownLevelsByFeed[feedId] = levels;
  }
  return { baselines: history.baselines, knownLevelsByFeed, log: [...log.values()] };
}
