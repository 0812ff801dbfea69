import type { Coordinate } from "../../models/geo";
import { HOUR_MS, MINUTE_MS, type Timestamp } from "../../models/time";
import type { Weather } from "../../models/weather";
import { getDistanceKm } from "../geo/sphere";
import { hasIntervalElapsed } from "../time";

const VALID_RADIUS_KM = 20;
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_AGE_MS = HOUR_MS;

/** Returns true when `weather` is near enough to `point`, and recent enough, to be displayed. */
export function isWeatherValid(weather: Weather, point: Coordinate, nowMs: Timestamp): boolean {
  return (
    getDistanceKm(weather, point) <= VALID_RADIUS_KM &&
    !hasIntervalElapsed(weather.fetchedAt, MAX_AGE_MS, nowMs)
  );
}

export function isWeatherRefreshDue(weather: Weather, nowMs: Timestamp): boolean {
  return hasIntervalElapsed(weather.fetchedAt, REFRESH_INTERVAL_MS, nowMs);
}
