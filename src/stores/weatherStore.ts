import { createStore, type StoreApi } from "zustand/vanilla";

import type { Weather } from "../models/weather";

export interface WeatherState {
  /**
   * Undefined before the first response and after a failure. It can belong to a point that the
   * map has left; `isWeatherValid` tells.
   */
  weather: Weather | undefined;
  /** True from a failed request until the next success. */
  hasFailed: boolean;
}

export function createWeatherStore(): StoreApi<WeatherState> {
  return createStore<WeatherState>(() => ({ weather: undefined, hasFailed: false }));
}
