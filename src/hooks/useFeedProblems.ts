import { getFeedProblemKind, type FeedProblem } from "../lib/incidents/feedState";
import type { FeedId } from "../models/incident";
import { MINUTE_MS } from "../models/time";
import { useNow, useSetting, useStore } from "./useStore";

/** Returns an entry for each of `feedIds` that is not current or is switched off, in order. */
export function useFeedProblems(feedIds: readonly FeedId[]): FeedProblem[] {
  const statusByFeed = useStore("incidents", (state) => state.statusByFeed);
  const unresolvedIdsByFeed = useStore("incidents", (state) => state.unresolvedIdsByFeed);
  const isOnline = useStore("device", (state) => state.isOnline);
  const layers = useSetting("layers");
  const nowMs = useNow(MINUTE_MS);
  return feedIds.flatMap((feedId) => {
    const kind = getFeedProblemKind({
      status: statusByFeed[feedId],
      unresolvedCount: unresolvedIdsByFeed[feedId]?.length ?? 0,
      isLayerOn: layers[feedId],
      isOnline,
      nowMs,
    });
    return kind ? [{ feedId, kind }] : [];
  });
}
