import type { Coordinate } from "./geo";

export type SpacecraftGroup = "station" | "visiting" | "bright" | "gps" | "starlink";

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
