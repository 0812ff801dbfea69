// SKELETON
import type { Poller, PollerContext } from "./Poller";

export type WeatherPoller = Poller;

export function createWeatherPoller(_context: PollerContext): WeatherPoller {
  return { restore: () => Promise.resolve(), tasks: [] };
}
