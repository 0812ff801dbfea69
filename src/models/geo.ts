import type { Timestamp } from "./time";

/** WGS 84 degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

/** Degrees. `west` is greater than `east` when the box crosses the antimeridian. */
export type BoundingBox = readonly [west: number, south: number, east: number, north: number];

export interface ElevatedCoordinate extends Coordinate {
  /** Height above the ellipsoid. A point without one counts as being at sea level. */
  altitudeM?: number;
}

export interface UserPosition extends ElevatedCoordinate {
  measuredAt: Timestamp;
}

export interface Viewport {
  center: Coordinate;
  zoom: number;
  bounds: BoundingBox;
  /** The compass direction at the top of the screen; north when absent. */
  bearingDeg?: number;
}

/** A direction from an observer: azimuth clockwise from true north, elevation above the horizon. */
export interface LookAngles {
  azimuthDeg: number;
  elevationDeg: number;
}
