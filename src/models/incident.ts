import type { MultiPolygon } from "geojson";

import type { BoundingBox, Coordinate } from "./geo";
import type { Timestamp } from "./time";

export const FEED_IDS = [
  "gdacs",
  "usgs",
  "eonet",
  "act-esa",
  "nsw-rfs",
  "vic-emv",
  "qld-fire",
  "wa-dfes",
  "nws",
  "uk-ea",
  "geonet",
] as const;

export type FeedId = (typeof FEED_IDS)[number];

export const INCIDENT_CATEGORIES = [
  "fire",
  "flood",
  "earthquake",
  "storm",
  "cyclone",
  "volcano",
  "weather-alert",
  "other",
] as const;

export type IncidentCategory = (typeof INCIDENT_CATEGORIES)[number];

/** In ascending order. */
export const SEVERITIES = ["info", "advice", "watch", "warning", "emergency"] as const;

export type Severity = (typeof SEVERITIES)[number];

/** The radius of alerts and of the danger banner. */
export const ALERT_RADIUS_KM = 25;

export interface Incident extends Coordinate {
  /** `<feedId>:<sourceId>`. */
  id: string;
  feedId: FeedId;
  /** Starts with the feed id, survives a re-issue under a new `id`, and omits the level. */
  notificationKey: string;
  /** Every identifier of the event, for a feed whose preferred identifier can change. */
  aliases?: string[];
  title: string;
  category: IncidentCategory;
  severity: Severity;
  /** The agency's own wording of the level, such as "Watch and Act". */
  levelLabel: string;
  /** Planned burns, smoke notices, finished jobs and minor call-outs. */
  isRoutine: boolean;
  status: string;
  /** Every polygon that the agency publishes; absent for a point incident. */
  geometry?: MultiPolygon;
  /** The bounding box of `geometry`; present exactly when `geometry` is. */
  bounds?: BoundingBox;
  /** Plain text; a blank line separates paragraphs. */
  description: string;
  /** The remaining public fields, keyed by a label for display. */
  extra: Record<string, string>;
  officialUrl?: string;
  startedAt?: Timestamp;
  /** Absent when the agency publishes no time. */
  updatedAt?: Timestamp;
  firstSeenAt: Timestamp;
  /** Other feeds' reports of the same earthquake. Set by `mergeEarthquakes`; never stored. */
  otherReports?: readonly Incident[];
}

export type FeedState = "ok" | "stale" | "failing";

/** The stored facts from which a feed's `FeedState` is derived. */
export interface FeedStatus {
  lastAttemptAt?: Timestamp;
  lastSuccessAt?: Timestamp;
  /** The reason for the last failure, in words for the user. */
  lastError?: string;
  /** True when the last result lacks the records of a failed request; `lastError` is then set. */
  isPartial?: boolean;
  /** True when the last result lacks a malformed record, which could be anywhere. */
  hasSkippedRecords?: boolean;
  consecutiveFailureCount: number;
}

export function getSeverityRank(severity: Severity): number {
  return SEVERITIES.indexOf(severity);
}

/** Returns true for `watch` and above. */
export function isSerious(severity: Severity): boolean {
  return getSeverityRank(severity) >= getSeverityRank("watch");
}
