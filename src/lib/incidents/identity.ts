import { FEED_IDS, type FeedId, type Incident } from "../../models/incident";
import { isSameEarthquake } from "./earthquakes";
import { sortBySeverityAndTime } from "./ordering";

export function parseFeedId(incidentId: string): FeedId | undefined {
  return FEED_IDS.find((feedId) => incidentId.startsWith(`${feedId}:`));
}

/**
 * Returns the incident that `incidentId` now denotes: itself, the earthquake that it was merged
 * into, the one that has it as an alias, or a re-issue of `lastKnownCopy`.
 */
export function findCurrentIncident(
  incidents: readonly Incident[],
  incidentId: string,
  lastKnownCopy: Incident | undefined,
): Incident | undefined {
  function findMatch(isMatch: (report: Incident) => boolean): Incident | undefined {
    const matches = incidents.filter((item) => isMatch(item) || item.otherReports?.some(isMatch));
    return sortBySeverityAndTime(matches)[0];
  }

  return (
    findMatch(({ id }) => id === incidentId) ??
    findMatch(({ feedId, aliases = [] }) =>
      aliases.some((alias) => `${feedId}:${alias}` === incidentId),
    ) ??
    (lastKnownCopy &&
      findMatch(
        (report) =>
          report.notificationKey === lastKnownCopy.notificationKey ||
          isSameEarthquake(report, lastKnownCopy),
      ))
  );
}
