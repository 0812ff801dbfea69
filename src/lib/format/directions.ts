import { normalizeBearing } from "../geo/sphere";

const COMPASS_POINTS = [
  { abbreviation: "N", name: "north" },
  { abbreviation: "NE", name: "north-east" },
  { abbreviation: "E", name: "east" },
  { abbreviation: "SE", name: "south-east" },
  { abbreviation: "S", name: "south" },
  { abbreviation: "SW", name: "south-west" },
  { abbreviation: "W", name: "west" },
  { abbreviation: "NW", name: "north-west" },
] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Returns the nearest of the eight compass points to `bearingDeg`. */
export function getCompassPoint(bearingDeg: number): CompassPoint {
  // A bearing above 337.5° rounds to index 8, which is north.
  return COMPASS_POINTS[Math.round(normalizeBearing(bearingDeg) / 45)] ?? COMPASS_POINTS[0];
}
