import { createStore, type StoreApi } from "zustand/vanilla";

import type { Aircraft, CoverageCircle, TrailPoint } from "../models/aircraft";
import type { Timestamp } from "../models/time";

export interface AircraftState {
  /** The map's data set, after expiry and the military filter. */
  aircraft: readonly Aircraft[];
  lastSuccessAt: Timestamp | undefined;
  /** The reason for the last poll's failure; undefined after a success. */
  lastError: string | undefined;
  /** The queried circle, while the view is wider than it. */
  limitedCoverage: CoverageCircle | undefined;
  /** Military aircraft that the network tracks without a position. */
  unpositionedCount: number;
  /** The trail of the selected aircraft, oldest first. */
  selectedTrail: readonly TrailPoint[];
  /** Announced aircraft that still squawk the code and whose banner is not dismissed. */
  announcedEmergencies: readonly Aircraft[];
  dismissEmergency: (hex: string) => void;
}

export function createAircraftStore(): StoreApi<AircraftState> {
  return createStore<AircraftState>((set, get) => ({
    aircraft: [],
    lastSuccessAt: undefined,
    lastError: undefined,
    limitedCoverage: undefined,
    unpositionedCount: 0,
    selectedTrail: [],
    announcedEmergencies: [],
    dismissEmergency: (hex) => {
      const remaining = get().announcedEmergencies.filter((aircraft) => aircraft.hex !== hex);
      set({ announcedEmergencies: remaining });
    },
  }));
}
