import type { BoundingBox, Coordinate } from "../../models/geo";
import { getSeverityRank, type Incident } from "../../models/incident";
import { containsPoint, findNearestPoint } from "../geo/area";
import {
  containsCoordinate,
  getBoundsAround,
  getBoundsCenter,
  getLongitudeSpanDeg,
  intersectsBounds,
} from "../geo/bounds";
import { getBearingDeg, getDistanceKm, KM_PER_DEGREE } from "../geo/sphere";

export interface IncidentProximity {
  /** To the nearest edge of an area, and 0 inside it. */
  distanceKm: number;
  /** From the origin to the nearest point; to the marker when inside. */
  bearingDeg: number;
  isInside: boolean;
}

export interface NearbyIncident extends IncidentProximity {
  incident: Incident;
}

function getReportProximity(incident: Incident, origin: Coordinate): IncidentProximity {
  const { geometry, bounds } = incident;
  const isWithinBounds = !bounds || containsCoordinate(bounds, origin);
  if (geometry && isWithinBounds && containsPoint(geometry, origin)) {
    return { distanceKm: 0, bearingDeg: getBearingDeg(origin, incident), isInside: true };
  }
  const nearestPoint = geometry ? findNearestPoint(geometry, origin) : incident;
  return {
    distanceKm: getDistanceKm(origin, nearestPoint),
    bearingDeg: getBearingDeg(origin, nearestPoint),
    isInside: false,
  };
}

/** Measures a merged earthquake to its nearest report, so that merging never moves it away. */
export function getIncidentProximity(incident: Incident, origin: Coordinate): IncidentProximity {
  const proximity = getReportProximity(incident, origin);
  if (!incident.otherReports) return proximity;
  return incident.otherReports
    .map((report) => getReportProximity(report, origin))
    .reduce(
      (nearest, other) => (other.distanceKm < nearest.distanceKm ? other : nearest),
      proximity,
    );
}

/** Returns true when the point or the bounding box of any report of `incident` is in `bounds`. */
export function isIncidentInBounds(incident: Incident, bounds: BoundingBox): boolean {
  const isInBounds = incident.bounds
    ? intersectsBounds(bounds, incident.bounds)
    : containsCoordinate(bounds, incident);
  return (
    isInBounds ||
    (incident.otherReports?.some((report) => isIncidentInBounds(report, bounds)) ?? false)
  );
}

function compareByDistance(first: NearbyIncident, second: NearbyIncident): number {
  return (
    first.distanceKm - second.distanceKm ||
    getSeverityRank(second.incident.severity) - getSeverityRank(first.incident.severity)
  );
}

/** Returns the incidents within `radiusKm` of `origin`, nearest first. */
export function listIncidentsWithin(
  incidents: readonly Incident[],
  origin: Coordinate,
  radiusKm: number,
): NearbyIncident[] {
  const searchBounds = getBoundsAround(origin, radiusKm);
  return incidents
    .filter((incident) => isIncidentInBounds(incident, searchBounds))
    .map((incident) => ({ incident, ...getIncidentProximity(incident, origin) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort(compareByDistance);
}

/** Returns a lower bound of the distance to `incident` without visiting its vertices. */
function getMinDistanceKm(incident: Incident, origin: Coordinate): number {
  const { bounds } = incident;
  if (incident.otherReports) return 0;
  if (!bounds) return getDistanceKm(origin, incident);
  const halfWidthDeg = getLongitudeSpanDeg(bounds) / 2;
  const halfHeightDeg = (bounds[3] - bounds[1]) / 2;
  return (
    getDistanceKm(origin, getBoundsCenter(bounds)) - (halfWidthDeg + halfHeightDeg) * KM_PER_DEGREE
  );
}

/** Of several areas that contain `origin`, returns the most severe. */
export function findNearestIncident(
  incidents: readonly Incident[],
  origin: Coordinate,
): NearbyIncident | undefined {
  let nearest: NearbyIncident | undefined;
  for (const incident of incidents) {
    if (nearest && getMinDistanceKm(incident, origin) > nearest.distanceKm) continue;
    const row = { incident, ...getIncidentProximity(incident, origin) };
    if (!nearest || compareByDistance(row, nearest) < 0) nearest = row;
  }
  return nearest;
}
