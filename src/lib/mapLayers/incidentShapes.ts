import { GLOBE_ZOOM_THRESHOLD } from "../../models/camera";
import { getSeverityRank, isSerious, type Incident } from "../../models/incident";
import { sortMostSevereFirst } from "../incidents/ordering";
import { clusterMarkers } from "./clusters";
import { cullMarkers, MAX_UNCULLED_COUNT, thinMarkers, type DrawRegion } from "./drawRegion";
import {
  createPoint,
  createShape,
  type FeatureProperties,
  type PointFeature,
  type Shape,
} from "./features";

const CLUSTER_RADIUS = 36;
/** From this zoom every incident has its own marker. */
const MIN_UNCLUSTERED_ZOOM = 14;
/** Dots closer than this, in points, are drawn as one. A crowd of them is thinned further. */
const DOT_CELL_SIZE = 10;
const CROWDED_DOT_CELL_SIZE = 32;
const MAX_DISPLAYED_COUNT = 99;

export interface IncidentShapes {
  incidentDots: Shape;
  incidents: Shape;
  clusterLabels: Shape;
  /** The emergencies and the selected incident: never clustered, and drawn above the rest. */
  pinnedIncidents: Shape;
}

function createMarker(incident: Incident, flags?: FeatureProperties): PointFeature {
  const properties = {
    incidentId: incident.id,
    category: incident.category,
    rank: getSeverityRank(incident.severity),
  };
  return createPoint(incident, flags ? { ...properties, ...flags } : properties);
}

function formatClusterCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

/** A cluster is drawn as its most severe incident, with a `count`. */
export function buildIncidentShapes(
  incidents: readonly Incident[],
  region: DrawRegion,
  selectedIncident: Incident | undefined,
): IncidentShapes {
  const isGlobe = region.zoom < GLOBE_ZOOM_THRESHOLD;
  const pinnedMarkers: PointFeature[] = [];
  const dotIncidents: Incident[] = [];
  const discIncidents: Incident[] = [];
  const nearbyIncidents = cullMarkers(
    incidents,
    region,
    ({ severity }) => severity === "emergency",
  );
  sortMostSevereFirst(nearbyIncidents).forEach((incident) => {
    if (incident.id === selectedIncident?.id) return;
    if (incident.severity === "emergency") pinnedMarkers.push(createMarker(incident));
    else if (isSerious(incident.severity)) discIncidents.push(incident);
    else if (incident.isRoutine || isGlobe) dotIncidents.push(incident);
    else discIncidents.push(incident);
  });
  if (selectedIncident) pinnedMarkers.push(createMarker(selectedIncident, { isSelected: true }));

  const clusters =
    region.zoom < MIN_UNCLUSTERED_ZOOM
      ? clusterMarkers(discIncidents, region.zoom, CLUSTER_RADIUS)
      : discIncidents.map((leader) => ({ leader, count: 1 }));
  const isCrowded = !isGlobe && dotIncidents.length > MAX_UNCULLED_COUNT;
  const dotCellSize = isCrowded ? CROWDED_DOT_CELL_SIZE : DOT_CELL_SIZE;
  const dots = thinMarkers(dotIncidents, region.zoom, dotCellSize, () => false);
  return {
    incidentDots: createShape(dots.map((incident) => createMarker(incident))),
    incidents: createShape(
      clusters.map(({ leader, count }) => createMarker(leader, count > 1 ? { count } : undefined)),
    ),
    clusterLabels: createShape(
      clusters
        .filter(({ count }) => count > 1)
        .map(({ leader, count }) => createPoint(leader, { label: formatClusterCount(count) })),
    ),
    pinnedIncidents: createShape(pinnedMarkers),
  };
}
