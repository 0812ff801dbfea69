import type { Coordinate } from "../../models/geo";
import {
  ALERT_RADIUS_KM,
  getSeverityRank,
  isSerious,
  type Incident,
  type Severity,
} from "../../models/incident";
import { listReports, mergeEarthquakes } from "./earthquakes";
import { sortNearbyIncidents } from "./ordering";
import { listIncidentsWithin, type NearbyIncident } from "./proximity";

/** The state of each incident when its banner was dismissed, by `notificationKey`. */
export type Dismissals = Readonly<Record<string, { severity: Severity; isInside: boolean }>>;

/** Returns the incidents of `watch` or above within the alert radius, most severe first. */
export function listDangers(incidents: readonly Incident[], origin: Coordinate): NearbyIncident[] {
  const seriousIncidents = mergeEarthquakes(
    incidents.filter(({ severity }) => isSerious(severity)),
  );
  return sortNearbyIncidents(listIncidentsWithin(seriousIncidents, origin, ALERT_RADIUS_KM));
}

/** Returns false again once the severity rises or the area grows to contain the user. */
export function isDismissed(
  { incident, isInside }: NearbyIncident,
  dismissals: Dismissals,
): boolean {
  return listReports(incident).some(({ notificationKey }) => {
    const dismissal = dismissals[notificationKey];
    return (
      dismissal !== undefined &&
      getSeverityRank(incident.severity) <= getSeverityRank(dismissal.severity) &&
      (dismissal.isInside || !isInside)
    );
  });
}

export function addDismissal(dismissals: Dismissals, danger: NearbyIncident): Dismissals {
  const dismissal = { severity: danger.incident.severity, isInside: danger.isInside };
  const entries = listReports(danger.incident).map((report) => [report.notificationKey, dismissal]);
  return { ...dismissals, ...Object.fromEntries(entries) };
}
