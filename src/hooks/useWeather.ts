import { isWeatherValid } from "../lib/weather/validity";
import { MINUTE_MS } from "../models/time";
import type { Weather } from "../models/weather";
import { useNow, useStore } from "./useStore";

export type WeatherResult =
  | { status: "ready"; weather: Weather }
  | { status: "loading" | "offline" | "failed" | "no-point"; weather?: undefined };

/** Returns the weather at the map centre or, without a map, at the user's position. */
export function useWeather(): WeatherResult {
  const { weather, hasFailed } = useStore("weather", (state) => state);
  const isOnline = useStore("device", (state) => state.isOnline);
  const position = useStore("location", (state) => state.position);
  const nowMs = useNow(MINUTE_MS);
  // Selecting a boolean avoids a render for each camera move. Undefined means there is no point.
  const isValid = useStore("map", ({ viewport }) => {
    const point = viewport?.center ?? position;
    return point && weather !== undefined && isWeatherValid(weather, point, nowMs);
  });

  if (isValid === undefined) return { status: "no-point" };
  if (isValid && weather) return { status: "ready", weather };
  if (!isOnline) return { status: "offline" };
  return { status: hasFailed ? "failed" : "loading" };
}
