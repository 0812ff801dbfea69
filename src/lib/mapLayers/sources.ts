import type { Shape } from "./features";
import * as aircraft from "./layers/aircraftLayers";
import * as incidents from "./layers/incidentLayers";
import * as locations from "./layers/locationLayers";
import type { MapLayer } from "./layers/MapLayer";
import * as spacecraft from "./layers/spacecraftLayers";

/**
 * Every GeoJSON source with its layers, from the bottom of the map to the top. Text has sources
 * of its own, because Mapbox drops a source's icons with its text when glyphs cannot be fetched.
 */
export const LAYERS_BY_SOURCE = {
  night: spacecraft.NIGHT_LAYERS,
  incidentAreas: incidents.AREA_LAYERS,
  coverage: aircraft.COVERAGE_LAYERS,
  alertRing: locations.ALERT_RING_LAYERS,
  groundTracks: spacecraft.GROUND_TRACK_LAYERS,
  trail: aircraft.TRAIL_LAYERS,
  starlink: spacecraft.STARLINK_LAYERS,
  incidentDots: incidents.INCIDENT_DOT_LAYERS,
  savedLocations: locations.SAVED_LOCATION_LAYERS,
  savedLocationLabels: locations.SAVED_LOCATION_LABEL_LAYERS,
  aircraft: aircraft.AIRCRAFT_LAYERS,
  aircraftLabels: aircraft.AIRCRAFT_LABEL_LAYERS,
  user: locations.USER_LAYERS,
  incidents: incidents.INCIDENT_LAYERS,
  clusterLabels: incidents.CLUSTER_LABEL_LAYERS,
  spacecraft: spacecraft.SPACECRAFT_LAYERS,
  spacecraftLabels: spacecraft.SPACECRAFT_LABEL_LAYERS,
  pinnedIncidents: incidents.PINNED_INCIDENT_LAYERS,
} satisfies Record<string, MapLayer[]>;

export type SourceId = keyof typeof LAYERS_BY_SOURCE;

export type MapShapes = Record<SourceId, Shape>;

export const SOURCE_IDS = Object.keys(LAYERS_BY_SOURCE) as SourceId[];

export const PRESSABLE_LAYER_IDS = [
  "starlink-dot",
  "incident-dot",
  "aircraft-icon",
  "incident-disc",
  "spacecraft-dot",
  "station-icon",
  "pinned-incident-disc",
];

export function hasText(layer: MapLayer): boolean {
  return layer.layout?.["text-field"] !== undefined;
}
