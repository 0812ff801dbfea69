import { INCIDENT_FEEDS } from "../../feeds/incidents/registry";
import { formatCount } from "../../lib/format/quantities";
import { formatAge } from "../../lib/format/times";
import { listReports } from "../../lib/incidents/earthquakes";
import { getFeedState } from "../../lib/incidents/feedState";
import { joinNames } from "../../lib/text";
import type { FeedId, FeedStatus, Incident } from "../../models/incident";
import type { Timestamp } from "../../models/time";
import type { TextTone } from "../../theme/colors";

export interface FeedFacts {
  status: FeedStatus | undefined;
  incidentCount: number;
  isLayerOn: boolean;
  isActive: boolean;
  isOnline: boolean;
  nowMs: Timestamp;
}

/** Returns "NSW RFS", "USGS and GDACS" or "NSW RFS, USGS and GDACS". */
export function joinFeedNames(feedIds: readonly FeedId[]): string {
  return joinNames(feedIds.map((feedId) => INCIDENT_FEEDS[feedId].shortName));
}

/** Credits every feed that reports `incident`. */
export function joinSourceNames(incident: Incident): string {
  return joinFeedNames(listReports(incident).map(({ feedId }) => feedId));
}

/** Returns a feed's state and count in words for the user. */
export function describeFeed(facts: FeedFacts): { text: string; tone: TextTone } {
  const { status, incidentCount, isLayerOn, isActive, isOnline, nowMs } = facts;
  if (!isLayerOn) return { text: "Switched off", tone: "mutedForeground" };
  if (!isActive) return { text: "Outside your view", tone: "mutedForeground" };

  const hasData = status?.lastSuccessAt !== undefined;
  const dataText = hasData
    ? `${formatCount(incidentCount, "incident")}, checked ${formatAge(status.lastSuccessAt, nowMs)}`
    : "No data yet";
  const state = getFeedState(status, nowMs);
  if (state === "failing") {
    return { text: `Failing: ${status?.lastError}\n${dataText}`, tone: "danger" };
  }
  if (hasData && state === "stale") return { text: `Stale · ${dataText}`, tone: "caution" };
  if (!isOnline) return { text: `Offline · ${dataText}`, tone: "caution" };
  if (status?.lastError !== undefined) {
    const problem = status.isPartial ? "Incomplete" : "Last check failed";
    return { text: `${problem}: ${status.lastError}\n${dataText}`, tone: "caution" };
  }
  if (status?.hasSkippedRecords) {
    return { text: `Incomplete: Some reports couldn't be read\n${dataText}`, tone: "caution" };
  }
  return { text: hasData ? dataText : "Checking…", tone: "mutedForeground" };
}
