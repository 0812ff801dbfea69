import { createStore, type StoreApi } from "zustand/vanilla";

import type { Weather } from "../models/weather";

export interface WeatherState {
  /** Undefined before the first response and after a failure. */
  weather: Weather | undefined;
}

export function createWeatherStore(): StoreApi<WeatherState> {
  return createStore<WeatherState>(() => ({ weather: undefined }));
}
