import { useMemo } from "react";

import {
  isRegionalFeed,
  isServedByLocalAgency,
  listCoveringFeedIds,
  sortRegionalFirst,
} from "../feeds/incidents/coverage";
import { INCIDENT_FEEDS } from "../feeds/incidents/registry";
import { sortBySeverityAndTime, sortNearbyIncidents } from "../lib/incidents/ordering";
import { isIncidentInBounds, listIncidentsWithin } from "../lib/incidents/proximity";
import { isSelectedByViewport, overlapsBounds } from "../lib/incidents/regions";
import type { Coordinate, Viewport } from "../models/geo";
import { ALERT_RADIUS_KM, FEED_IDS, type FeedId, type Incident } from "../models/incident";
import { useStore } from "./useStore";

export const FURTHER_RADIUS_KM = 100;

export type IncidentScope = "near-me" | "in-view" | "worldwide";

export interface ScopeContent {
  /** The incidents of the scope's area, in display order. */
  incidents: readonly Incident[];
  /** For `near-me`, the known incidents beyond the alert radius. No completeness is claimed. */
  furtherIncidents: readonly Incident[];
  /** The feeds that must be current for `incidents` to be complete. */
  feedIds: readonly FeedId[];
  /** Why the regional agencies of the area, if any, do not all contribute. */
  coverageGap?: "no-local-agency" | "view-too-wide";
}

function getNearbyContent(incidents: readonly Incident[], position: Coordinate): ScopeContent {
  const rows = sortNearbyIncidents(listIncidentsWithin(incidents, position, FURTHER_RADIUS_KM));
  const nearRows = rows.filter(({ distanceKm }) => distanceKm <= ALERT_RADIUS_KM);
  const furtherRows = rows.filter(({ distanceKm }) => distanceKm > ALERT_RADIUS_KM);
  const feedIds = listCoveringFeedIds([position]);
  return {
    incidents: nearRows.map(({ incident }) => incident),
    furtherIncidents: furtherRows.map(({ incident }) => incident),
    feedIds,
    coverageGap: isServedByLocalAgency(position) ? undefined : "no-local-agency",
  };
}

function getViewContent(
  incidents: readonly Incident[],
  viewport: Viewport,
  activeFeedIds: readonly FeedId[],
): ScopeContent {
  const overlappingFeedIds = FEED_IDS.filter((feedId) =>
    overlapsBounds(INCIDENT_FEEDS[feedId].regions, viewport.bounds),
  );
  const feedIds = overlappingFeedIds.filter(
    (feedId) =>
      activeFeedIds.includes(feedId) ||
      isSelectedByViewport(INCIDENT_FEEDS[feedId].regions, viewport),
  );
  const content = {
    incidents: sortBySeverityAndTime(
      incidents.filter((item) => isIncidentInBounds(item, viewport.bounds)),
    ),
    furtherIncidents: [],
    feedIds: sortRegionalFirst(feedIds),
  };
  if (feedIds.length < overlappingFeedIds.length)
    return { ...content, coverageGap: "view-too-wide" };
  return isServedByLocalAgency(viewport.center)
    ? content
    : { ...content, coverageGap: "no-local-agency" };
}

function getWorldwideContent(
  incidents: readonly Incident[],
  activeFeedIds: readonly FeedId[],
): ScopeContent {
  return {
    incidents: sortBySeverityAndTime(incidents),
    furtherIncidents: [],
    feedIds: FEED_IDS.filter((feedId) => !isRegionalFeed(feedId) || activeFeedIds.includes(feedId)),
  };
}

/** Returns undefined when `scope` needs a position or a map view and there is none. */
export function useIncidentScope(scope: IncidentScope): ScopeContent | undefined {
  const incidents = useStore("incidents", (state) => state.visibleIncidents);
  const activeFeedIds = useStore("incidents", (state) => state.activeFeedIds);
  const position = useStore("location", (state) =>
    scope === "near-me" ? state.position : undefined,
  );
  const viewport = useStore("map", (state) => (scope === "in-view" ? state.viewport : undefined));
  return useMemo(() => {
    switch (scope) {
      case "near-me":
        return position && getNearbyContent(incidents, position);
      case "in-view":
        return viewport && getViewContent(incidents, viewport, activeFeedIds);
      case "worldwide":
        return getWorldwideContent(incidents, activeFeedIds);
    }
  }, [scope, incidents, activeFeedIds, position, viewport]);
}
