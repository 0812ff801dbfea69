import {
  USER_LOCATION_ID,
  type Baselines,
  type PendingBaseline,
  type WatchedLocation,
} from "../../models/alert";
import type { BoundingBox } from "../../models/geo";
import type { FeedId } from "../../models/incident";
import { HOUR_MS, type Timestamp } from "../../models/time";
import { coversCoordinate } from "../incidents/regions";
import { hasIntervalElapsed } from "../time";

// A later baseline would silence warnings that started after the user asked for alerts.
const BASELINE_TIMEOUT_MS = HOUR_MS;

/**
 * Returns `baselines` with a request for each covered pair of a feed and a location of which one
 * is newly watched. Travel adds no request, because neither the feed nor the location is new.
 */
export function requestBaselines(
  baselines: Baselines,
  feeds: readonly { id: FeedId; regions?: readonly BoundingBox[] }[],
  locations: readonly WatchedLocation[],
  nowMs: Timestamp,
): Baselines {
  const feedIds = feeds.map(({ id }) => id);
  const locationIds = locations.map(({ id }) => id);
  // Only the first position takes a baseline, not each one that follows a gap.
  if (baselines.locationIds.includes(USER_LOCATION_ID) && !locationIds.includes(USER_LOCATION_ID)) {
    locationIds.push(USER_LOCATION_ID);
  }

  const pending: PendingBaseline[] = baselines.pending.filter(
    ({ feedId, requestedAt }) =>
      feedIds.includes(feedId) && !hasIntervalElapsed(requestedAt, BASELINE_TIMEOUT_MS, nowMs),
  );
  for (const feed of feeds) {
    for (const location of locations) {
      const wasWatched =
        baselines.feedIds.includes(feed.id) && baselines.locationIds.includes(location.id);
      if (!wasWatched && coversCoordinate(feed.regions, location)) {
        pending.push({ feedId: feed.id, locationId: location.id, requestedAt: nowMs });
      }
    }
  }
  return { feedIds, locationIds, pending };
}

/** Returns baselines under which `feedIds` and `locations` count as watched already. */
export function skipBaselines(feedIds: FeedId[], locations: readonly WatchedLocation[]): Baselines {
  return { feedIds, locationIds: locations.map(({ id }) => id), pending: [] };
}
