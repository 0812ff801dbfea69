import { useMemo } from "react";

import type { Observer } from "../lib/orbit/propagation";
import { useStore } from "./useStore";

// A move of 0.01° or 100 m of height shifts a pass by less than a second.
const COORDINATE_STEP_DEG = 0.01;
const ALTITUDE_STEP_M = 100;

function roundToStep(value: number | undefined, step: number): number | undefined {
  return value === undefined ? undefined : Math.round(value / step) * step;
}

/** Returns the user's position, rounded so that small movements cause no new pass search. */
export function useObserver(): Observer | undefined {
  const lat = useStore("location", ({ position }) =>
    roundToStep(position?.lat, COORDINATE_STEP_DEG),
  );
  const lon = useStore("location", ({ position }) =>
    roundToStep(position?.lon, COORDINATE_STEP_DEG),
  );
  const altitudeM = useStore("location", ({ position }) =>
    roundToStep(position?.altitudeM, ALTITUDE_STEP_M),
  );
  return useMemo(
    () => (lat === undefined || lon === undefined ? undefined : { lat, lon, altitudeM }),
    [lat, lon, altitudeM],
  );
}
