import type { Viewport } from "../../models/geo";
import type { StarlinkMarker } from "../../models/spacecraft";
import type { Timestamp } from "../../models/time";
import { getLongitudeSpanDeg, getViewRadiusKm } from "../geo/bounds";
import { EARTH_RADIUS_KM } from "../geo/sphere";
import { interpolateSegment, type Segment } from "./keyframes";
import { convertToCoordinate, convertToUnitVector, type Vector } from "./vectors";

/** Above this zoom a view rarely contains a satellite, so Starlink is not propagated. */
export const STARLINK_MAX_ZOOM = 7;
// Below this zoom one swipe turns the globe to its far side, so markers cover all of it.
const WHOLE_GLOBE_MAX_ZOOM = 2.5;
// A cubic grid with edge e cuts a surface of area a into about 1.5 a / e² cells.
const CELLS_PER_SQUARED_EDGE = 1.5;
const GRID_SCALE_STEP = 0.85;
// Bounds the grid's memory when a small view contains a dense train of new satellites.
const MAX_GRID_SCALE = 40;

/** The part of the unit sphere whose dot product with `center` is at least `minCosine`. */
interface SphericalCap {
  center: Vector;
  minCosine: number;
}

interface Cluster {
  firstMember: Segment;
  count: number;
}

function getViewCap(viewport: Viewport): SphericalCap | undefined {
  const { center, bounds, zoom } = viewport;
  if (zoom < WHOLE_GLOBE_MAX_ZOOM) return undefined;
  // The corners of a box that surrounds a pole are not its farthest points.
  const minCosine =
    getLongitudeSpanDeg(bounds) > 180 ? 0 : Math.cos(getViewRadiusKm(viewport) / EARTH_RADIUS_KM);
  return { center: convertToUnitVector(center), minCosine };
}

// This function and the next run for every satellite each second. They repeat the arithmetic of
// `interpolateSegment` because a call and a vector per satellite would triple their cost.
function listSegmentsInCap(
  segments: readonly Segment[],
  { center: { x, y, z }, minCosine }: SphericalCap,
  nowMs: Timestamp,
): Segment[] {
  const segmentsInCap: Segment[] = [];
  for (const segment of segments) {
    const endCosine = segment.x * x + segment.y * y + segment.z * z;
    const cosinePerMs = segment.xPerMs * x + segment.yPerMs * y + segment.zPerMs * z;
    if (endCosine + cosinePerMs * (nowMs - segment.endAt) >= minCosine) segmentsInCap.push(segment);
  }
  return segmentsInCap;
}

/** Groups by a cubic grid of `gridScale` cells per Earth radius, which needs no trigonometry. */
function groupByCell(segments: readonly Segment[], gridScale: number, nowMs: Timestamp): Cluster[] {
  const cellsPerAxis = Math.ceil(2 * gridScale) + 1;
  const clusterByCell = new Array<Cluster | undefined>(cellsPerAxis ** 3);
  const clusters: Cluster[] = [];
  for (const segment of segments) {
    if (!segment.isInOrbit) continue;
    const offsetMs = nowMs - segment.endAt;
    const column = ((segment.x + segment.xPerMs * offsetMs + 1) * gridScale) | 0;
    const row = ((segment.y + segment.yPerMs * offsetMs + 1) * gridScale) | 0;
    const layer = ((segment.z + segment.zPerMs * offsetMs + 1) * gridScale) | 0;
    const cell = (layer * cellsPerAxis + row) * cellsPerAxis + column;
    let cluster = clusterByCell[cell];
    if (!cluster) {
      cluster = { firstMember: segment, count: 0 };
      clusterByCell[cell] = cluster;
      clusters.push(cluster);
    }
    cluster.count += 1;
  }
  return clusters;
}

function clusterSegments(
  segments: readonly Segment[],
  capArea: number,
  maxCount: number,
  nowMs: Timestamp,
): Cluster[] {
  if (segments.length <= maxCount) {
    return segments
      .filter((segment) => segment.isInOrbit)
      .map((firstMember) => ({ firstMember, count: 1 }));
  }
  // A whole number keeps the grid, and so the clusters, unchanged during a small pan.
  const fittingScale = Math.floor(Math.sqrt(maxCount / (CELLS_PER_SQUARED_EDGE * capArea)));
  let gridScale = Math.min(MAX_GRID_SCALE, fittingScale);
  let clusters = groupByCell(segments, gridScale, nowMs);
  while (clusters.length > maxCount) {
    gridScale *= GRID_SCALE_STEP;
    clusters = groupByCell(segments, gridScale, nowMs);
  }
  return clusters;
}

/**
 * Returns at most `maxCount` markers for `viewport`: single satellites when they fit, otherwise
 * clusters. A cluster is drawn at one of its members, so it moves like a satellite and the grid
 * does not show.
 */
export function listStarlinkMarkers(
  segments: readonly Segment[],
  viewport: Viewport,
  maxCount: number,
  nowMs: Timestamp,
): StarlinkMarker[] {
  if (maxCount < 1) return [];
  const cap = getViewCap(viewport);
  const segmentsInView = cap ? listSegmentsInCap(segments, cap, nowMs) : segments;
  const capArea = 2 * Math.PI * (1 - (cap?.minCosine ?? -1));
  return clusterSegments(segmentsInView, capArea, maxCount, nowMs).map(({ firstMember, count }) => {
    const { lat, lon } = convertToCoordinate(interpolateSegment(firstMember, nowMs));
    return { lat, lon, count, noradId: count === 1 ? firstMember.spacecraft.noradId : undefined };
  });
}
