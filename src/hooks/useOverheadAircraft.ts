import { useMemo } from "react";

import { isAirborne, listOverheadAircraft, type OverheadRow } from "../lib/sky/overhead";
import { useSetting, useStore } from "./useStore";

/**
 * Returns the airborne aircraft within the chosen radius of the user, nearest first, and with
 * `includesGround` also those on the ground. Empty without a position or the aircraft layer.
 */
export function useOverheadAircraft({ includesGround = false } = {}): OverheadRow[] {
  const aircraftList = useStore("aircraft", (state) => state.aircraft);
  const position = useStore("location", (state) => state.position);
  const isLayerOn = useStore("settings", (state) => state.settings.layers.aircraft);
  const radiusKm = useSetting("overheadRadiusKm");

  return useMemo(() => {
    if (!position || !isLayerOn) return [];
    const rows = listOverheadAircraft(aircraftList, position, radiusKm);
    return includesGround ? rows : rows.filter((row) => isAirborne(row.aircraft));
  }, [aircraftList, position, isLayerOn, radiusKm, includesGround]);
}
