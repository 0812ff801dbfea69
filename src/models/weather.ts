import type { Coordinate } from "./geo";
import type { Timestamp } from "./time";

/** `lat` and `lon` are the requested point. */
export interface Weather extends Coordinate {
  tempC?: number;
  windKmh?: number;
  /** The direction from which the wind blows. */
  windDirDeg?: number;
  /** WMO weather interpretation code. */
  conditionCode?: number;
  isDay: boolean;
  fetchedAt: Timestamp;
}
