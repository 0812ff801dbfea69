import {
  isRegionalFeed,
  isServedByLocalAgency,
  listCoveringFeedIds,
} from "../feeds/incidents/coverage";
import { INCIDENT_FEEDS } from "../feeds/incidents/registry";
import { listAlertProblems, type AlertProblem } from "../lib/alerts/alertStatus";
import type { FeedId } from "../models/incident";
import { MINUTE_MS } from "../models/time";
import type { TextTone } from "../theme/colors";
import { useNow, useSetting, useStore } from "./useStore";
import { useWatchedLocations } from "./useWatchedLocations";

export type AlertHealth = "off" | "working" | "limited" | "blocked";

export interface AlertStatus {
  health: AlertHealth;
  /** A few words for the Settings row. */
  summary: string;
  tone: TextTone;
  /** Blocking problems first. */
  problems: AlertProblem[];
}

function getFeedName(feedId: FeedId): string {
  return INCIDENT_FEEDS[feedId].shortName;
}

function useAlertProblems(): AlertProblem[] {
  const alerts = useStore("alerts", (state) => state);
  const location = useStore("location", (state) => state);
  const statusByFeed = useStore("incidents", (state) => state.statusByFeed);
  const isOnline = useStore("device", (state) => state.isOnline);
  const alertFeeds = useSetting("alertFeeds");
  const savedLocations = useSetting("savedLocations");
  const locations = useWatchedLocations();
  const nowMs = useNow(MINUTE_MS);

  const coveringFeedIds = listCoveringFeedIds(locations);
  const watchedFeedIds = coveringFeedIds.filter((feedId) => alertFeeds.includes(feedId));
  return listAlertProblems({
    notificationPermission: alerts.notificationPermission,
    blockedChannels: alerts.blockedChannels,
    locationPermission: location.permission,
    backgroundLocationPermission: location.backgroundPermission,
    positionMeasuredAt: location.position?.measuredAt,
    savedLocationCount: savedLocations.length,
    watchedFeedCount: watchedFeedIds.length,
    failingFeedNames: watchedFeedIds
      .filter((feedId) => statusByFeed[feedId]?.lastError !== undefined)
      .map(getFeedName),
    disabledAgencyNames: coveringFeedIds
      .filter((feedId) => isRegionalFeed(feedId) && !alertFeeds.includes(feedId))
      .map(getFeedName),
    uncoveredLocationNames: locations
      .filter((watchedLocation) => !isServedByLocalAgency(watchedLocation))
      .map(({ name }) => name ?? "you"),
    isBackgroundAvailable: alerts.isBackgroundAvailable,
    isOnline,
    lastCheckAt: alerts.checkTimes.lastCheckAt,
    gapDurationMs: alerts.checkTimes.gapDurationMs,
    nowMs,
  });
}

/** Tells whether alerts can arrive, and else why not. */
export function useAlertStatus(): AlertStatus {
  const alertsOn = useSetting("alertsOn");
  const problems = useAlertProblems();
  const [worstProblem] = problems;
  if (!alertsOn) return { health: "off", summary: "Off", tone: "mutedForeground", problems: [] };
  if (!worstProblem) return { health: "working", summary: "On", tone: "success", problems };
  const { isBlocking, summary } = worstProblem;
  return isBlocking
    ? { health: "blocked", summary, tone: "danger", problems }
    : { health: "limited", summary, tone: "caution", problems };
}
