import type { Feature, FeatureCollection, Geometry, Point } from "geojson";

import type { Coordinate } from "../../models/geo";

/** Flat values only: the native bridges do not return nested properties unchanged. */
export type FeatureProperties = Record<string, string | number | boolean>;

export type Shape = FeatureCollection<Geometry, FeatureProperties>;

export type PointFeature = Feature<Point, FeatureProperties>;

export const EMPTY_SHAPE: Shape = { type: "FeatureCollection", features: [] };

// Five decimals are about 1 m, and make the JSON that crosses to the native map shorter.
const STEPS_PER_DEGREE = 1e5;

/** Returns `EMPTY_SHAPE` for no features, so that a source that stays empty is never updated. */
export function createShape(features: Shape["features"]): Shape {
  return features.length === 0 ? EMPTY_SHAPE : { type: "FeatureCollection", features };
}

export function toPosition(coordinate: Coordinate): number[] {
  return [
    Math.round(coordinate.lon * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    Math.round(coordinate.lat * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  ];
}

export function toCoordinate([lon = 0, lat = 0]: number[]): Coordinate {
  return { lat, lon };
}

export function createFeature<G extends Geometry>(
  geometry: G,
  properties: FeatureProperties,
): Feature<G, FeatureProperties> {
  return { type: "Feature", geometry, properties };
}

export function createPoint(coordinate: Coordinate, properties: FeatureProperties): PointFeature {
  return createFeature({ type: "Point", coordinates: toPosition(coordinate) }, properties);
}
