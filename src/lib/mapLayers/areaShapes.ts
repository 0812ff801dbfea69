import type { MultiPolygon, Position } from "geojson";

import type { BoundingBox } from "../../models/geo";
import type { Incident } from "../../models/incident";
import { getLongitudeSpanDeg, intersectsBounds } from "../geo/bounds";
import { sortMostSevereFirst } from "../incidents/ordering";
import type { DrawRegion } from "./drawRegion";
import { createFeature, createShape, type Shape } from "./features";
import { getWorldSize } from "./projection";

/** An area narrower than this, in points, is hidden by its own marker. */
const MIN_AREA_SIZE = 8;
/** Vertices that are closer than this, in points, are merged. */
const VERTEX_SPACING = 1.5;
const MIN_RING_LENGTH = 4;
/** An area this wide, in degrees, is a whole district or state. */
const MIN_DISTRICT_EXTENT_DEG = 1.5;

// A pan at one zoom reuses each outline. Entries are released with their incidents.
const outlineCache = new WeakMap<MultiPolygon, { spacingDeg: number; outline: MultiPolygon }>();

function thinRing(ring: Position[], spacingDeg: number): Position[] {
  const lastIndex = ring.length - 1;
  let keptLon = Infinity;
  let keptLat = Infinity;
  return ring.filter((position, index) => {
    const lon = position[0] ?? 0;
    const lat = position[1] ?? 0;
    const isNear = Math.abs(lon - keptLon) < spacingDeg && Math.abs(lat - keptLat) < spacingDeg;
    if (isNear && index < lastIndex) return false;
    keptLon = lon;
    keptLat = lat;
    return true;
  });
}

function thinPolygon(rings: Position[][], spacingDeg: number): Position[][] {
  const [outerRing, ...holes] = rings.map((ring) => thinRing(ring, spacingDeg));
  if (!outerRing || outerRing.length < MIN_RING_LENGTH) return [];
  return [outerRing, ...holes.filter((hole) => hole.length >= MIN_RING_LENGTH)];
}

function getOutline(geometry: MultiPolygon, spacingDeg: number): MultiPolygon {
  const cached = outlineCache.get(geometry);
  if (cached?.spacingDeg === spacingDeg) return cached.outline;
  const coordinates = geometry.coordinates
    .map((rings) => thinPolygon(rings, spacingDeg))
    .filter((rings) => rings.length > 0);
  const outline: MultiPolygon = { type: "MultiPolygon", coordinates };
  outlineCache.set(geometry, { spacingDeg, outline });
  return outline;
}

function getExtentDeg(bounds: BoundingBox): number {
  return Math.max(getLongitudeSpanDeg(bounds), bounds[3] - bounds[1]);
}

/** Returns the areas in `region` at the detail that its zoom can show, the most severe last. */
export function buildAreaShape(incidents: readonly Incident[], region: DrawRegion): Shape {
  const degreesPerPoint = 360 / getWorldSize(region.zoom);
  const visibleIncidents = incidents.filter(
    ({ bounds }) =>
      bounds !== undefined &&
      intersectsBounds(bounds, region.bounds) &&
      getExtentDeg(bounds) >= MIN_AREA_SIZE * degreesPerPoint,
  );
  return createShape(
    sortMostSevereFirst(visibleIncidents)
      .reverse()
      .flatMap(({ id, geometry, bounds, category, severity }) => {
        const outline = geometry && getOutline(geometry, VERTEX_SPACING * degreesPerPoint);
        if (!outline?.coordinates.length) return [];
        const isDistrict = bounds !== undefined && getExtentDeg(bounds) >= MIN_DISTRICT_EXTENT_DEG;
        return createFeature(outline, { incidentId: id, category, severity, isDistrict });
      }),
  );
}
