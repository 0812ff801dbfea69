import { getSeverityRank, type FeedId, type Incident } from "../../models/incident";
import { SECOND_MS, type Timestamp } from "../../models/time";
import { getDistanceKm } from "../geo/sphere";

const MAX_TIME_DIFFERENCE_MS = 60 * SECOND_MS;
const MAX_DISTANCE_KM = 100;
// In ascending order. A national network locates its own earthquakes best; GDACS republishes.
const PREFERRED_FEED_IDS: readonly FeedId[] = ["usgs", "geonet"];

type Earthquake = Incident & { startedAt: Timestamp };

function isEarthquake(incident: Incident): incident is Earthquake {
  return incident.category === "earthquake" && incident.startedAt !== undefined;
}

/** Returns true for reports from different feeds with origins within 60 s and 100 km. */
export function isSameEarthquake(first: Incident, second: Incident): boolean {
  return (
    first.feedId !== second.feedId &&
    isEarthquake(first) &&
    isEarthquake(second) &&
    Math.abs(first.startedAt - second.startedAt) <= MAX_TIME_DIFFERENCE_MS &&
    getDistanceKm(first, second) <= MAX_DISTANCE_KM
  );
}

function compareReports(first: Incident, second: Incident): number {
  return (
    getSeverityRank(second.severity) - getSeverityRank(first.severity) ||
    PREFERRED_FEED_IDS.indexOf(second.feedId) - PREFERRED_FEED_IDS.indexOf(first.feedId)
  );
}

/** Groups the reports of each earthquake. A group holds at most one report from each feed. */
function groupReports(earthquakes: Earthquake[]): Earthquake[][] {
  const groups: Earthquake[][] = [];
  let openGroups: Earthquake[][] = [];
  for (const earthquake of earthquakes.sort(
    (first, second) => first.startedAt - second.startedAt,
  )) {
    const earliestAt = earthquake.startedAt - MAX_TIME_DIFFERENCE_MS;
    openGroups = openGroups.filter((group) =>
      group.every(({ startedAt }) => startedAt >= earliestAt),
    );
    const matchingGroup = openGroups.find((group) =>
      group.every((report) => isSameEarthquake(report, earthquake)),
    );
    if (matchingGroup) {
      matchingGroup.push(earthquake);
    } else {
      const group = [earthquake];
      groups.push(group);
      openGroups.push(group);
    }
  }
  return groups;
}

/**
 * Returns `incidents` in order, with each earthquake once: its most severe report, which lists the
 * rest in `otherReports`.
 */
export function mergeEarthquakes(incidents: readonly Incident[]): Incident[] {
  const otherReportsByPrimary = new Map<Incident, Incident[]>();
  const secondaryReports = new Set<Incident>();
  for (const group of groupReports(incidents.filter(isEarthquake))) {
    if (group.length === 1) continue;
    const [primaryReport, ...otherReports] = group.sort(compareReports);
    if (primaryReport) otherReportsByPrimary.set(primaryReport, otherReports);
    for (const report of otherReports) secondaryReports.add(report);
  }
  return incidents
    .filter((incident) => !secondaryReports.has(incident))
    .map((incident) => {
      const otherReports = otherReportsByPrimary.get(incident);
      return otherReports ? { ...incident, otherReports } : incident;
    });
}

/** Returns `incident` followed by the reports that were merged into it. */
export function listReports(incident: Incident): Incident[] {
  return [incident, ...(incident.otherReports ?? [])];
}
