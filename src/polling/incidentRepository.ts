import { describeFeedError, FeedError } from "../feeds/FeedError";
import type { IncidentFeedResult } from "../feeds/incidents/IncidentSource";
import { INCIDENT_FEEDS } from "../feeds/incidents/registry";
import { createSerialQueue } from "../lib/serialQueue";
import { hasIntervalElapsed } from "../lib/time";
import type { Coordinate } from "../models/geo";
import { FEED_IDS, type FeedId, type FeedStatus, type Incident } from "../models/incident";
import { MINUTE_MS, type Timestamp } from "../models/time";
import type { HeadlessServices } from "../services/AppServices";
import { reviseIncidentList } from "./incidentCache";
import { createFeedRecord } from "./incidentFeedRecord";

const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;
const NO_INCIDENTS: readonly Incident[] = [];

export interface FeedSnapshot {
  /** The same array for as long as the content is unchanged. */
  incidents: readonly Incident[];
  status: FeedStatus;
  unresolvedIds: readonly string[];
}

export interface RefreshOptions {
  /** Shortens the minimum time since the last attempt from 5 minutes to 1, where allowed. */
  isRetry?: boolean;
  /** Asked after a request fails to connect; while true, that is not the feed's failure. */
  isOffline?: () => boolean;
}

/** Neither method rejects. */
export interface IncidentRepository {
  /** Returns the feed as last fetched by any repository on this device. Requests nothing. */
  loadFeed(feedId: FeedId): Promise<FeedSnapshot>;
  /** Fetches and saves the feed if it is due. A failure keeps the incidents and sets `lastError`. */
  refreshFeed(
    feedId: FeedId,
    watchedLocations: readonly Coordinate[],
    options?: RefreshOptions,
  ): Promise<FeedSnapshot>;
}

interface FeedRepository {
  load(): Promise<FeedSnapshot>;
  refresh(watchedLocations: readonly Coordinate[], options: RefreshOptions): Promise<FeedSnapshot>;
}

// The foreground poller and the background task can share a process, each with its own
// repository. This queue makes reading and writing an attempt time one step between them.
const enqueueAttempt = createSerialQueue();

export function isFeedDue(
  feedId: FeedId,
  status: FeedStatus,
  nowMs: Timestamp,
  isRetry = false,
): boolean {
  const { lastAttemptAt, lastSuccessAt, lastError } = status;
  // The process ended during the last request, or the result of that request was not saved.
  const isResultMissing = lastError === undefined && lastSuccessAt !== lastAttemptAt;
  const canRetry = (isRetry || isResultMissing) && !INCIDENT_FEEDS[feedId].forbidsRetries;
  return hasIntervalElapsed(lastAttemptAt, canRetry ? RETRY_INTERVAL_MS : POLL_INTERVAL_MS, nowMs);
}

function isConnectionError(error: unknown): boolean {
  return error instanceof FeedError && (error.kind === "network" || error.kind === "timeout");
}

function addFailure(status: FeedStatus, error: unknown, isPartial: boolean): FeedStatus {
  const consecutiveFailureCount = status.consecutiveFailureCount + 1;
  return { ...status, lastError: describeFeedError(error), isPartial, consecutiveFailureCount };
}

function addSuccess(
  status: FeedStatus,
  attemptAt: Timestamp,
  { partialErrors, skippedCount }: IncidentFeedResult,
): FeedStatus {
  const success = { lastSuccessAt: attemptAt, hasSkippedRecords: skippedCount > 0 || undefined };
  return partialErrors.length > 0
    ? addFailure({ ...status, ...success }, partialErrors[0], true)
    : { lastAttemptAt: status.lastAttemptAt, ...success, consecutiveFailureCount: 0 };
}

function createFeedRepository(services: HeadlessServices, feedId: FeedId): FeedRepository {
  const record = createFeedRecord(services, feedId);
  const enqueue = createSerialQueue();
  let pendingRefresh: Promise<FeedSnapshot> | undefined;

  function getSnapshot(): FeedSnapshot {
    const { list, status, unresolvedIds } = record.getContent();
    return { incidents: list?.incidents ?? NO_INCIDENTS, status, unresolvedIds };
  }

  async function load(): Promise<FeedSnapshot> {
    await enqueue(record.synchronize);
    return getSnapshot();
  }

  /** Stores `attemptAt` if the feed is due, and then resolves with the snapshot from before. */
  async function beginAttempt(
    attemptAt: Timestamp,
    isRetry: boolean,
  ): Promise<FeedSnapshot | undefined> {
    await record.synchronize();
    const previous = getSnapshot();
    if (!isFeedDue(feedId, previous.status, attemptAt, isRetry)) return undefined;
    await record.save({ status: { ...previous.status, lastAttemptAt: attemptAt } });
    return previous;
  }

  async function saveResult(result: IncidentFeedResult, attemptAt: Timestamp): Promise<void> {
    const { list, status } = record.getContent();
    await record.save({
      list: await reviseIncidentList(list, result.records, attemptAt),
      status: addSuccess(status, attemptAt, result),
      unresolvedIds: result.unresolvedIds,
    });
  }

  async function fetchIfDue(
    watchedLocations: readonly Coordinate[],
    { isRetry = false, isOffline }: RefreshOptions,
  ): Promise<FeedSnapshot> {
    // Reading a large cache first keeps that work out of the queue that every feed shares.
    await load();
    const attemptAt = Date.now();
    const previous = await enqueue(() => enqueueAttempt(() => beginAttempt(attemptAt, isRetry)));
    if (!previous) return getSnapshot();

    const query = { nowMs: attemptAt, previousIncidents: previous.incidents, watchedLocations };
    const outcome = await services.feeds.incidents[feedId].fetch(query).then(
      (result) => ({ result }),
      (error: unknown) => ({ error }),
    );

    await enqueue(async () => {
      await record.synchronize();
      const { status } = record.getContent();
      // The app was suspended during the request, and a later one has succeeded since.
      if (status.lastSuccessAt !== previous.status.lastSuccessAt) return;
      if ("result" in outcome) return saveResult(outcome.result, attemptAt);
      const isDeviceFault = isConnectionError(outcome.error) && isOffline?.();
      if (!isDeviceFault) return record.save({ status: addFailure(status, outcome.error, false) });
      // Withdrawing the attempt makes the feed due on reconnecting.
      if (!INCIDENT_FEEDS[feedId].forbidsRetries) return record.save({ status: previous.status });
    });
    return getSnapshot();
  }

  return {
    load,
    refresh(watchedLocations, options) {
      pendingRefresh ??= fetchIfDue(watchedLocations, options).finally(() => {
        pendingRefresh = undefined;
      });
      return pendingRefresh;
    },
  };
}

export function createIncidentRepository(services: HeadlessServices): IncidentRepository {
  const feeds = Object.fromEntries(
    FEED_IDS.map((feedId) => [feedId, createFeedRepository(services, feedId)]),
  ) as Record<FeedId, FeedRepository>;
  return {
    loadFeed: (feedId) => feeds[feedId].load(),
    refreshFeed: (feedId, watchedLocations, options = {}) =>
      feeds[feedId].refresh(watchedLocations, options),
  };
}
