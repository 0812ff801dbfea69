// SKELETON
import type { LinkOpener } from "./LinkOpener";
import type { RoutingService } from "./RoutingService";

export function createMapsAppRoutingService(
  _links: LinkOpener,
  _platform: { os: string; version: string | number },
): RoutingService {
  return {
    estimateRoute: () => ({ distanceKm: 0, durationMs: 0 }),
    openDirections: () => Promise.resolve(),
  };
}
