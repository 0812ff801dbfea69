import type { Aircraft } from "../../models/aircraft";
import type { Coordinate } from "../../models/geo";
import { HOUR_MS, MINUTE_MS, type Timestamp } from "../../models/time";
import { getBearingDeg, getDistanceKm, RADIANS_PER_DEGREE } from "../geo/sphere";
import { KM_PER_NAUTICAL_MILE } from "../units";
import { isAirborne } from "./overhead";

// The prediction assumes a constant track, which few aircraft hold for longer.
const MAX_LEAD_TIME_MS = 5 * MINUTE_MS;
const MAX_PASS_DISTANCE_KM = 10;

export interface ClosestApproach {
  /** Measured along the ground. */
  distanceKm: number;
  remainingMs: number;
}

/**
 * Returns the point of the current track that is nearest to `origin`, if `aircraft` will reach it
 * within 5 minutes of `nowMs` and it is within 10 km. At that range the Earth counts as flat.
 */
export function predictClosestApproach(
  aircraft: Aircraft,
  origin: Coordinate,
  nowMs: Timestamp,
): ClosestApproach | undefined {
  const { headingDeg, groundSpeedKt, seenAt } = aircraft;
  if (!isAirborne(aircraft) || headingDeg === undefined || !groundSpeedKt) return undefined;

  const currentDistanceKm = getDistanceKm(aircraft, origin);
  const offTrackAngle = (getBearingDeg(aircraft, origin) - headingDeg) * RADIANS_PER_DEGREE;
  const distanceKm = currentDistanceKm * Math.abs(Math.sin(offTrackAngle));
  const alongTrackKm = currentDistanceKm * Math.cos(offTrackAngle);
  const flightTimeMs = (alongTrackKm / (groundSpeedKt * KM_PER_NAUTICAL_MILE)) * HOUR_MS;
  const remainingMs = flightTimeMs - Math.max(0, nowMs - seenAt);

  const isImminent = remainingMs > 0 && remainingMs <= MAX_LEAD_TIME_MS;
  return isImminent && distanceKm <= MAX_PASS_DISTANCE_KM ? { distanceKm, remainingMs } : undefined;
}
