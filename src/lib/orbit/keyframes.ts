import type { Spacecraft } from "../../models/spacecraft";
import { SECOND_MS, type Timestamp } from "../../models/time";
import { propagateOrbit } from "./propagation";
import type { Vector } from "./vectors";
import { getSubPoint } from "./wgs84";

// The interpolation error grows with the square of this interval, and reaches 0.5 km at 60 s.
const KEYFRAME_INTERVAL_SECONDS = 55;
const KEYFRAME_INTERVAL_MS = KEYFRAME_INTERVAL_SECONDS * SECOND_MS;

/**
 * The straight path of a sub-point between two SGP4 keyframes. `x`, `y` and `z` are the unit
 * vector at `endAt`; the poles and the antimeridian need no special case in that form.
 */
export interface Segment extends Vector {
  spacecraft: Spacecraft;
  /** False while SGP4 gives no plausible position for one of the keyframes. */
  isInOrbit: boolean;
  endAt: Timestamp;
  xPerMs: number;
  yPerMs: number;
  zPerMs: number;
}

function computeKeyframe(spacecraft: Spacecraft, nowMs: Timestamp): Vector | undefined {
  const state = propagateOrbit(spacecraft, nowMs);
  return state && getSubPoint(state.positionKm);
}

/** Moves the end of `segment` forward by `durationMs`; its previous end becomes its start. */
function extendSegment(segment: Segment, durationMs: number): void {
  const { spacecraft } = segment;
  const start = segment.isInOrbit ? segment : computeKeyframe(spacecraft, segment.endAt);
  segment.endAt += durationMs;
  const end = start && computeKeyframe(spacecraft, segment.endAt);
  segment.isInOrbit = end !== undefined;
  if (!start || !end) return;
  segment.xPerMs = (end.x - start.x) / durationMs;
  segment.yPerMs = (end.y - start.y) / durationMs;
  segment.zPerMs = (end.z - start.z) / durationMs;
  segment.x = end.x;
  segment.y = end.y;
  segment.z = end.z;
}

/** `index` staggers the first keyframe, so that each second renews an equal share of segments. */
export function createSegment(spacecraft: Spacecraft, index: number, nowMs: Timestamp): Segment {
  const segment = {
    spacecraft,
    isInOrbit: false,
    endAt: nowMs,
    x: 0,
    y: 0,
    z: 0,
    xPerMs: 0,
    yPerMs: 0,
    zPerMs: 0,
  };
  extendSegment(segment, ((index % KEYFRAME_INTERVAL_SECONDS) + 1) * SECOND_MS);
  return segment;
}

/** Extends, in place, each segment that ended before `nowMs`. */
export function renewSegments(segments: readonly Segment[], nowMs: Timestamp): void {
  for (const segment of segments) {
    while (segment.endAt < nowMs) extendSegment(segment, KEYFRAME_INTERVAL_MS);
  }
}

export function interpolateSegment(segment: Segment, nowMs: Timestamp): Vector {
  const offsetMs = nowMs - segment.endAt;
  return {
    x: segment.x + segment.xPerMs * offsetMs,
    y: segment.y + segment.yPerMs * offsetMs,
    z: segment.z + segment.zPerMs * offsetMs,
  };
}
