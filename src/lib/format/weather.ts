import type { UnitSystem } from "../../models/settings";
import type { Weather } from "../../models/weather";
import { KM_PER_NAUTICAL_MILE } from "../units";
import { getCondition } from "../weather/conditions";
import { getCompassPoint } from "./directions";
import { formatInteger, formatSpeed, MISSING_VALUE } from "./quantities";

export function formatTemperature(tempC: number | undefined, units: UnitSystem): string {
  if (tempC === undefined) return MISSING_VALUE;
  return units === "metric" ? `${formatInteger(tempC)}°C` : `${formatInteger(tempC * 1.8 + 32)}°F`;
}

/** Returns "18 km/h NE", which names the direction from which the wind blows. */
export function formatWind({ windKmh, windDirDeg }: Weather, units: UnitSystem): string {
  if (windKmh === undefined) return MISSING_VALUE;
  const speed = formatWindSpeed(windKmh, units);
  return windDirDeg === undefined ? speed : `${speed} ${getCompassPoint(windDirDeg).abbreviation}`;
}

/** Returns the known values as one phrase for a screen reader. */
export function describeWeather(weather: Weather, units: UnitSystem): string {
  const { tempC, windKmh, windDirDeg, conditionCode } = weather;
  const origin = windDirDeg === undefined ? "" : ` from the ${getCompassPoint(windDirDeg).name}`;
  const phrases = [
    getCondition(conditionCode)?.label,
    tempC !== undefined && formatTemperature(tempC, units),
    windKmh !== undefined && `wind ${formatWindSpeed(windKmh, units)}${origin}`,
  ];
  return phrases.filter(Boolean).join(", ");
}

function formatWindSpeed(windKmh: number, units: UnitSystem): string {
  return formatSpeed(windKmh / KM_PER_NAUTICAL_MILE, units);
}
