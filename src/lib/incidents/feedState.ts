import type { FeedId, FeedState, FeedStatus } from "../../models/incident";
import { HOUR_MS, MINUTE_MS, type Timestamp } from "../../models/time";
import { hasIntervalElapsed } from "../time";

const FAILING_FAILURE_COUNT = 3;
const STALE_AGE_MS = HOUR_MS;
// Three polls. Older data cannot support the claim that nothing is reported.
const MAX_CURRENT_AGE_MS = 15 * MINUTE_MS;

/** Why a feed cannot vouch that its area has no further incidents. */
export type FeedProblemKind = "failed" | "incomplete" | "offline" | "hidden" | "loading";

export interface FeedProblem {
  feedId: FeedId;
  kind: FeedProblemKind;
}

export interface FeedConditions {
  status: FeedStatus | undefined;
  unresolvedCount: number;
  isLayerOn: boolean;
  isOnline: boolean;
  nowMs: Timestamp;
}

/** Returns true when the feed has no data, or data older than 1 h. */
export function isFeedStale(status: FeedStatus | undefined, nowMs: Timestamp): boolean {
  return hasIntervalElapsed(status?.lastSuccessAt, STALE_AGE_MS, nowMs);
}

export function getFeedState(status: FeedStatus | undefined, nowMs: Timestamp): FeedState {
  if (status && status.consecutiveFailureCount >= FAILING_FAILURE_COUNT) return "failing";
  return isFeedStale(status, nowMs) ? "stale" : "ok";
}

/** Returns undefined only for a shown feed whose last poll was recent and succeeded in full. */
export function getFeedProblemKind(conditions: FeedConditions): FeedProblemKind | undefined {
  const { status, unresolvedCount, isLayerOn, isOnline, nowMs } = conditions;
  if (!isLayerOn) return "hidden";
  if (!isOnline) return "offline";
  if (status?.lastError !== undefined) return status.isPartial ? "incomplete" : "failed";
  if (hasIntervalElapsed(status?.lastSuccessAt, MAX_CURRENT_AGE_MS, nowMs)) return "loading";
  return unresolvedCount > 0 || status?.hasSkippedRecords ? "incomplete" : undefined;
}
