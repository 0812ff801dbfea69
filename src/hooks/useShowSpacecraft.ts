import { useCallback } from "react";

import { findSpacecraft } from "../lib/orbit/catalog";
import { getPosition } from "../lib/orbit/propagation";
import { useRuntime } from "./useRuntime";
import { useShowOnMap } from "./useShowOnMap";

const SPACECRAFT_ZOOM = 1.6;

/** Returns a function that opens a spacecraft's sheet and turns the globe to it. */
export function useShowSpacecraft(): (noradId: number) => void {
  const { stores } = useRuntime();
  const showOnMap = useShowOnMap();
  return useCallback(
    (noradId) => {
      const spacecraft = findSpacecraft(stores.spacecraft.getState().catalog, noradId);
      // A reminder can launch the app before its elements load; the pass is then near the user.
      const position =
        (spacecraft && getPosition(spacecraft, Date.now())) ?? stores.location.getState().position;
      showOnMap(
        { kind: "spacecraft", noradId },
        position && { center: { lat: position.lat, lon: position.lon }, zoom: SPACECRAFT_ZOOM },
      );
    },
    [showOnMap, stores],
  );
}
