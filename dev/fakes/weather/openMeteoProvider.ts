import { RADIANS_PER_DEGREE } from "../../../src/lib/geo/sphere";
import { HOUR_MS, MINUTE_MS } from "../../../src/models/time";
import type { FakeProvider } from "../FakeProvider";
import { createRandom } from "../random";

const MODEL_INTERVAL_MS = 15 * MINUTE_MS;
const WEATHER_CODES = [0, 1, 2, 2, 3, 61, 80, 95];
const SNOW_CODE = 73;

/** Returns a forecast body in Open-Meteo's format, with `overrides` applied to `current`. */
export function createOpenMeteoBody(overrides: Record<string, unknown> = {}): string {
  return JSON.stringify({
    utc_offset_seconds: 0,
    timezone: "GMT",
    current_units: { temperature_2m: "°C", wind_speed_10m: "km/h", wind_direction_10m: "°" },
    current: {
      interval: 900,
      temperature_2m: 24.3,
      wind_speed_10m: 18.2,
      wind_direction_10m: 45,
      weather_code: 2,
      is_day: 1,
      ...overrides,
    },
  });
}

/** Answers with weather that is stable within a degree and follows latitude and solar time. */
export const respondAsOpenMeteo: FakeProvider = ({ url, nowMs }) => {
  const match = /^https:\/\/api\.open-meteo\.com\/.*latitude=([^&]+)&longitude=([^&]+)/.exec(url);
  if (!match) return undefined;
  const lat = Number(match[1]);
  const lon = Number(match[2]);
  const getRandom = createRandom(Math.round(lat + 90) * 360 + Math.round(lon + 180));
  const solarHour = (nowMs / HOUR_MS + lon / 15) % 24;
  const isDay = solarHour >= 6 && solarHour < 18;
  const tempC = 55 * Math.cos(lat * RADIANS_PER_DEGREE) - 26 + (isDay ? 5 : 0);
  const weatherCode = WEATHER_CODES[Math.floor(getRandom() * WEATHER_CODES.length)];
  return createOpenMeteoBody({
    time: new Date(nowMs - (nowMs % MODEL_INTERVAL_MS)).toISOString().slice(0, 16),
    temperature_2m: Number(tempC.toFixed(1)),
    wind_speed_10m: Number((5 + 25 * getRandom()).toFixed(1)),
    wind_direction_10m: Math.round(360 * getRandom()),
    weather_code: tempC < 0 ? SNOW_CODE : weatherCode,
    is_day: isDay ? 1 : 0,
  });
};
