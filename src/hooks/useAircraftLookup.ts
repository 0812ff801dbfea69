import { useState } from "react";

import { describeFeedError } from "../feeds/FeedError";
import { listAircraftResults, type SearchResult } from "../lib/search/searchResults";
import type { Aircraft } from "../models/aircraft";
import type { Timestamp } from "../models/time";

export type LookupState =
  | { status: "idle" | "loading" }
  | { status: "failed"; reason: string }
  | { status: "loaded"; results: SearchResult[]; loadedAt: Timestamp };

export type AircraftLookup = LookupState & { start: () => void };

/**
 * Tracks an on-demand request to the ADS-B network. Each `key` has its own state, so a slow
 * response never appears under a later query.
 */
export function useAircraftLookup(key: string, request: () => Promise<Aircraft[]>): AircraftLookup {
  const [stateByKey, setStateByKey] = useState<ReadonlyMap<string, LookupState>>(new Map());
  const state = stateByKey.get(key) ?? { status: "idle" };

  function setState(nextState: LookupState): void {
    setStateByKey((states) => new Map(states).set(key, nextState));
  }

  function start(): void {
    setState({ status: "loading" });
    request().then(
      (aircraft) =>
        setState({
          status: "loaded",
          results: listAircraftResults(aircraft),
          loadedAt: Date.now(),
        }),
      (error: unknown) => setState({ status: "failed", reason: describeFeedError(error) }),
    );
  }

  return { ...state, start };
}
