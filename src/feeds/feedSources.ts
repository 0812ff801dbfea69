import type { FeedId } from "../models/incident";
import { createAircraftSource, type AircraftSource } from "./aircraft/aircraftSource";
import type { FeedDependencies } from "./FeedSource";
import type { IncidentSource } from "./incidents/IncidentSource";
import { createIncidentSources } from "./incidents/registry";
import { createOrbitSource, type OrbitSource } from "./orbits/orbitSource";
import { createWeatherSource, type WeatherSource } from "./weather/weatherSource";

export interface FeedSources {
  aircraft: AircraftSource;
  incidents: Record<FeedId, IncidentSource>;
  orbits: OrbitSource;
  weather: WeatherSource;
}

export function createFeedSources(dependencies: FeedDependencies): FeedSources {
  return {
    aircraft: createAircraftSource(dependencies),
    incidents: createIncidentSources(dependencies),
    orbits: createOrbitSource(dependencies),
    weather: createWeatherSource(dependencies),
  };
}
