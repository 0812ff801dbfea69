import type { Aircraft } from "../../models/aircraft";
import { type Coordinate, type ElevatedCoordinate, type LookAngles } from "../../models/geo";
import type { UnitSystem } from "../../models/settings";
import { MINUTE_MS, SECOND_MS, type Timestamp } from "../../models/time";
import { extrapolatePosition } from "../aircraft/motion";
import { getCompassPoint } from "../format/directions";
import { formatDistance, formatInteger } from "../format/quantities";
import { getBearingDeg, getDistanceKm } from "../geo/sphere";
import { predictClosestApproach } from "./closestApproach";
import { getAircraftLookAngles } from "./lookAngles";
import { isAirborne, type OverheadRow } from "./overhead";

// Longer than the 30 s between polls while a provider limits the request rate.
const MAX_CURRENT_POSITION_AGE_MS = 45 * SECOND_MS;
const MIN_STRAIGHT_UP_ELEVATION_DEG = 80;
const MAX_DIRECT_PASS_DISTANCE_KM = 0.15;
const LEAD_TIME_STEP_SECONDS = 5;

/** Returns false once the position is too old to tell a person where to look. */
export function isPositionCurrent(aircraft: Aircraft, nowMs: Timestamp): boolean {
  return nowMs - aircraft.seenAt <= MAX_CURRENT_POSITION_AGE_MS;
}

function getDirectionName(from: Coordinate, to: Coordinate): string {
  return getCompassPoint(getBearingDeg(from, to)).name;
}

export function describeLookAngles({ azimuthDeg, elevationDeg }: LookAngles): string {
  const direction = getCompassPoint(azimuthDeg).name;
  if (elevationDeg < 0) return `Below the horizon, to the ${direction}`;
  if (elevationDeg < 1) return `Look ${direction}, on the horizon`;
  if (elevationDeg >= MIN_STRAIGHT_UP_ELEVATION_DEG) return "Look straight up";
  return `Look ${direction}, ${Math.round(elevationDeg)}° up`;
}

/** Returns "Look north-east, 35° up", or the reason that there is nothing to look up at. */
export function describeDirection(
  aircraft: Aircraft,
  observer: ElevatedCoordinate,
  nowMs: Timestamp,
): string {
  if (!isPositionCurrent(aircraft, nowMs)) {
    return `Last seen to the ${getDirectionName(observer, aircraft)}`;
  }
  const lookAngles = getAircraftLookAngles(aircraft, observer, nowMs);
  if (lookAngles) return describeLookAngles(lookAngles);
  const direction = getDirectionName(observer, extrapolatePosition(aircraft, nowMs));
  return isAirborne(aircraft)
    ? `Look ${direction}, altitude unknown`
    : `On the ground, to the ${direction}`;
}

/** Returns "Last seen to the north-east · 4.2 km away", from the reported position. */
export function describeLastSighting(
  aircraft: Aircraft,
  observer: Coordinate,
  units: UnitSystem,
): string {
  const distance = formatDistance(getDistanceKm(observer, aircraft), units);
  return `Last seen to the ${getDirectionName(observer, aircraft)} · ${distance} away`;
}

/** Returns "Look north-east, 35° up · 4.2 km away". The distance is along the ground. */
export function describeSighting(
  aircraft: Aircraft,
  observer: ElevatedCoordinate,
  nowMs: Timestamp,
  units: UnitSystem,
): string {
  if (!isPositionCurrent(aircraft, nowMs)) return describeLastSighting(aircraft, observer, units);
  const distanceKm = getDistanceKm(observer, extrapolatePosition(aircraft, nowMs));
  return `${describeDirection(aircraft, observer, nowMs)} · ${formatDistance(distanceKm, units)} away`;
}

function describeLeadTime(remainingMs: number): string {
  const stepCount = Math.round(remainingMs / SECOND_MS / LEAD_TIME_STEP_SECONDS);
  const seconds = stepCount * LEAD_TIME_STEP_SECONDS;
  if (seconds === 0) return "about now";
  return seconds < 60
    ? `in about ${seconds} s`
    : `in about ${Math.round(remainingMs / MINUTE_MS)} min`;
}

/** Returns "Passes 0.8 km from you in about 40 s", or undefined unless `aircraft` comes close. */
export function describeClosestApproach(
  aircraft: Aircraft,
  observer: Coordinate,
  nowMs: Timestamp,
  units: UnitSystem,
): string | undefined {
  if (!isPositionCurrent(aircraft, nowMs)) return undefined;
  const approach = predictClosestApproach(aircraft, observer, nowMs);
  if (!approach) return undefined;
  const proximity =
    approach.distanceKm <= MAX_DIRECT_PASS_DISTANCE_KM
      ? "right over you"
      : `${formatDistance(approach.distanceKm, units)} from you`;
  return `Passes ${proximity} ${describeLeadTime(approach.remainingMs)}`;
}

/** Returns "12 in the air within 25 km", or "12 in the air · 3 on the ground". */
export function describeAircraftCount(rows: readonly OverheadRow[], radius: string): string {
  const airborneCount = rows.filter((row) => isAirborne(row.aircraft)).length;
  const groundCount = rows.length - airborneCount;
  const suffix =
    groundCount > 0 ? `· ${formatInteger(groundCount)} on the ground` : `within ${radius}`;
  return `${formatInteger(airborneCount)} in the air ${suffix}`;
}
