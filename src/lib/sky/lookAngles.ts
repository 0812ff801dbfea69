import { ecfToLookAngles, geodeticToEcf } from "satellite.js";

import type { Aircraft } from "../../models/aircraft";
import type { ElevatedCoordinate, LookAngles } from "../../models/geo";
import type { Timestamp } from "../../models/time";
import { extrapolatePosition } from "../aircraft/motion";
import { toGeodeticLocation } from "../geo/geodetic";
import { normalizeBearing, RADIANS_PER_DEGREE } from "../geo/sphere";
import { METERS_PER_FOOT } from "../units";

/** Returns the direction from `observer` to `target` on the WGS 84 ellipsoid, without refraction. */
export function getLookAngles(
  observer: ElevatedCoordinate,
  target: ElevatedCoordinate,
): LookAngles {
  const { azimuth, elevation } = ecfToLookAngles(
    toGeodeticLocation(observer),
    geodeticToEcf(toGeodeticLocation(target)),
  );
  return {
    azimuthDeg: normalizeBearing(azimuth / RADIANS_PER_DEGREE),
    // The library's arcsine is NaN at a range of 0 and where rounding passes 1 on the vertical.
    elevationDeg: Number.isNaN(elevation)
      ? 90 * Math.sign((target.altitudeM ?? 0) - (observer.altitudeM ?? 0))
      : elevation / RADIANS_PER_DEGREE,
  };
}

/** Returns where `aircraft` is at `nowMs`; undefined on the ground or without an altitude. */
export function getAircraftLookAngles(
  aircraft: Aircraft,
  observer: ElevatedCoordinate,
  nowMs: Timestamp,
): LookAngles | undefined {
  if (typeof aircraft.altitudeFt !== "number") return undefined;
  const altitudeM = aircraft.altitudeFt * METERS_PER_FOOT;
  return getLookAngles(observer, { ...extrapolatePosition(aircraft, nowMs), altitudeM });
}
