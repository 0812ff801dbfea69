import type { Position } from "geojson";

import type { CoverageCircle } from "../../models/aircraft";
import type { Coordinate } from "../../models/geo";
import { ALERT_RADIUS_KM } from "../../models/incident";
import { getDestination, KM_PER_DEGREE, wrapLongitude } from "../geo/sphere";
import { KM_PER_NAUTICAL_MILE } from "../units";
import { createFeature, createShape, EMPTY_SHAPE, toPosition, type Shape } from "./features";

const SEGMENT_COUNT = 120;
/** The Sun's depression at the edge of each band. The bands overlap, which draws the twilight. */
const TWILIGHT_DEPRESSIONS_DEG = [0.5, 2, 3.5, 5, 6.5, 8, 10, 12];

/** Longitudes continue past ±180°, which the map draws without a seam. */
function listCirclePositions(center: Coordinate, radiusKm: number): Position[] {
  let lon = center.lon;
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const point = getDestination(center, (360 * (index % SEGMENT_COUNT)) / SEGMENT_COUNT, radiusKm);
    lon = index === 0 ? point.lon : lon + wrapLongitude(point.lon - lon);
    return toPosition({ lat: point.lat, lon });
  });
}

function buildCircleShape(center: Coordinate, radiusKm: number): Shape {
  const coordinates = listCirclePositions(center, radiusKm);
  return createShape([createFeature({ type: "LineString", coordinates }, {})]);
}

export function buildAlertRingShape(userPosition: Coordinate | undefined): Shape {
  return userPosition ? buildCircleShape(userPosition, ALERT_RADIUS_KM) : EMPTY_SHAPE;
}

export function buildCoverageShape(coverage: CoverageCircle | undefined): Shape {
  if (!coverage) return EMPTY_SHAPE;
  return buildCircleShape(coverage.center, coverage.radiusNm * KM_PER_NAUTICAL_MILE);
}

/** A circle around a pole ends 360° from its start, so its ring is closed through that pole. */
function closeRing(positions: Position[], poleLat: number): Position[] {
  const [startLon = 0, startLat = 0] = positions[0] ?? [];
  const [endLon = 0] = positions[positions.length - 1] ?? [];
  if (Math.abs(endLon - startLon) < 180) return positions;
  return [...positions, [endLon, poleLat], [startLon, poleLat], [startLon, startLat]];
}

export function buildNightShape(subsolarPoint: Coordinate): Shape {
  const midnight = { lat: -subsolarPoint.lat, lon: wrapLongitude(subsolarPoint.lon + 180) };
  return createShape(
    TWILIGHT_DEPRESSIONS_DEG.map((depressionDeg) => {
      const positions = listCirclePositions(midnight, (90 - depressionDeg) * KM_PER_DEGREE);
      const ring = closeRing(positions, midnight.lat > 0 ? 90 : -90);
      return createFeature({ type: "Polygon", coordinates: [ring] }, {});
    }),
  );
}
