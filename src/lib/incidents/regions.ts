import { GLOBE_ZOOM_THRESHOLD } from "../../models/camera";
import type { BoundingBox, Coordinate, Viewport } from "../../models/geo";
import { containsCoordinate, getLongitudeSpanDeg, intersectsBounds } from "../geo/bounds";

// A tilted camera can see this far above the globe threshold.
const MAX_REGIONAL_VIEW_SPAN_DEG = 60;

/** A feed's regions; undefined for a worldwide feed. */
type Regions = readonly BoundingBox[] | undefined;

export function coversCoordinate(regions: Regions, coordinate: Coordinate): boolean {
  return regions?.some((region) => containsCoordinate(region, coordinate)) ?? true;
}

export function overlapsBounds(regions: Regions, bounds: BoundingBox): boolean {
  return regions?.some((region) => intersectsBounds(region, bounds)) ?? true;
}

/**
 * Returns true when `viewport` is a reason to download the feed of `regions`. The globe selects
 * no region, and a very wide view only the one at its centre.
 */
export function isSelectedByViewport(regions: Regions, viewport: Viewport | undefined): boolean {
  if (!regions) return true;
  if (!viewport || viewport.zoom < GLOBE_ZOOM_THRESHOLD) return false;
  return getLongitudeSpanDeg(viewport.bounds) > MAX_REGIONAL_VIEW_SPAN_DEG
    ? coversCoordinate(regions, viewport.center)
    : overlapsBounds(regions, viewport.bounds);
}
