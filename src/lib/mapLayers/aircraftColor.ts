import type { Aircraft } from "../../models/aircraft";
import { AIRCRAFT_COLORS, ALTITUDE_COLOR_STOPS } from "../../theme/colors";

const ALTITUDE_STEP_FT = 500;
const MAX_ALTITUDE_FT = Math.max(...ALTITUDE_COLOR_STOPS.map((stop) => stop.altitudeFt));

/** Interpolates two `#RRGGBB` colours; a `fraction` of 0 returns `fromColor`. */
function mixColors(fromColor: string, toColor: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const from = parseInt(fromColor.slice(offset, offset + 2), 16);
    const to = parseInt(toColor.slice(offset, offset + 2), 16);
    return Math.round(from + (to - from) * fraction)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("").toUpperCase()}`;
}

function interpolateAltitudeColor(altitudeFt: number): string {
  let lower: { altitudeFt: number; color: string } = ALTITUDE_COLOR_STOPS[0];
  for (const upper of ALTITUDE_COLOR_STOPS) {
    if (altitudeFt < upper.altitudeFt) {
      const fraction = (altitudeFt - lower.altitudeFt) / (upper.altitudeFt - lower.altitudeFt);
      return mixColors(lower.color, upper.color, fraction);
    }
    lower = upper;
  }
  return lower.color;
}

// A table, because the map asks for the colour of every aircraft on each update.
const COLOR_BY_ALTITUDE_STEP = Array.from(
  { length: MAX_ALTITUDE_FT / ALTITUDE_STEP_FT + 1 },
  (_, step) => interpolateAltitudeColor(step * ALTITUDE_STEP_FT),
);

/** Returns a `#RRGGBB` colour. An unknown altitude has the neutral colour of the ground. */
export function getAltitudeColor(altitudeFt: Aircraft["altitudeFt"]): string {
  if (typeof altitudeFt !== "number") return AIRCRAFT_COLORS.ground;
  const clampedFt = Math.min(Math.max(altitudeFt, 0), MAX_ALTITUDE_FT);
  return COLOR_BY_ALTITUDE_STEP[Math.round(clampedFt / ALTITUDE_STEP_FT)] ?? AIRCRAFT_COLORS.ground;
}

/** Returns a `#RRGGBB` colour. Red is reserved for an emergency. */
export function getAircraftColor(
  aircraft: Pick<Aircraft, "altitudeFt" | "isEmergency" | "isMilitary">,
): string {
  if (aircraft.isEmergency) return AIRCRAFT_COLORS.emergency;
  return aircraft.isMilitary ? AIRCRAFT_COLORS.military : getAltitudeColor(aircraft.altitudeFt);
}
