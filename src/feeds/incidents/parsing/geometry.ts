import type { MultiPolygon, Position } from "geojson";

import { isValidCoordinate } from "../../../lib/geo/sphere";
import type { Coordinate } from "../../../models/geo";
import { readArray, readNumber, readObject } from "./fields";

/** Five decimals are about 1 m; more only enlarge the cache and the map payload. */
const STEPS_PER_DEGREE = 100_000;

/** Converts the two ordinates of a position to `[lon, lat]` in degrees. */
export type Projection = (x: number, y: number) => [lon: number, lat: number];

export const SWAPPED_AXES: Projection = (lat, lon) => [lon, lat];

export interface Shape {
  /** The first point that the agency publishes. */
  point?: Coordinate;
  geometry?: MultiPolygon;
}

/** Returns a coordinate in range. Agencies publish 0, 0 for an unknown position. */
export function readCoordinate(latValue: unknown, lonValue: unknown): Coordinate | undefined {
  const lat = readNumber(latValue);
  const lon = readNumber(lonValue);
  if (lat === undefined || lon === undefined || (lat === 0 && lon === 0)) return undefined;
  return isValidCoordinate({ lat, lon }) ? { lat, lon } : undefined;
}

function readPosition(value: unknown, project?: Projection): Coordinate | undefined {
  const ordinates = readArray(value);
  const position = project
    ? project(readNumber(ordinates[0]) ?? NaN, readNumber(ordinates[1]) ?? NaN)
    : ordinates;
  return readCoordinate(position[1], position[0]);
}

function roundDegrees(valueDeg: number): number {
  return Math.round(valueDeg * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

/** Returns a closed ring of the valid positions, or undefined when fewer than three remain. */
function readRing(value: unknown, project?: Projection): Position[] | undefined {
  const ring: Position[] = [];
  readArray(value).forEach((item) => {
    const vertex = readPosition(item, project);
    if (vertex) ring.push([roundDegrees(vertex.lon), roundDegrees(vertex.lat)]);
  });
  const first = ring[0];
  const last = ring[ring.length - 1];
  if (first && last && (first[0] !== last[0] || first[1] !== last[1])) ring.push([...first]);
  return ring.length >= 4 ? ring : undefined;
}

export function createMultiPolygon(polygons: Position[][][]): MultiPolygon | undefined {
  return polygons.length > 0 ? { type: "MultiPolygon", coordinates: polygons } : undefined;
}

export function joinGeometries(
  geometries: readonly (MultiPolygon | undefined)[],
): MultiPolygon | undefined {
  return createMultiPolygon(geometries.flatMap((geometry) => geometry?.coordinates ?? []));
}

/** Returns the valid `polygons`, each an outer ring followed by its holes. */
export function readPolygons(polygons: unknown[], project?: Projection): MultiPolygon | undefined {
  return createMultiPolygon(
    polygons.flatMap((polygon) => {
      const [outerRing, ...holes] = readArray(polygon).map((ring) => readRing(ring, project));
      return outerRing ? [[outerRing, ...holes.filter((hole) => hole !== undefined)]] : [];
    }),
  );
}

/** Reads a GeoJSON geometry of any nesting. Lines and invalid parts are left out. */
export function readShape(value: unknown, project?: Projection): Shape {
  const { type, coordinates, geometries } = readObject(value);
  if (type === "Point") return { point: readPosition(coordinates, project) };
  if (type === "MultiPoint") return { point: readPosition(readArray(coordinates)[0], project) };
  if (type === "Polygon") return { geometry: readPolygons([coordinates], project) };
  if (type === "MultiPolygon") return { geometry: readPolygons(readArray(coordinates), project) };
  const shapes = readArray(geometries).map((member) => readShape(member, project));
  return {
    point: shapes.find((shape) => shape.point)?.point,
    geometry: joinGeometries(shapes.map((shape) => shape.geometry)),
  };
}
