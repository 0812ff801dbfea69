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

export interface CameraPose {
  center: Coordinate;
  zoom: number;
  pitchDeg: number;
  bearingDeg: number;
}

/** The heights that overlays cover, in points. The camera's centre is midway between them. */
export interface MapPadding {
  top: number;
  bottom: number;
}

export interface MapFrame {
  width: number;
  height: number;
  padding: MapPadding;
}

/** An instruction to the map. An omitted field keeps its current value. */
export interface CameraMove extends Partial<CameraPose> {
  padding: MapPadding;
  /** 0 moves the camera at once. */
  durationMs: number;
  curve: "ease" | "fly" | "linear";
}
