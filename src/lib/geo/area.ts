import type { MultiPolygon, Position } from "geojson";

import type { BoundingBox, Coordinate } from "../../models/geo";
import { createBounds } from "./bounds";
import { RADIANS_PER_DEGREE, wrapLongitude } from "./sphere";

// Rings are closed, do not enclose a pole, and each edge spans less than 180° of longitude.
// The vertex loops use indexes because `for...of` and destructuring allocate iterators on Hermes.
type Vertex = readonly [lon: number, lat: number];

/** `west` is within ±180°; `east` exceeds 180° when the extent crosses the antimeridian. */
interface Extent {
  west: number;
  south: number;
  east: number;
  north: number;
}

function getVertex(ring: readonly Position[], index: number): Vertex {
  return ring[index] as unknown as Vertex;
}

function getRingExtent(ring: readonly Position[]): Extent {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  let previousLon = getVertex(ring, 0)[0];
  for (let index = 0; index < ring.length; index++) {
    const vertex = getVertex(ring, index);
    let lon = vertex[0];
    if (lon - previousLon > 180) lon -= 360;
    else if (previousLon - lon > 180) lon += 360;
    previousLon = lon;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (vertex[1] < south) south = vertex[1];
    if (vertex[1] > north) north = vertex[1];
  }
  const offsetDeg = wrapLongitude(west) - west;
  return { west: west + offsetDeg, south, east: east + offsetDeg, north };
}

/** Returns the smallest box around `geometry`, which must have at least one polygon. */
export function getGeometryBounds(geometry: MultiPolygon): BoundingBox {
  const extents = geometry.coordinates
    .flatMap((rings) => rings.slice(0, 1))
    .map(getRingExtent)
    .sort((first, second) => first.west - second.west);
  const south = extents.reduce((lat, extent) => Math.min(lat, extent.south), Infinity);
  const north = extents.reduce((lat, extent) => Math.max(lat, extent.north), -Infinity);
  const easternmostLon = extents.reduce((lon, extent) => Math.max(lon, extent.east), -Infinity);

  // The box is the complement of the widest range of longitudes that no polygon covers.
  let bounds = createBounds(-180, south, 180, north);
  let widestGapDeg = 0;
  let coveredToLon = easternmostLon - 360;
  let boundsEastLon = easternmostLon;
  for (const { west, east } of extents) {
    if (west - coveredToLon > widestGapDeg) {
      widestGapDeg = west - coveredToLon;
      bounds = [west, south, wrapLongitude(boundsEastLon), north];
    }
    if (east > coveredToLon) {
      coveredToLon = east;
      boundsEastLon = east;
    }
  }
  return bounds;
}

/** Counts the edges of `ring` that cross the meridian of `point` to the north of it. */
function countCrossings(ring: readonly Position[], point: Coordinate): number {
  const { lat, lon } = point;
  let crossingCount = 0;
  let startX = wrapLongitude(getVertex(ring, 0)[0] - lon);
  for (let index = 1; index < ring.length; index++) {
    const end = getVertex(ring, index);
    const endX = wrapLongitude(end[0] - lon);
    // A change of sign over more than 180° is a crossing of the opposite meridian.
    if (startX > 0 !== endX > 0 && Math.abs(endX - startX) < 180) {
      const startLat = getVertex(ring, index - 1)[1];
      const crossingLat = startLat + ((end[1] - startLat) * startX) / (startX - endX);
      if (crossingLat > lat) crossingCount += 1;
    }
    startX = endX;
  }
  return crossingCount;
}

/** Returns true when `coordinate` is inside a polygon of `geometry` and outside its holes. */
export function containsPoint(geometry: MultiPolygon, coordinate: Coordinate): boolean {
  return geometry.coordinates.some(
    (rings) => rings.reduce((count, ring) => count + countCrossings(ring, coordinate), 0) % 2 === 1,
  );
}

/**
 * Returns the point on the edges of `geometry`, holes included, that is nearest to `coordinate`.
 * Edges are compared in an equirectangular projection centred on `coordinate`.
 */
export function findNearestPoint(geometry: MultiPolygon, coordinate: Coordinate): Coordinate {
  const { lat, lon } = coordinate;
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearestX = 0;
  let nearestY = 0;
  let minSquaredDistance = Infinity;
  for (const ring of geometry.coordinates.flat()) {
    let start = getVertex(ring, 0);
    for (let index = 1; index < ring.length; index++) {
      const end = getVertex(ring, index);
      const startX = wrapLongitude(start[0] - lon) * lonScale;
      const startY = start[1] - lat;
      const edgeX = wrapLongitude(end[0] - start[0]) * lonScale;
      const edgeY = end[1] - start[1];
      // NaN for an edge of zero length, which the comparisons below turn into 0.
      const projection = -(startX * edgeX + startY * edgeY) / (edgeX * edgeX + edgeY * edgeY);
      const fraction = projection > 1 ? 1 : projection > 0 ? projection : 0;
      const x = startX + fraction * edgeX;
      const y = startY + fraction * edgeY;
      if (x * x + y * y < minSquaredDistance) {
        minSquaredDistance = x * x + y * y;
        nearestX = x;
        nearestY = y;
      }
      start = end;
    }
  }
  return { lat: lat + nearestY, lon: wrapLongitude(lon + nearestX / lonScale) };
}
