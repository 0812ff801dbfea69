import { z } from "zod";

import { WEATHER_GRID_STEP_DEG } from "../feeds/weather/weatherSource";
import { getDistanceKm, roundCoordinate } from "../lib/geo/sphere";
import { coordinateSchema } from "../lib/schemas";
import { hasIntervalElapsed } from "../lib/time";
import { isWeatherRefreshDue, isWeatherValid } from "../lib/weather/validity";
import type { Coordinate } from "../models/geo";
import { MINUTE_MS, SECOND_MS, type Timestamp } from "../models/time";
import { createStoredValue } from "../services/storedValue";
import type { Poller, PollerContext } from "./Poller";

const MIN_REQUEST_INTERVAL_MS = 3 * SECOND_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

// A request waits until the map centre has stayed within this radius for this long. A camera that
// follows an aircraft meets the condition; one that pans, or follows a spacecraft, does not.
// The delay exceeds the 2 s between the viewports of a camera that keeps moving.
const DEBOUNCE_RADIUS_KM = 3;
const DEBOUNCE_DELAY_MS = 2.5 * SECOND_MS;

const weatherSchema = coordinateSchema.extend({
  tempC: z.number().optional(),
  windKmh: z.number().optional(),
  windDirDeg: z.number().optional(),
  conditionCode: z.number().optional(),
  isDay: z.boolean(),
  fetchedAt: z.number(),
});

export function createWeatherPoller({ services, stores }: PollerContext): Poller {
  const storedWeather = createStoredValue({
    storage: services.storage,
    key: "weather",
    version: 1,
    schema: weatherSchema,
  });
  let lastAttemptAt: Timestamp | undefined;
  let lastCameraMove: { center: Coordinate; movedAt: Timestamp } | undefined;

  function recordCameraMove(center: Coordinate | undefined): void {
    if (!center) return;
    if (!lastCameraMove || getDistanceKm(lastCameraMove.center, center) > DEBOUNCE_RADIUS_KM) {
      lastCameraMove = { center, movedAt: Date.now() };
    }
  }

  function getPoint(): Coordinate | undefined {
    return stores.map.getState().viewport?.center ?? stores.location.getState().position;
  }

  function isEnabled(): boolean {
    return (
      stores.settings.getState().settings.layers.weather &&
      stores.map.getState().isVisible &&
      stores.device.getState().isOnline
    );
  }

  function isRequestAllowed(nowMs: Timestamp): boolean {
    if (lastAttemptAt === undefined) return true;
    const { hasFailed } = stores.weather.getState();
    const intervalMs = hasFailed ? RETRY_INTERVAL_MS : MIN_REQUEST_INTERVAL_MS;
    return (
      hasIntervalElapsed(lastAttemptAt, intervalMs, nowMs) &&
      hasIntervalElapsed(lastCameraMove?.movedAt, DEBOUNCE_DELAY_MS, nowMs)
    );
  }

  function isDue(nowMs: Timestamp): boolean {
    const point = getPoint();
    if (!point || !isEnabled() || !isRequestAllowed(nowMs)) return false;
    const { weather } = stores.weather.getState();
    return (
      !weather || !isWeatherValid(weather, point, nowMs) || isWeatherRefreshDue(weather, nowMs)
    );
  }

  async function refreshWeather(nowMs: Timestamp): Promise<void> {
    const point = getPoint();
    if (!point) return;
    lastAttemptAt = nowMs;
    const weather = await services.feeds.weather.fetch({ point, nowMs }).catch(() => undefined);
    stores.weather.setState({ weather, hasFailed: weather === undefined });
    if (!weather) return;
    // The point can be the user's position, which must not outlast the location permission.
    await storedWeather.write({ ...weather, ...roundCoordinate(point, WEATHER_GRID_STEP_DEG) });
  }

  stores.map.subscribe(({ viewport }) => recordCameraMove(viewport?.center));

  return {
    restore: async () => stores.weather.setState({ weather: await storedWeather.read() }),
    tasks: [{ name: "weather", isDue, run: refreshWeather }],
  };
}
