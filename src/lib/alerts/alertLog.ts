import type { AlertLevel, AlertLogEntry, AlertMatch, LevelsById } from "../../models/alert";
import type { Incident } from "../../models/incident";
import { HOUR_MS, type Timestamp } from "../../models/time";
import { isSameEarthquake } from "../incidents/earthquakes";
import { hasIntervalElapsed, roundDownTime } from "../time";
import { getAlertChannel, getAlertLevel, ROUTINE_LEVEL } from "./levels";

// After this long at a lower level, a return to the reported level is news again.
const DOWNGRADE_DURATION_MS = 6 * HOUR_MS;

/** AlertLog entries by location and `notificationKey`. */
export type AlertLogIndex = Map<string, AlertLogEntry>;

/** One feed's current result, as the log needs it. */
export interface FeedListing {
  incidents: readonly Incident[];
  matches: readonly AlertMatch[];
  knownLevels: LevelsById | undefined;
  keyRetentionMs: number;
}

function getEntryKey(locationId: string, notificationKey: string): string {
  return `${locationId} ${notificationKey}`;
}

function getMatchKey({ location, incident }: AlertMatch): string {
  return getEntryKey(location.id, incident.notificationKey);
}

export function indexAlertLog(log: readonly AlertLogEntry[]): AlertLogIndex {
  return new Map(log.map((entry) => [getEntryKey(entry.locationId, entry.notificationKey), entry]));
}

/** Returns the entries for the event of `match`, including other feeds' reports of an earthquake. */
export function listEventEntries(log: AlertLogIndex, match: AlertMatch): AlertLogEntry[] {
  const { incident, location } = match;
  const ownEntry = log.get(getMatchKey(match));
  const entries = ownEntry ? [ownEntry] : [];
  if (incident.category !== "earthquake") return entries;
  log.forEach((entry) => {
    if (!entry.earthquake || entry.locationId !== location.id) return;
    const loggedReport = { ...incident, ...entry.earthquake, feedId: entry.feedId };
    if (isSameEarthquake(loggedReport, incident)) entries.push(entry);
  });
  return entries;
}

/** Returns true when the log holds this level or higher, and any arrival of a serious area. */
export function isReported(log: AlertLogIndex, match: AlertMatch): boolean {
  const level = getAlertLevel(match.incident);
  const isInsideSeriousArea = match.isInside && getAlertChannel(match.incident) === "serious";
  return listEventEntries(log, match).some(
    (entry) => (isInsideSeriousArea ? entry.insideLevel : entry.level) >= level,
  );
}

/** Adds `match` to `log` in place. */
export function recordMatch(log: AlertLogIndex, match: AlertMatch, nowMs: Timestamp): void {
  const { incident, location, isInside } = match;
  const { feedId, notificationKey, category, lat, lon, startedAt } = incident;
  const level = getAlertLevel(incident);
  const entry = log.get(getMatchKey(match));
  const isEarthquake = category === "earthquake" && startedAt !== undefined;
  log.set(getMatchKey(match), {
    feedId,
    notificationKey,
    locationId: location.id,
    level: Math.max(entry?.level ?? ROUTINE_LEVEL, level),
    insideLevel: Math.max(entry?.insideLevel ?? ROUTINE_LEVEL, isInside ? level : ROUTINE_LEVEL),
    lastListedAt: roundDownTime(nowMs, HOUR_MS),
    earthquake: isEarthquake ? { lat, lon, startedAt } : undefined,
  });
}

function trackDowngrade(
  entry: AlertLogEntry,
  levelInRange: AlertLevel | undefined,
  nowMs: Timestamp,
): AlertLogEntry {
  const { downgrade } = entry;
  if (downgrade && nowMs - downgrade.startedAt >= DOWNGRADE_DURATION_MS) {
    const { level } = downgrade;
    const insideLevel = Math.min(entry.insideLevel, level);
    return { ...entry, level, insideLevel, downgrade: undefined };
  }
  if (levelInRange === undefined) return entry;
  if (levelInRange >= entry.level) return { ...entry, downgrade: undefined };
  return { ...entry, downgrade: { level: levelInRange, startedAt: downgrade?.startedAt ?? nowMs } };
}

/** Returns one feed's `entries` without the expired ones, updated from its current `listing`. */
export function refreshFeedEntries(
  entries: readonly AlertLogEntry[],
  listing: FeedListing,
  nowMs: Timestamp,
): AlertLogEntry[] {
  if (entries.length === 0) return [];
  const listedKeys = new Set<string>();
  // A known id proves that its event continued, however long ago the last check was.
  const continuedKeys = new Set<string>();
  listing.incidents.forEach(({ id, notificationKey }) => {
    listedKeys.add(notificationKey);
    if (listing.knownLevels?.[id] !== undefined) continuedKeys.add(notificationKey);
  });
  const levelsInRange = new Map<string, AlertLevel>();
  for (const match of listing.matches) {
    const highestLevel = levelsInRange.get(getMatchKey(match)) ?? ROUTINE_LEVEL;
    levelsInRange.set(getMatchKey(match), Math.max(highestLevel, getAlertLevel(match.incident)));
  }

  return entries.flatMap((entry) => {
    const { locationId, notificationKey, lastListedAt } = entry;
    const isExpired = hasIntervalElapsed(lastListedAt, listing.keyRetentionMs, nowMs);
    if (isExpired && !continuedKeys.has(notificationKey)) return [];
    // Routine call-outs number thousands a month, and a repeat of one is silent.
    if (!listedKeys.has(notificationKey)) return entry.level === ROUTINE_LEVEL ? [] : [entry];
    const levelInRange = levelsInRange.get(getEntryKey(locationId, notificationKey));
    return [
      {
        ...trackDowngrade(entry, levelInRange, nowMs),
        lastListedAt: roundDownTime(nowMs, HOUR_MS),
      },
    ];
  });
}
