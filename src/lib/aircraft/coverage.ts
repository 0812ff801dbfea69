import type { CoverageCircle } from "../../models/aircraft";
import { GLOBE_ZOOM_THRESHOLD } from "../../models/camera";
import type { Coordinate, Viewport } from "../../models/geo";
import { getViewRadiusKm } from "../geo/bounds";
import { getDistanceKm, roundCoordinate } from "../geo/sphere";
import { KM_PER_NAUTICAL_MILE } from "../units";

export const MAX_RADIUS_NM = 250;
const CENTER_STEP_DEG = 0.5;
// Rounding to 0.5° moves a centre by at most 21.3 NM.
const CENTER_MARGIN_NM = 22;
const RADIUS_STEP_NM = 10;
// Up to this radius, one wider circle costs less than a second request.
const MAX_MERGED_RADIUS_NM = 100;

function getDistanceNm(from: Coordinate, to: Coordinate): number {
  return getDistanceKm(from, to) / KM_PER_NAUTICAL_MILE;
}

function roundUpRadius(radiusNm: number): number {
  return Math.min(MAX_RADIUS_NM, Math.ceil(radiusNm / RADIUS_STEP_NM) * RADIUS_STEP_NM);
}

/** Returns a circle that contains `radiusKm` around `center` and does not reveal `center`. */
export function createCoveringCircle(center: Coordinate, radiusKm: number): CoverageCircle {
  return {
    center: roundCoordinate(center, CENTER_STEP_DEG),
    radiusNm: roundUpRadius(radiusKm / KM_PER_NAUTICAL_MILE + CENTER_MARGIN_NM),
  };
}

export function isWiderThanCoverage(viewport: Viewport): boolean {
  return (
    viewport.zoom < GLOBE_ZOOM_THRESHOLD ||
    getViewRadiusKm(viewport) / KM_PER_NAUTICAL_MILE + CENTER_MARGIN_NM > MAX_RADIUS_NM
  );
}

export function containsCircle(outer: CoverageCircle, inner: CoverageCircle): boolean {
  return getDistanceNm(outer.center, inner.center) + inner.radiusNm <= outer.radiusNm;
}

/** Returns `circle` widened to contain `other`, or undefined when two requests cost less. */
export function mergeCircles(
  circle: CoverageCircle,
  other: CoverageCircle,
): CoverageCircle | undefined {
  if (containsCircle(circle, other)) return circle;
  const radiusNm = getDistanceNm(circle.center, other.center) + other.radiusNm;
  return radiusNm <= MAX_MERGED_RADIUS_NM
    ? { center: circle.center, radiusNm: roundUpRadius(radiusNm) }
    : undefined;
}
