import type { Coordinate } from "../../models/geo";
import type { SavedLocation } from "../../models/settings";
import { createPoint, createShape, EMPTY_SHAPE, type Shape } from "./features";

export function buildUserShape(userPosition: Coordinate | undefined): Shape {
  return userPosition ? createShape([createPoint(userPosition, {})]) : EMPTY_SHAPE;
}

export function buildSavedLocationShape(savedLocations: readonly SavedLocation[]): Shape {
  return createShape(
    savedLocations.map((location) => createPoint(location, { label: location.name })),
  );
}
