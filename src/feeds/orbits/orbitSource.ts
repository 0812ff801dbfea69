// SKELETON
import type { FeedDependencies } from "../FeedSource";

export type OrbitSource = object;

export function createOrbitSource(_dependencies: FeedDependencies): OrbitSource {
  return {};
}
