import { getLiveStatus, type LiveStatus } from "../lib/aircraft/liveStatus";
import { useStore } from "./useStore";

/** Returns the state of the aircraft data, re-rendering on a poll or when the state changes. */
export function useLiveStatus(): LiveStatus {
  const isLayerOn = useStore("settings", (state) => state.settings.layers.aircraft);
  const isOnline = useStore("device", (state) => state.isOnline);
  const lastSuccessAt = useStore("aircraft", (state) => state.lastSuccessAt);
  const lastError = useStore("aircraft", (state) => state.lastError);
  return useStore("clock", ({ nowMs }) =>
    getLiveStatus({ isLayerOn, isOnline, lastSuccessAt, lastError, nowMs }),
  );
}
