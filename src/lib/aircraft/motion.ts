import type { Aircraft } from "../../models/aircraft";
import type { Coordinate } from "../../models/geo";
import { HOUR_MS, SECOND_MS, type Timestamp } from "../../models/time";
import { getDestination } from "../geo/sphere";
import { KM_PER_NAUTICAL_MILE } from "../units";

export const MAX_EXTRAPOLATION_MS = 20 * SECOND_MS;

/**
 * Returns the position at `nowMs`, advanced along the track at ground speed for at most 20 s.
 * An aircraft on the ground stays at its reported position, because taxiways turn.
 */
export function extrapolatePosition(aircraft: Aircraft, nowMs: Timestamp): Coordinate {
  const { lat, lon, groundSpeedKt, headingDeg, altitudeFt } = aircraft;
  const elapsedMs = Math.min(nowMs - aircraft.seenAt, MAX_EXTRAPOLATION_MS);
  if (!groundSpeedKt || headingDeg === undefined || altitudeFt === "ground" || elapsedMs <= 0) {
    return { lat, lon };
  }
  const distanceKm = (groundSpeedKt * KM_PER_NAUTICAL_MILE * elapsedMs) / HOUR_MS;
  return getDestination(aircraft, headingDeg, distanceKm);
}
