import { createStore, type StoreApi } from "zustand/vanilla";

import type { GroundTrack, SpacecraftPosition, StarlinkMarker } from "../models/spacecraft";

export interface SpacecraftState {
  /** The markers to draw now; empty while spacecraft are hidden. */
  positions: readonly SpacecraftPosition[];
  starlinkMarkers: readonly StarlinkMarker[];
  groundTracks: readonly GroundTrack[];
}

export function createSpacecraftStore(): StoreApi<SpacecraftState> {
  return createStore<SpacecraftState>(() => ({
    positions: [],
    starlinkMarkers: [],
    groundTracks: [],
  }));
}
