import type { Coordinate } from "./geo";
import type { FeedId, FeedStatus, Incident } from "./incident";
import type { Timestamp } from "./time";

export const USER_LOCATION_ID = "user";

/** The user's position or a saved location. */
export interface WatchedLocation extends Coordinate {
  id: string;
  /** Absent for the user's position. */
  name?: string;
}

/** 0 for a routine incident, otherwise 1 for `info` up to 5 for `emergency`. */
export type AlertLevel = number;

/** What has been reported about one event at one watched location. */
export interface AlertLogEntry {
  feedId: FeedId;
  notificationKey: string;
  locationId: string;
  /** The highest level reported. */
  level: AlertLevel;
  /** The highest level reported while the location was inside the area; 0 if it never was. */
  insideLevel: AlertLevel;
  /** Rounded down to the hour, so that an unchanged feed leaves the log unchanged. */
  lastListedAt: Timestamp;
  /** Present while the event is in range below `level`. */
  downgrade?: { level: AlertLevel; startedAt: Timestamp };
  /** Identifies the same earthquake in another feed. */
  earthquake?: Coordinate & { startedAt: Timestamp };
}

export interface PendingBaseline {
  feedId: FeedId;
  locationId: string;
  requestedAt: Timestamp;
}

export interface Baselines {
  /** The feeds and locations that earlier checks watched. Any other one needs a baseline. */
  feedIds: FeedId[];
  locationIds: string[];
  pending: PendingBaseline[];
}

export type LevelsById = Record<string, AlertLevel>;

/** Everything that the alert rule remembers. It does not depend on the incident cache. */
export interface AlertHistory {
  baselines: Baselines;
  /** The incidents in the last examined result of each feed that covers a watched location. */
  knownLevelsByFeed: Partial<Record<FeedId, LevelsById>>;
  log: AlertLogEntry[];
}

export interface AlertSnapshot {
  incidents: readonly Incident[];
  unresolvedIds: readonly string[];
  status: Pick<FeedStatus, "lastSuccessAt">;
}

export type AlertSnapshots = Partial<Record<FeedId, AlertSnapshot>>;

/** An incident within the alert radius of one watched location. */
export interface AlertMatch {
  incident: Incident;
  location: WatchedLocation;
  distanceKm: number;
  bearingDeg: number;
  isInside: boolean;
}

/** An incident that must be reported. */
export interface Alert {
  incident: Incident;
  /** The locations that it is news for, nearest first. */
  matches: AlertMatch[];
  /** True when the event was known at a lower level. */
  isUpgrade: boolean;
}

export interface CheckTimes {
  /** The time of the newest data that a completed check examined. */
  lastCheckAt?: Timestamp;
  lastBackgroundCheckAt?: Timestamp;
  /** The length of a long period without checks; cleared by the next background check. */
  gapDurationMs?: number;
}
