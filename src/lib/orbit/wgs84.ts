import type { Vector } from "./vectors";

export const EQUATORIAL_RADIUS_KM = 6378.137;
const POLAR_RADIUS_KM = 6356.7523142;
const SQUARED_RADIUS_DIFFERENCE = EQUATORIAL_RADIUS_KM ** 2 - POLAR_RADIUS_KM ** 2;
const SQUARED_ECCENTRICITY = SQUARED_RADIUS_DIFFERENCE / EQUATORIAL_RADIUS_KM ** 2;

/** The unit normal of the ellipsoid below a position, and the height along that normal. */
export interface SubPoint extends Vector {
  altitudeKm: number;
}

/**
 * Returns the point below the Earth-fixed position (km) by Bowring's closed formula.
 * `eciToGeodetic` of satellite.js always iterates 20 times, which costs more than SGP4 itself.
 */
export function getSubPoint({ x, y, z }: Vector): SubPoint {
  const axisDistanceKm = Math.sqrt(x * x + y * y);
  const scaledZ = z * EQUATORIAL_RADIUS_KM;
  const scaledAxisDistance = axisDistanceKm * POLAR_RADIUS_KM;
  const scaledLength = Math.sqrt(scaledZ * scaledZ + scaledAxisDistance * scaledAxisDistance);
  const sinReducedLat = scaledZ / scaledLength;
  const cosReducedLat = scaledAxisDistance / scaledLength;

  const northward =
    z +
    (SQUARED_RADIUS_DIFFERENCE / POLAR_RADIUS_KM) * sinReducedLat * sinReducedLat * sinReducedLat;
  const outward =
    axisDistanceKm -
    (SQUARED_RADIUS_DIFFERENCE / EQUATORIAL_RADIUS_KM) *
      cosReducedLat *
      cosReducedLat *
      cosReducedLat;
  const normalLength = Math.sqrt(northward * northward + outward * outward);
  const sinLat = northward / normalLength;
  const cosLat = outward / normalLength;

  const surfaceKm = EQUATORIAL_RADIUS_KM * Math.sqrt(1 - SQUARED_ECCENTRICITY * sinLat * sinLat);
  return {
    x: (cosLat * x) / axisDistanceKm,
    y: (cosLat * y) / axisDistanceKm,
    z: sinLat,
    altitudeKm: axisDistanceKm * cosLat + z * sinLat - surfaceKm,
  };
}
