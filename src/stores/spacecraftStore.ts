import { createStore, type StoreApi } from "zustand/vanilla";

import type {
  ElementGroup,
  GroundTrack,
  Spacecraft,
  SpacecraftPosition,
  StarlinkMarker,
} from "../models/spacecraft";
import type { Timestamp } from "../models/time";

export interface ElementGroupStatus {
  /** `pending` lasts until the group's cache has been read. */
  phase: "pending" | "downloading" | "parsing" | "settled";
  /** The bytes of the current download; the server announces no total. */
  receivedByteCount?: number;
  /** The completed fraction of the `parsing` phase. */
  parsedFraction?: number;
  /** Undefined when the group has never loaded. */
  fetchedAt?: Timestamp;
  /** Why a download that is due has not happened, and when the next one is allowed. */
  failure?: { reason: string; retryAt: Timestamp; canRetryNow: boolean };
}

export interface SpacecraftState {
  /** `coreCatalog` and `starlinkCatalog` together. Each array changes only when elements load. */
  catalog: readonly Spacecraft[];
  /** Stations, visiting spacecraft, bright satellites and GPS. */
  coreCatalog: readonly Spacecraft[];
  starlinkCatalog: readonly Spacecraft[];
  groupStatuses: Record<ElementGroup, ElementGroupStatus>;
  /** The markers to draw now; empty while spacecraft are hidden. */
  positions: readonly SpacecraftPosition[];
  starlinkMarkers: readonly StarlinkMarker[];
  groundTracks: readonly GroundTrack[];
  /** The ids of the pass reminders that the system has scheduled. */
  reminderIds: readonly string[];
}

export function createSpacecraftStore(): StoreApi<SpacecraftState> {
  return createStore<SpacecraftState>(() => ({
    catalog: [],
    coreCatalog: [],
    starlinkCatalog: [],
    groupStatuses: {
      stations: { phase: "pending" },
      visual: { phase: "pending" },
      "gps-ops": { phase: "pending" },
      starlink: { phase: "pending" },
    },
    positions: [],
    starlinkMarkers: [],
    groundTracks: [],
    reminderIds: [],
  }));
}
