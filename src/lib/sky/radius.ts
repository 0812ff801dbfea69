import type { UnitSystem } from "../../models/settings";
import { KM_PER_MILE } from "../units";

export const OVERHEAD_RADII_KM = [5, 10, 25, 50, 100] as const;

/** Returns "25 km" or "16 mi". */
export function formatRadius(radiusKm: number, units: UnitSystem): string {
  return units === "metric" ? `${radiusKm} km` : `${Math.round(radiusKm / KM_PER_MILE)} mi`;
}
