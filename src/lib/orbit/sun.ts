import { gstime } from "satellite.js";

import type { Coordinate } from "../../models/geo";
import type { Timestamp } from "../../models/time";
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, wrapLongitude } from "../geo/sphere";
import { getJulianDate } from "./julianDate";
import { convertToUnitVector, getDotProduct, type Vector } from "./vectors";

const J2000_JULIAN_DATE = 2_451_545;

/**
 * Returns the point that has the Sun in its zenith, by the Astronomical Almanac's low-precision
 * formula (0.01°). `sunPos` of satellite.js 6.0.2 mixes degrees and radians and errs by up to 1°.
 */
export function getSubsolarPoint(nowMs: Timestamp): Coordinate {
  const julianDate = getJulianDate(nowMs);
  const dayCount = julianDate - J2000_JULIAN_DATE;
  const meanLongitudeDeg = 280.46 + 0.9856474 * dayCount;
  const meanAnomaly = (357.528 + 0.9856003 * dayCount) * RADIANS_PER_DEGREE;
  const centerEquationDeg = 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly);
  const eclipticLongitude = (meanLongitudeDeg + centerEquationDeg) * RADIANS_PER_DEGREE;
  const obliquity = (23.439 - 0.0000004 * dayCount) * RADIANS_PER_DEGREE;
  const rightAscension = Math.atan2(
    Math.cos(obliquity) * Math.sin(eclipticLongitude),
    Math.cos(eclipticLongitude),
  );
  return {
    lat: Math.asin(Math.sin(obliquity) * Math.sin(eclipticLongitude)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((rightAscension - gstime(julianDate)) / RADIANS_PER_DEGREE),
  };
}

function getSunDirection(nowMs: Timestamp): Vector {
  return convertToUnitVector(getSubsolarPoint(nowMs));
}

export function getSunElevationDeg(observer: Coordinate, nowMs: Timestamp): number {
  const sinElevation = getDotProduct(convertToUnitVector(observer), getSunDirection(nowMs));
  return Math.asin(Math.max(-1, Math.min(1, sinElevation))) / RADIANS_PER_DEGREE;
}

/** Returns whether the Earth-fixed `positionKm` is outside the Earth's cylindrical shadow. */
export function isSunlit(positionKm: Vector, nowMs: Timestamp): boolean {
  const sunwardKm = getDotProduct(positionKm, getSunDirection(nowMs));
  const squaredAxisDistance = getDotProduct(positionKm, positionKm) - sunwardKm * sunwardKm;
  return sunwardKm > 0 || squaredAxisDistance > EARTH_RADIUS_KM * EARTH_RADIUS_KM;
}
