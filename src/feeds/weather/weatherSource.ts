import { z } from "zod";

import { roundCoordinate } from "../../lib/geo/sphere";
import type { Coordinate } from "../../models/geo";
import { SECOND_MS, type Timestamp } from "../../models/time";
import type { Weather } from "../../models/weather";
import type { FeedDependencies, FeedSource } from "../FeedSource";
import { parseJsonBody } from "../parseJsonBody";

/** The licence requires a link to this page beside the displayed weather. */
export const OPEN_METEO_URL = "https://open-meteo.com/";

/** The provider logs request coordinates, so they are rounded to this step. */
export const WEATHER_GRID_STEP_DEG = 0.1;

const FORECAST_URL = "https://api.open-meteo.com/v1/forecast";
const TIMEOUT_MS = 10 * SECOND_MS;

// The provider sends null for a value that its model lacks.
const optionalNumberSchema = z.number().optional().catch(undefined);

const currentSchema = z.object({
  temperature_2m: optionalNumberSchema,
  wind_speed_10m: optionalNumberSchema,
  wind_direction_10m: optionalNumberSchema,
  weather_code: optionalNumberSchema,
  is_day: optionalNumberSchema,
});

const bodySchema = z.object({
  current: currentSchema.refine(
    (current) => (current.temperature_2m ?? current.wind_speed_10m) !== undefined,
    "Expected temperature_2m or wind_speed_10m",
  ),
});

const VARIABLE_NAMES = Object.keys(currentSchema.shape).join(",");

export interface WeatherQuery {
  point: Coordinate;
  nowMs: Timestamp;
}

export type WeatherSource = FeedSource<WeatherQuery, Weather>;

export function createWeatherSource({ httpClient }: FeedDependencies): WeatherSource {
  return {
    async fetch({ point, nowMs }) {
      const { lat, lon } = roundCoordinate(point, WEATHER_GRID_STEP_DEG);
      const url = `${FORECAST_URL}?latitude=${lat}&longitude=${lon}&current=${VARIABLE_NAMES}`;
      const body = await httpClient.getText({ url, timeoutMs: TIMEOUT_MS });
      const { current } = parseJsonBody(body, bodySchema, url);
      return {
        lat: point.lat,
        lon: point.lon,
        tempC: current.temperature_2m,
        windKmh: current.wind_speed_10m,
        windDirDeg: current.wind_direction_10m,
        conditionCode: current.weather_code,
        isDay: current.is_day !== 0,
        fetchedAt: nowMs,
      };
    },
  };
}
