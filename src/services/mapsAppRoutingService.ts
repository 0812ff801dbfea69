import { getDistanceKm } from "../lib/geo/sphere";
import { getDirectionsUrl, type PlatformInfo } from "../lib/mapsUrls";
import { HOUR_MS } from "../models/time";
import type { LinkOpener } from "./LinkOpener";
import type { RoutingService } from "./RoutingService";

/** Measured along the straight line, so it is lower than the speed on the road. */
const AVERAGE_SPEED_KMH = 50;

export function createMapsAppRoutingService(
  links: LinkOpener,
  platform: PlatformInfo,
): RoutingService {
  return {
    estimateRoute(origin, destination) {
      const distanceKm = getDistanceKm(origin, destination);
      return { distanceKm, durationMs: (distanceKm / AVERAGE_SPEED_KMH) * HOUR_MS };
    },
    openDirections: (destination) => links.openExternalApp(getDirectionsUrl(destination, platform)),
  };
}
