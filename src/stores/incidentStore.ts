import { createStore, type StoreApi } from "zustand/vanilla";

import type { Dismissals } from "../lib/incidents/danger";
import type { FeedId, FeedStatus, Incident } from "../models/incident";

export interface SelectedIncident {
  /** The id in the selection. It differs from `incident.id` after a merge or a re-issue. */
  requestedId: string;
  incident: Incident;
  /** True when `incident` is the last known copy of one that its feed has since removed. */
  isNoLongerListed: boolean;
}

export interface IncidentState {
  /** Each feed's last result. An unchanged feed keeps the same array. */
  incidentsByFeed: Partial<Record<FeedId, readonly Incident[]>>;
  /** A feed has no entry until its cache has been read. */
  statusByFeed: Partial<Record<FeedId, FeedStatus>>;
  /** Ids that each feed lists without a position yet. */
  unresolvedIdsByFeed: Partial<Record<FeedId, readonly string[]>>;
  /** The feeds that are polled for the user, the saved locations or the view. */
  activeFeedIds: readonly FeedId[];
  /** The incidents of the feeds whose layer is on, and the selected one; each earthquake once. */
  visibleIncidents: readonly Incident[];
  /** Undefined when the selection is not an incident, or is one of which no copy is known. */
  selectedIncident: SelectedIncident | undefined;
  /** The danger banners dismissed since launch, by `notificationKey`. */
  dismissals: Dismissals;
}

export function createIncidentStore(): StoreApi<IncidentState> {
  return createStore<IncidentState>(() => ({
    incidentsByFeed: {},
    statusByFeed: {},
    unresolvedIdsByFeed: {},
    activeFeedIds: [],
    visibleIncidents: [],
    selectedIncident: undefined,
    dismissals: {},
  }));
}
