// SKELETON
import type { FeedDependencies } from "../FeedSource";

export type WeatherSource = object;

export function createWeatherSource(_dependencies: FeedDependencies): WeatherSource {
  return {};
}
