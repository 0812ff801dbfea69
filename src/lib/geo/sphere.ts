import type { Coordinate } from "../../models/geo";

export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Returns `lonDeg` in the range [-180, 180]. */
export function wrapLongitude(lonDeg: number): number {
  return lonDeg >= -180 && lonDeg <= 180 ? lonDeg : normalizeBearing(lonDeg + 180) - 180;
}

/** Returns `bearingDeg` in the range [0, 360). */
export function normalizeBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;
}

/** Returns the haversine distance. */
export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  const sinHalfLatDelta = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLonDelta = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosLatProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    sinHalfLatDelta * sinHalfLatDelta + cosLatProduct * sinHalfLonDelta * sinHalfLonDelta;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing, clockwise from true north. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeBearing(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the point `distanceKm` from `origin` along the great circle at `bearingDeg`. */
export function getDestination(
  origin: Coordinate,
  bearingDeg: number,
  distanceKm: number,
): Coordinate {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const sinOriginLat = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const cosOriginLat = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const sinLat =
    sinOriginLat * Math.cos(angle) + cosOriginLat * Math.sin(angle) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * cosOriginLat,
    Math.cos(angle) - sinOriginLat * sinLat,
  );
  return {
    lat: Math.asin(Math.max(-1, Math.min(1, sinLat))) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

/** Rounds both axes to a multiple of `stepDeg`, so that a request does not reveal `coordinate`. */
export function roundCoordinate(coordinate: Coordinate, stepDeg: number): Coordinate {
  const stepsPerDegree = 1 / stepDeg;
  return {
    lat: Math.round(coordinate.lat * stepsPerDegree) / stepsPerDegree,
    lon: Math.round(wrapLongitude(coordinate.lon) * stepsPerDegree) / stepsPerDegree,
  };
}
