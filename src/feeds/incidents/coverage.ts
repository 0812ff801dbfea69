import { containsPoint } from "../../lib/geo/area";
import { coversCoordinate } from "../../lib/incidents/regions";
import type { Coordinate } from "../../models/geo";
import { FEED_IDS, type FeedId } from "../../models/incident";
import { INCIDENT_FEEDS } from "./registry";
import { UNSERVED_AREAS } from "./unservedAreas";

export function isRegionalFeed(feedId: FeedId): boolean {
  return INCIDENT_FEEDS[feedId].regions !== undefined;
}

/** Returns `feedIds` with the regional agencies before the worldwide feeds. */
export function sortRegionalFirst(feedIds: readonly FeedId[]): FeedId[] {
  return [...feedIds.filter(isRegionalFeed), ...feedIds.filter((id) => !isRegionalFeed(id))];
}

/** Returns the feeds that cover any of `locations`, regional agencies first. */
export function listCoveringFeedIds(locations: readonly Coordinate[]): FeedId[] {
  return sortRegionalFirst(
    FEED_IDS.filter((feedId) =>
      locations.some((location) => coversCoordinate(INCIDENT_FEEDS[feedId].regions, location)),
    ),
  );
}

/** Returns true when a regional agency reports on `location`, and not only across its border. */
export function isServedByLocalAgency(location: Coordinate): boolean {
  return (
    listCoveringFeedIds([location]).some(isRegionalFeed) && !containsPoint(UNSERVED_AREAS, location)
  );
}
