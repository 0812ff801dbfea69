import type { FeedFacts } from "../components/incidents/feedTexts";
import type { FeedId } from "../models/incident";
import { MINUTE_MS } from "../models/time";
import { useNow, useStore } from "./useStore";

export function useFeedFacts(feedId: FeedId): FeedFacts {
  return {
    status: useStore("incidents", (state) => state.statusByFeed[feedId]),
    incidentCount: useStore("incidents", (state) => state.incidentsByFeed[feedId]?.length ?? 0),
    isLayerOn: useStore("settings", (state) => state.settings.layers[feedId]),
    isActive: useStore("incidents", (state) => state.activeFeedIds.includes(feedId)),
    isOnline: useStore("device", (state) => state.isOnline),
    nowMs: useNow(MINUTE_MS),
  };
}
