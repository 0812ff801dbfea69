import { type BoundingBox, type Coordinate, type Viewport } from "../../models/geo";
import { getDistanceKm, KM_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from "./sphere";

export const WORLD_BOUNDS: BoundingBox = [-180, -90, 180, 90];

/** Returns a box with wrapped longitudes from an eastward span, such as 179 to 181. */
export function createBounds(
  west: number,
  south: number,
  east: number,
  north: number,
): BoundingBox {
  const clampedSouth = Math.max(-90, south);
  const clampedNorth = Math.min(90, north);
  return east - west >= 360
    ? [-180, clampedSouth, 180, clampedNorth]
    : [wrapLongitude(west), clampedSouth, wrapLongitude(east), clampedNorth];
}

export function getLongitudeSpanDeg(bounds: BoundingBox): number {
  const spanDeg = bounds[2] - bounds[0];
  return spanDeg < 0 ? spanDeg + 360 : spanDeg;
}

// These functions run once per marker. They index the tuple because destructuring an array
// allocates an iterator on Hermes.
function containsLongitude(bounds: BoundingBox, lon: number): boolean {
  return bounds[0] <= bounds[2]
    ? lon >= bounds[0] && lon <= bounds[2]
    : lon >= bounds[0] || lon <= bounds[2];
}

export function containsCoordinate(bounds: BoundingBox, { lat, lon }: Coordinate): boolean {
  return lat >= bounds[1] && lat <= bounds[3] && containsLongitude(bounds, lon);
}

export function intersectsBounds(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first[1] <= second[3] &&
    second[1] <= first[3] &&
    (containsLongitude(first, second[0]) || containsLongitude(second, first[0]))
  );
}

/** Returns a box that contains every point within `marginKm` of `bounds`. */
export function expandBounds(bounds: BoundingBox, marginKm: number): BoundingBox {
  const latMarginDeg = marginKm / KM_PER_DEGREE;
  const south = bounds[1] - latMarginDeg;
  const north = bounds[3] + latMarginDeg;
  const polewardLatDeg = Math.min(90, Math.max(Math.abs(south), Math.abs(north)));
  const lonMarginDeg = latMarginDeg / Math.cos(polewardLatDeg * RADIANS_PER_DEGREE);
  const east = bounds[0] + getLongitudeSpanDeg(bounds);
  return createBounds(bounds[0] - lonMarginDeg, south, east + lonMarginDeg, north);
}

/** Returns a box that contains every point within `radiusKm` of the coordinate. */
export function getBoundsAround({ lat, lon }: Coordinate, radiusKm: number): BoundingBox {
  return expandBounds([lon, lat, lon, lat], radiusKm);
}

export function getBoundsCenter(bounds: BoundingBox): Coordinate {
  const lon = wrapLongitude(bounds[0] + getLongitudeSpanDeg(bounds) / 2);
  return { lat: (bounds[1] + bounds[3]) / 2, lon };
}

/** Returns the distance from the centre of `viewport` to its farthest corner. */
export function getViewRadiusKm({ center, bounds }: Viewport): number {
  const [west, south, east, north] = bounds;
  return Math.max(
    getDistanceKm(center, { lat: south, lon: west }),
    getDistanceKm(center, { lat: south, lon: east }),
    getDistanceKm(center, { lat: north, lon: west }),
    getDistanceKm(center, { lat: north, lon: east }),
  );
}
