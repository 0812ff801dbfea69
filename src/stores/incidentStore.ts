import { createStore, type StoreApi } from "zustand/vanilla";

import type { FeedId, FeedStatus, Incident } from "../models/incident";

export interface IncidentState {
  /** Each feed's last result. An unchanged feed keeps the same array. */
  incidentsByFeed: Partial<Record<FeedId, readonly Incident[]>>;
  statusByFeed: Partial<Record<FeedId, FeedStatus>>;
  /** The incidents of the feeds whose layer is on, with each earthquake once. */
  visibleIncidents: readonly Incident[];
}

export function createIncidentStore(): StoreApi<IncidentState> {
  return createStore<IncidentState>(() => ({
    incidentsByFeed: {},
    statusByFeed: {},
    visibleIncidents: [],
  }));
}
