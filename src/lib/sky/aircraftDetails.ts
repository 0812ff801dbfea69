import type { Aircraft } from "../../models/aircraft";
import type { UnitSystem } from "../../models/settings";
import { getSquawkMeaning } from "../aircraft/squawks";
import { getCompassPoint } from "../format/directions";
import { formatInteger, MISSING_VALUE } from "../format/quantities";
import { normalizeBearing } from "../geo/sphere";
import { METERS_PER_FOOT } from "../units";
import { isAirborne } from "./overhead";

// Transponders report the rate in steps of 64 ft/min, and level flight varies by a few steps.
const MIN_TREND_RATE_FPM = 250;
const PHOTO_SITE_URL = "https://www.planespotters.net";

export type VerticalTrend = "climbing" | "descending" | "level";

export function getVerticalTrend(aircraft: Aircraft): VerticalTrend | undefined {
  const { verticalRateFpm } = aircraft;
  if (verticalRateFpm === undefined || !isAirborne(aircraft)) return undefined;
  if (Math.abs(verticalRateFpm) < MIN_TREND_RATE_FPM) return "level";
  return verticalRateFpm > 0 ? "climbing" : "descending";
}

/** Returns "+1,200 ft/min" or "−366 m/min". */
export function formatVerticalRate(verticalRateFpm: number | undefined, units: UnitSystem): string {
  if (verticalRateFpm === undefined) return MISSING_VALUE;
  const rate = Math.round(verticalRateFpm * (units === "metric" ? METERS_PER_FOOT : 1));
  return `${rate > 0 ? "+" : ""}${formatInteger(rate)} ${units === "metric" ? "m" : "ft"}/min`;
}

/** Returns "87° E". */
export function formatHeading(headingDeg: number | undefined): string {
  if (headingDeg === undefined) return MISSING_VALUE;
  return `${normalizeBearing(Math.round(headingDeg))}° ${getCompassPoint(headingDeg).abbreviation}`;
}

/** Returns "1200", or an emergency code with its meaning: "7700 · General emergency". */
export function formatSquawk(squawk: string | undefined): string {
  return [squawk ?? MISSING_VALUE, getSquawkMeaning(squawk)].filter(Boolean).join(" · ");
}

/** Returns "Airbus A380-800", or the type code when the model is unknown. */
export function getTypeName({ manufacturer, model, typeCode }: Aircraft): string | undefined {
  return model === undefined ? typeCode : [manufacturer, model].filter(Boolean).join(" ");
}

/** Returns the photo search for this airframe. A non-ICAO address (`~`) identifies none. */
export function getPhotoSearchUrl({ registration, hex }: Aircraft): string | undefined {
  if (registration) return `${PHOTO_SITE_URL}/photos/reg/${encodeURIComponent(registration)}`;
  if (hex.startsWith("~")) return undefined;
  return `${PHOTO_SITE_URL}/hex/${encodeURIComponent(hex.toUpperCase())}`;
}
