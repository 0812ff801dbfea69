import { useCallback } from "react";

import { extrapolatePosition } from "../lib/aircraft/motion";
import type { Aircraft } from "../models/aircraft";
import { useRuntime } from "./useRuntime";
import { useShowOnMap } from "./useShowOnMap";

const MIN_AIRCRAFT_ZOOM = 10;

/** Returns a function that centres the map on an aircraft and opens its sheet. */
export function useShowAircraft(): (aircraft: Aircraft) => void {
  const { stores } = useRuntime();
  const showOnMap = useShowOnMap();
  return useCallback(
    (aircraft) => {
      const center = extrapolatePosition(aircraft, stores.clock.getState().nowMs);
      const zoom = Math.max(stores.map.getState().viewport?.zoom ?? 0, MIN_AIRCRAFT_ZOOM);
      showOnMap({ kind: "aircraft", hex: aircraft.hex }, { center, zoom });
    },
    [showOnMap, stores],
  );
}
