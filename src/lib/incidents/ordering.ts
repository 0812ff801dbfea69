import { getSeverityRank, isSerious, SEVERITIES, type Incident } from "../../models/incident";
import type { Timestamp } from "../../models/time";
import type { NearbyIncident } from "./proximity";

// Exceeds every timestamp, so that rank and time combine into one exact number.
const RANK_STEP = 1e14;

/** Returns the latest time that the agency publishes for `incident`, if any. */
export function getPublishedAt(incident: Incident): Timestamp | undefined {
  return incident.updatedAt ?? incident.startedAt;
}

function getRank({ severity, isRoutine }: Incident): number {
  return isRoutine && !isSerious(severity) ? -1 : getSeverityRank(severity);
}

/** Returns `incidents` by descending severity alone, keeping the order within each level. */
export function sortMostSevereFirst(incidents: readonly Incident[]): Incident[] {
  // One pass per level is several times faster on Hermes than a comparison sort.
  return [...SEVERITIES]
    .reverse()
    .flatMap((severity) => incidents.filter((incident) => incident.severity === severity));
}

/** Returns `incidents` by descending severity with routine ones last, then newest first. */
export function sortBySeverityAndTime(incidents: readonly Incident[]): Incident[] {
  return incidents
    .map((incident) => ({
      incident,
      key: getRank(incident) * RANK_STEP + (getPublishedAt(incident) ?? incident.firstSeenAt),
    }))
    .sort((first, second) => second.key - first.key)
    .map(({ incident }) => incident);
}

/** Below `watch`, distance matters more to a resident than the level does. */
function getNearbyRank({ incident }: NearbyIncident): number {
  return isSerious(incident.severity) ? getRank(incident) : Math.min(0, getRank(incident));
}

/** Returns `rows` with serious incidents first and routine ones last, then nearest first. */
export function sortNearbyIncidents(rows: readonly NearbyIncident[]): NearbyIncident[] {
  return [...rows].sort(
    (first, second) =>
      getNearbyRank(second) - getNearbyRank(first) || first.distanceKm - second.distanceKm,
  );
}
