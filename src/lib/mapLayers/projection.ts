import { GLOBE_ZOOM_THRESHOLD, type CameraPose, type MapFrame } from "../../models/camera";
import type { BoundingBox, Coordinate } from "../../models/geo";
import { createBounds, getBoundsAround } from "../geo/bounds";
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from "../geo/sphere";

const TILE_SIZE = 512;
export const MAX_MERCATOR_LAT = 85.05;

/** Returns the width of the Web Mercator world, in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns 0 at the antimeridian's west side and 1 at its east side. */
export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

/** Returns 0 at the top of the world and 1 at the bottom. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat));
  return 0.5 - Math.atanh(Math.sin(clampedLat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

function getGlobeBounds(center: Coordinate, zoom: number, extent: number): BoundingBox {
  const globeRadius = getWorldSize(zoom) / (2 * Math.PI);
  return getBoundsAround(center, EARTH_RADIUS_KM * Math.asin(Math.min(1, extent / globeRadius)));
}

/**
 * Returns the box that `pose` shows in `frame`. The native bounds are not used: Android can omit
 * them, they leave out the padded edges, and on the globe they span the world.
 */
export function getVisibleBounds(pose: CameraPose, frame: MapFrame): BoundingBox {
  const { center, zoom, bearingDeg, pitchDeg } = pose;
  const halfWidth = frame.width / 2;
  const centerY = (frame.height + frame.padding.top - frame.padding.bottom) / 2;
  // A tilted camera sees further ahead. Markers beyond this estimate are near the horizon.
  const ahead = centerY / Math.cos(pitchDeg * RADIANS_PER_DEGREE) ** 2;
  const behind = frame.height - centerY;
  if (zoom < GLOBE_ZOOM_THRESHOLD) {
    return getGlobeBounds(center, zoom, Math.max(halfWidth, ahead, behind));
  }

  const worldSize = getWorldSize(zoom);
  const sin = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  const corners = [-halfWidth, halfWidth].flatMap((x) => [-ahead, behind].map((y) => ({ x, y })));
  const lons = corners.map(({ x, y }) => center.lon + (360 * (x * cos - y * sin)) / worldSize);
  const lats = corners.map(({ x, y }) =>
    unprojectLatitude(projectLatitude(center.lat) + (x * sin + y * cos) / worldSize),
  );
  return createBounds(Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats));
}
