import type { Coordinate } from "./geo";
import { FEED_IDS, type FeedId } from "./incident";

export const LAYER_IDS = [
  "aircraft",
  "militaryOnly",
  "spacecraft",
  "starlink",
  "weather",
  ...FEED_IDS,
] as const;

export type LayerId = (typeof LAYER_IDS)[number];

export const MAP_STYLES = ["terrain3d", "dark", "satellite"] as const;

export type MapStyle = (typeof MAP_STYLES)[number];

export const UNIT_SYSTEMS = ["metric", "imperial"] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const MAX_SAVED_LOCATION_COUNT = 5;

export interface SavedLocation extends Coordinate {
  id: string;
  name: string;
}

export interface Settings {
  layers: Record<LayerId, boolean>;
  mapStyle: MapStyle;
  overheadRadiusKm: number;
  alertsOn: boolean;
  alertFeeds: FeedId[];
  savedLocations: SavedLocation[];
  units: UnitSystem;
  spokenAnnouncementsOn: boolean;
  disclaimerAccepted: boolean;
}
