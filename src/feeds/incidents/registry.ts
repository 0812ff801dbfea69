// SKELETON
import type { FeedId } from "../../models/incident";
import type { FeedDependencies } from "../FeedSource";
import type { IncidentFeedInfo, IncidentSource } from "./IncidentSource";

export const INCIDENT_FEEDS = {} as Record<FeedId, IncidentFeedInfo>;

export function createIncidentSources(
  _dependencies: FeedDependencies,
): Record<FeedId, IncidentSource> {
  return {} as Record<FeedId, IncidentSource>;
}
