import { useCallback, useEffect, useState } from "react";

import type { MapStatus } from "../../../models/camera";
import type { MapStyle } from "../../../models/settings";
import { MINUTE_MS, SECOND_MS } from "../../../models/time";

const ONLINE_TIMEOUT_MS = 8 * SECOND_MS;
/** Offline, a style loads from the cache at once or not at all. */
const OFFLINE_TIMEOUT_MS = 2 * SECOND_MS;
/** A retry removes the markers until it succeeds or times out, so it is infrequent. */
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

type Phase = "loading" | "loaded" | "loading-fallback" | "fallback-loaded";

const STATUS_BY_PHASE: Record<Phase, MapStatus> = {
  loading: "loading",
  loaded: "ready",
  "loading-fallback": "unreachable",
  "fallback-loaded": "unreachable",
};

interface BaseStyle {
  status: MapStatus;
  /** True while the inline style replaces the chosen one. */
  isFallback: boolean;
  /** True once the current style, chosen or inline, has loaded. */
  isLoaded: boolean;
  handleStyleLoad: () => void;
}

/**
 * Tracks the loading of `mapStyle`. Failure is a timeout, because Android never emits
 * `onMapLoadingError` (rnmapbox/maps#4322) and iOS emits it for every failed tile.
 */
export function useBaseStyle(mapStyle: MapStyle, isOnline: boolean): BaseStyle {
  const [phase, setPhase] = useState<Phase>("loading");
  const [previous, setPrevious] = useState({ mapStyle, isOnline });
  const isFallback = STATUS_BY_PHASE[phase] === "unreachable";

  if (previous.mapStyle !== mapStyle || previous.isOnline !== isOnline) {
    setPrevious({ mapStyle, isOnline });
    if (previous.mapStyle !== mapStyle || (isFallback && isOnline)) setPhase("loading");
  }

  useEffect(() => {
    if (phase !== "loading") return;
    const timeoutMs = isOnline ? ONLINE_TIMEOUT_MS : OFFLINE_TIMEOUT_MS;
    const timer = setTimeout(() => setPhase("loading-fallback"), timeoutMs);
    return () => clearTimeout(timer);
  }, [phase, mapStyle, isOnline]);

  useEffect(() => {
    if (!isFallback || !isOnline) return;
    const timer = setTimeout(() => setPhase("loading"), RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFallback, isOnline]);

  const handleStyleLoad = useCallback(
    () => setPhase(isFallback ? "fallback-loaded" : "loaded"),
    [isFallback],
  );

  return {
    status: STATUS_BY_PHASE[phase],
    isFallback,
    isLoaded: phase === "loaded" || phase === "fallback-loaded",
    handleStyleLoad,
  };
}
