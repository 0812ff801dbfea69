import type { SatRec } from "satellite.js";

import type { Coordinate } from "./geo";
import type { Timestamp } from "./time";

export type SpacecraftGroup = "station" | "visiting" | "bright" | "gps" | "starlink";

/** The values of CelesTrak's `GROUP` parameter, in download order. */
export const ELEMENT_GROUPS = ["stations", "visual", "gps-ops", "starlink"] as const;

export type ElementGroup = (typeof ELEMENT_GROUPS)[number];

export interface CatalogEntry {
  noradId: number;
  name: string;
  /** Another name to search by, such as "International Space Station" for "ISS". */
  fullName?: string;
  group: SpacecraftGroup;
}

export interface Spacecraft extends CatalogEntry {
  /** The launch designator, such as "1998-067A". */
  designator: string;
  epochAt: Timestamp;
  periodMin: number;
  inclinationDeg: number;
  /** The NORAD id of the station to which this spacecraft is docked. */
  dockedToId?: number;
  /** The SGP4 state, initialised from the OMM record. */
  satrec: SatRec;
}

/**
 * `daylight` includes civil twilight; `shadow` is a dark sky with an unlit spacecraft; `faint` is
 * a spacecraft that the eye cannot see in any sky.
 */
export type PassVisibility = "visible" | "daylight" | "shadow" | "faint";

/** An interval with an elevation of 10° or more. */
export interface Pass {
  noradId: number;
  riseAt: Timestamp;
  peakAt: Timestamp;
  setAt: Timestamp;
  riseAzimuthDeg: number;
  peakAzimuthDeg: number;
  setAzimuthDeg: number;
  peakElevationDeg: number;
  visibility: PassVisibility;
  /** The part of a `visible` pass in which the spacecraft is sunlit against a dark sky. */
  visibleInterval?: { startAt: Timestamp; endAt: Timestamp };
}

export interface SpacecraftPosition extends Coordinate {
  noradId: number;
  name: string;
  group: SpacecraftGroup;
  altitudeKm: number;
  speedKmh: number;
}

/** One Starlink satellite (`count` is 1 and `noradId` is set), or a cluster of `count` of them. */
export interface StarlinkMarker extends Coordinate {
  count: number;
  noradId?: number;
}

/** Lines of `[lon, lat]` positions, split at the antimeridian. */
export interface GroundTrack {
  noradId: number;
  group: SpacecraftGroup;
  ahead: number[][][];
  behind: number[][][];
}
