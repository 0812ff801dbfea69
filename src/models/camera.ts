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
