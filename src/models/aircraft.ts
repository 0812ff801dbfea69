import type { Coordinate } from "./geo";
import type { Timestamp } from "./time";

export const SILHOUETTES = [
  "narrow-body",
  "wide-body",
  "four-engine",
  "turboprop",
  "business-jet",
  "light",
  "helicopter",
  "fighter",
  "glider",
] as const;

export type Silhouette = (typeof SILHOUETTES)[number];

export interface Aircraft extends Coordinate {
  /** ICAO address in lower case. A leading `~` marks a non-ICAO address. */
  hex: string;
  callsign?: string;
  registration?: string;
  typeCode?: string;
  manufacturer?: string;
  model?: string;
  operator?: string;
  silhouette: Silhouette;
  altitudeFt?: number | "ground";
  groundSpeedKt?: number;
  verticalRateFpm?: number;
  headingDeg?: number;
  squawk?: string;
  isMilitary: boolean;
  isEmergency: boolean;
  /** Time of the position, not of the last message. */
  seenAt: Timestamp;
}

export interface TrailPoint extends Coordinate {
  altitudeFt?: number | "ground";
  seenAt: Timestamp;
}

/** The circle that one point query covers. */
export interface CoverageCircle {
  center: Coordinate;
  radiusNm: number;
}
