import type { Incident } from "../../models/incident";
import type { UnitSystem } from "../../models/settings";
import { HOUR_MS, MINUTE_MS } from "../../models/time";
import type { IncidentProximity } from "../incidents/proximity";
import { getCompassPoint } from "./directions";
import { formatDistance, formatInteger } from "./quantities";

/** Returns "3.0 km north-west of you" or "You are inside this area", or the same of `locationName`. */
export function describeProximity(
  proximity: IncidentProximity,
  units: UnitSystem,
  locationName?: string,
): string {
  if (proximity.isInside) {
    return `${locationName === undefined ? "You are" : `${locationName} is`} inside this area`;
  }
  const direction = getCompassPoint(proximity.bearingDeg).name;
  return `${formatDistance(proximity.distanceKm, units)} ${direction} of ${locationName ?? "you"}`;
}

/** Returns "3.0 km NW" or "Inside area". */
export function formatProximity(proximity: IncidentProximity, units: UnitSystem): string {
  if (proximity.isInside) return "Inside area";
  const direction = getCompassPoint(proximity.bearingDeg).abbreviation;
  return `${formatDistance(proximity.distanceKm, units)} ${direction}`;
}

/** Returns "15 min", "2 h 5 min" or, from 10 hours, "14 h". Never less than "1 min". */
export function formatTravelTime(durationMs: number): string {
  if (durationMs >= 10 * HOUR_MS) return `${formatInteger(durationMs / HOUR_MS)} h`;
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minuteCount < 60) return `${minuteCount} min`;
  const hoursText = `${Math.floor(minuteCount / 60)} h`;
  return minuteCount % 60 === 0 ? hoursText : `${hoursText} ${minuteCount % 60} min`;
}

/**
 * Returns the status where it adds to the title and the level, as "Take Shelter Now" does. An
 * earthquake's status describes the review of its record, not the hazard.
 */
export function getNotableStatus(incident: Incident): string | undefined {
  const { status, title, levelLabel, category } = incident;
  const isRepeated = `${levelLabel} ${title}`.toLowerCase().includes(status.toLowerCase());
  return isRepeated || category === "earthquake" ? undefined : status;
}
