import type { Coordinate } from "../../models/geo";
import type { UnitSystem } from "../../models/settings";
import { KM_PER_MILE, KM_PER_NAUTICAL_MILE, METERS_PER_FOOT } from "../units";

export const MISSING_VALUE = "—";

/** Rounds `value` and groups its thousands. `Intl.NumberFormat` is a native call on Hermes. */
export function formatInteger(value: number): string {
  const rounded = Math.round(value);
  const digits = String(Math.abs(rounded)).replace(/\B(?=(\d{3})+$)/g, ",");
  return rounded < 0 ? `−${digits}` : digits;
}

/** Returns "1 incident" or "1,200 incidents". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatDistance(distanceKm: number, units: UnitSystem): string {
  const value = units === "metric" ? distanceKm : distanceKm / KM_PER_MILE;
  const text = value < 9.95 ? value.toFixed(1) : formatInteger(value);
  return `${text} ${units === "metric" ? "km" : "mi"}`;
}

export function formatAltitude(
  altitudeFt: number | "ground" | undefined,
  units: UnitSystem,
): string {
  if (altitudeFt === undefined) return MISSING_VALUE;
  if (altitudeFt === "ground") return "On ground";
  return units === "metric"
    ? `${formatInteger(altitudeFt * METERS_PER_FOOT)} m`
    : `${formatInteger(altitudeFt)} ft`;
}

export function formatSpeed(speedKt: number | undefined, units: UnitSystem): string {
  if (speedKt === undefined) return MISSING_VALUE;
  return units === "metric"
    ? `${formatInteger(speedKt * KM_PER_NAUTICAL_MILE)} km/h`
    : `${formatInteger(speedKt)} kt`;
}

/** Returns "33.87° S, 151.21° E". */
export function formatCoordinate({ lat, lon }: Coordinate, decimalCount = 2): string {
  const latText = `${Math.abs(lat).toFixed(decimalCount)}° ${lat < 0 ? "S" : "N"}`;
  const lonText = `${Math.abs(lon).toFixed(decimalCount)}° ${lon < 0 ? "W" : "E"}`;
  return `${latText}, ${lonText}`;
}
