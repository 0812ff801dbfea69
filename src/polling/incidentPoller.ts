import { listWatchedLocations } from "../lib/alerts/watchedLocations";
import { runDetached } from "../lib/logging";
import { hasIntervalElapsed } from "../lib/time";
import { FEED_IDS, type FeedId, type Incident } from "../models/incident";
import { MINUTE_MS, type Timestamp } from "../models/time";
import { createIncidentRepository, isFeedDue, type FeedSnapshot } from "./incidentRepository";
import { createIncidentView } from "./incidentView";
import type { Poller, PollerContext } from "./Poller";
import type { PollingTask } from "./scheduler";

export interface IncidentPoller extends Poller {
  /**
   * Polls each active feed ahead of its interval: now, or 1 minute after its last attempt.
   * Resolves when the immediate polls have finished, with false if there were none.
   */
  retry(): Promise<boolean>;
}

export function createIncidentPoller({ services, stores }: PollerContext): IncidentPoller {
  const repository = createIncidentRepository(services);
  const view = createIncidentView(stores);
  const retryFeedIds = new Set<FeedId>();
  let lastOutlinedIncident: Incident | undefined;
  let lastExpiryCheckAt: Timestamp | undefined;

  function isOffline(): boolean {
    return !stores.device.getState().isOnline;
  }

  function publishFeed(feedId: FeedId, { incidents, status, unresolvedIds }: FeedSnapshot): void {
    const { incidentsByFeed, statusByFeed, unresolvedIdsByFeed } = stores.incidents.getState();
    const hasSameIncidents = incidentsByFeed[feedId] === incidents;
    if (hasSameIncidents && statusByFeed[feedId] === status) return;
    // One store update, so that no subscriber sees a current status beside the previous list.
    view.update({
      incidentsByFeed: hasSameIncidents
        ? incidentsByFeed
        : { ...incidentsByFeed, [feedId]: incidents },
      statusByFeed: { ...statusByFeed, [feedId]: status },
      unresolvedIdsByFeed: { ...unresolvedIdsByFeed, [feedId]: unresolvedIds },
    });
  }

  /** Loads every cache, the feeds nearest to the user first. */
  async function loadAllFeeds(): Promise<void> {
    for (const feedId of new Set([...stores.incidents.getState().activeFeedIds, ...FEED_IDS])) {
      publishFeed(feedId, await repository.loadFeed(feedId));
    }
  }

  function isPollDue(feedId: FeedId, nowMs: Timestamp): boolean {
    const { activeFeedIds, statusByFeed } = stores.incidents.getState();
    const status = statusByFeed[feedId];
    return (
      status !== undefined &&
      activeFeedIds.includes(feedId) &&
      !isOffline() &&
      isFeedDue(feedId, status, nowMs, retryFeedIds.has(feedId))
    );
  }

  async function pollFeed(feedId: FeedId): Promise<void> {
    const { position } = stores.location.getState();
    const { savedLocations } = stores.settings.getState().settings;
    const locations = listWatchedLocations(position, savedLocations);
    const options = { isRetry: retryFeedIds.has(feedId), isOffline };
    const snapshot = await repository.refreshFeed(feedId, locations, options);
    retryFeedIds.delete(feedId);
    publishFeed(feedId, snapshot);
  }

  async function retry(): Promise<boolean> {
    for (const feedId of stores.incidents.getState().activeFeedIds) retryFeedIds.add(feedId);
    const dueFeedIds = FEED_IDS.filter((feedId) => isPollDue(feedId, Date.now()));
    await Promise.all(dueFeedIds.map(pollFeed));
    return dueFeedIds.length > 0;
  }

  function scheduleFailedFeedRetries(): void {
    const { statusByFeed } = stores.incidents.getState();
    for (const feedId of FEED_IDS) {
      if (statusByFeed[feedId]?.lastError !== undefined) retryFeedIds.add(feedId);
    }
  }

  const feedTasks = FEED_IDS.map((feedId): PollingTask => ({
    name: `incidents ${feedId}`,
    isDue: (nowMs) => isPollDue(feedId, nowMs),
    run: () => pollFeed(feedId),
  }));

  const outlineTask: PollingTask = {
    name: "selected incident outline",
    isDue: () => !isOffline() && view.getListedSelection() !== lastOutlinedIncident,
    async run() {
      const incident = view.getListedSelection();
      lastOutlinedIncident = incident;
      if (!incident) return;
      const outlined = await services.feeds.incidents[incident.feedId].resolveOutline?.(incident);
      if (outlined) view.setOutline(incident, outlined);
    },
  };

  const expiryTask: PollingTask = {
    name: "inactive incident feed expiry",
    isDue: (nowMs) => hasIntervalElapsed(lastExpiryCheckAt, MINUTE_MS, nowMs),
    run(nowMs) {
      lastExpiryCheckAt = nowMs;
      view.update();
    },
  };

  // The stores live as long as this poller, so these subscriptions need no removal.
  const { settings, location, map, selection, alerts } = stores;
  for (const store of [settings, location, map, selection, alerts]) {
    store.subscribe(() => view.update());
  }
  stores.device.subscribe((device, previous) => {
    const hasResumed = device.isForeground && !previous.isForeground;
    // The background task may have stored newer data while the app was suspended.
    if (hasResumed) runDetached("Reloading the incident caches", loadAllFeeds());
    if (hasResumed || (device.isOnline && !previous.isOnline)) scheduleFailedFeedRetries();
  });

  return {
    retry,
    restore() {
      view.update();
      return loadAllFeeds();
    },
    tasks: [...feedTasks, outlineTask, expiryTask],
  };
}
