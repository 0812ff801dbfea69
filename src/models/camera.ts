import type { Coordinate } from "./geo";

/** Below this zoom the map shows the globe and its spacecraft. */
export const GLOBE_ZOOM_THRESHOLD = 3.5;

/** An omitted field keeps its current value. */
export interface CameraTarget {
  center: Coordinate;
  zoom?: number;
  pitchDeg?: number;
  bearingDeg?: number;
}

export type MapStatus = "loading" | "ready" | "unreachable" | "no-token";

/** The whole Earth fits the width of a phone. */
export const GLOBE_ZOOM = 1;

/** The 25 km alert radius fits the width of a phone. */
export const LOCAL_ZOOM = 8.6;
