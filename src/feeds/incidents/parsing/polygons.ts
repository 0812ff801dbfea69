import type { MultiPolygon, Position } from "geojson";

import { wrapLongitude } from "../../../lib/geo/sphere";
import type { Coordinate } from "../../../models/geo";

// These loops run once per vertex. They index positions because destructuring an array allocates
// an iterator on Hermes.
function getLon(position: Position | undefined): number {
  return position?.[0] ?? NaN;
}

function getLat(position: Position | undefined): number {
  return position?.[1] ?? NaN;
}

/** Returns the planar area of `ring` in square degrees. */
function getRingArea(ring: Position[]): number {
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index += 1) {
    const start = ring[index - 1];
    const end = ring[index];
    doubleArea += wrapLongitude(getLon(end) - getLon(start)) * (getLat(start) + getLat(end));
  }
  return Math.abs(doubleArea) / 2;
}

/** Returns where `polygon` crosses the parallel `lat`, in degrees east of `originLon`, ascending. */
function listCrossings(polygon: Position[][], lat: number, originLon: number): number[] {
  const crossings: number[] = [];
  for (const ring of polygon) {
    for (let index = 1; index < ring.length; index += 1) {
      const start = ring[index - 1];
      const end = ring[index];
      if (getLat(start) > lat === getLat(end) > lat) continue;
      const fraction = (lat - getLat(start)) / (getLat(end) - getLat(start));
      const lonDelta = wrapLongitude(getLon(end) - getLon(start));
      crossings.push(wrapLongitude(getLon(start) - originLon) + fraction * lonDelta);
    }
  }
  return crossings.sort((first, second) => first - second);
}

/**
 * Returns the middle of the widest span across the largest polygon. Unlike a centroid, it lies
 * inside a crescent, outside a hole, and on the right side of the antimeridian.
 */
export function findInteriorPoint({ coordinates }: MultiPolygon): Coordinate {
  const areas = coordinates.map((rings) => getRingArea(rings[0] ?? []));
  const polygon = coordinates[areas.indexOf(Math.max(...areas))] ?? [];
  const outerRing = polygon[0] ?? [];
  const south = outerRing.reduce((lat, position) => Math.min(lat, getLat(position)), 90);
  const north = outerRing.reduce((lat, position) => Math.max(lat, getLat(position)), -90);
  const lat = (south + north) / 2;
  const originLon = getLon(outerRing[0]);
  const crossings = listCrossings(polygon, lat, originLon);
  let west = 0;
  let east = 0;
  for (let index = 1; index < crossings.length; index += 2) {
    const spanWest = crossings[index - 1] ?? 0;
    const spanEast = crossings[index] ?? 0;
    if (spanEast - spanWest > east - west) {
      west = spanWest;
      east = spanEast;
    }
  }
  return { lat, lon: wrapLongitude(originLon + (west + east) / 2) };
}

function getSegmentDistanceDeg(point?: Position, start?: Position, end?: Position): number {
  const segmentX = getLon(end) - getLon(start);
  const segmentY = getLat(end) - getLat(start);
  const pointX = getLon(point) - getLon(start);
  const pointY = getLat(point) - getLat(start);
  const squaredLength = segmentX * segmentX + segmentY * segmentY || 1;
  const fraction = Math.max(
    0,
    Math.min(1, (pointX * segmentX + pointY * segmentY) / squaredLength),
  );
  return Math.hypot(pointX - fraction * segmentX, pointY - fraction * segmentY);
}

/** Applies the Douglas-Peucker algorithm to a closed ring. */
function simplifyRing(ring: Position[], toleranceDeg: number): Position[] {
  const keptIndexes = new Set([0, ring.length - 1]);
  const spans = [{ first: 0, last: ring.length - 1 }];
  for (let span = spans.pop(); span; span = spans.pop()) {
    let farthestIndex = -1;
    let farthestDistanceDeg = toleranceDeg;
    for (let index = span.first + 1; index < span.last; index += 1) {
      const distanceDeg = getSegmentDistanceDeg(ring[index], ring[span.first], ring[span.last]);
      if (distanceDeg > farthestDistanceDeg) {
        farthestIndex = index;
        farthestDistanceDeg = distanceDeg;
      }
    }
    if (farthestIndex === -1) continue;
    keptIndexes.add(farthestIndex);
    spans.push(
      { first: span.first, last: farthestIndex },
      { first: farthestIndex, last: span.last },
    );
  }
  return ring.filter((_position, index) => keptIndexes.has(index));
}

/** Returns a quadrilateral on the vertices of `ring`, for a ring smaller than the tolerance. */
function sampleRing(ring: Position[]): Position[] {
  const step = Math.ceil((ring.length - 1) / 4);
  return ring.filter((_position, index) => index % step === 0 || index === ring.length - 1);
}

/** Simplifies `polygon` to within `toleranceDeg`. Tiny holes vanish; the polygon never does. */
export function simplifyPolygon(polygon: Position[][], toleranceDeg: number): Position[][] {
  return polygon.flatMap((ring, ringIndex) => {
    const simplifiedRing = simplifyRing(ring, toleranceDeg);
    if (simplifiedRing.length >= 4) return [simplifiedRing];
    return ringIndex === 0 ? [ring.length > 8 ? sampleRing(ring) : ring] : [];
  });
}
