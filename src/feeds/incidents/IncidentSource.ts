import type { BoundingBox, Coordinate } from "../../models/geo";
import type { FeedId, Incident } from "../../models/incident";
import type { Timestamp } from "../../models/time";
import type { FeedResult, FeedSource } from "../FeedSource";

export type FeedGroup = "Worldwide" | "Australia" | "United States" | "England" | "New Zealand";

/** The static facts of one agency's feed. */
export interface IncidentFeedInfo {
  id: FeedId;
  /** "NSW Rural Fire Service". */
  agencyName: string;
  /** "NSW RFS". */
  shortName: string;
  group: FeedGroup;
  /** What the feed reports, in words for the user: "Bush and grass fires in New South Wales". */
  coverage: string;
  /** Includes a margin of at least 25 km. Absent for a worldwide feed. */
  regions?: readonly BoundingBox[];
  /** The credit that the agency requires. */
  attribution: string;
  attributionUrl: string;
  /** How long a `notificationKey` must be unlisted before it denotes a new event. */
  keyRetentionMs: number;
  /** True when the agency's terms allow one request per poll interval, counting failed ones. */
  forbidsRetries?: boolean;
}

export interface IncidentQuery {
  nowMs: Timestamp;
  /** The feed's last result; supplies `firstSeenAt`, aliases and the records of a failed part. */
  previousIncidents: readonly Incident[];
  /** The user and the saved locations. Exact outlines are resolved near them; none is sent. */
  watchedLocations: readonly Coordinate[];
}

export interface IncidentFeedResult extends FeedResult<Incident> {
  /** The errors of requests that failed while others succeeded; the list may be incomplete. */
  partialErrors: unknown[];
  /** Listed ids that have no position yet. A baseline must record them. */
  unresolvedIds: string[];
}

export interface IncidentSource extends FeedSource<IncidentQuery, IncidentFeedResult> {
  /** Returns `incident` with its exact outline, for a feed that publishes outlines separately. */
  resolveOutline?(incident: Incident): Promise<Incident>;
}
