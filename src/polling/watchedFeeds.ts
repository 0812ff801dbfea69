import { listCoveringFeedIds } from "../feeds/incidents/coverage";
import { INCIDENT_FEEDS } from "../feeds/incidents/registry";
import { getBoundsCenter } from "../lib/geo/bounds";
import { getDistanceKm } from "../lib/geo/sphere";
import type { Coordinate } from "../models/geo";
import type { FeedId } from "../models/incident";

function getAgencyDistanceKm(feedId: FeedId, location: Coordinate): number {
  const { regions } = INCIDENT_FEEDS[feedId];
  if (!regions) return Number.MAX_SAFE_INTEGER;
  return Math.min(...regions.map((region) => getDistanceKm(location, getBoundsCenter(region))));
}

/**
 * Returns those of `alertFeeds` that cover any of `locations`: the agency nearest to the first
 * location first, and the worldwide feeds last.
 */
export function listWatchedFeedIds(
  alertFeeds: readonly FeedId[],
  locations: readonly Coordinate[],
): FeedId[] {
  const [origin] = locations;
  if (!origin) return [];
  return listCoveringFeedIds(locations)
    .filter((feedId) => alertFeeds.includes(feedId))
    .sort(
      (first, second) => getAgencyDistanceKm(first, origin) - getAgencyDistanceKm(second, origin),
    );
}
