// SKELETON
import type { FeedDependencies } from "../FeedSource";

export type AircraftSource = object;

export function createAircraftSource(_dependencies: FeedDependencies): AircraftSource {
  return {};
}
