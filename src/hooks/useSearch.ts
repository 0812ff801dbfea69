import { useMemo } from "react";

import { listSearchQueries } from "../feeds/aircraft/searchQueries";
import { MATCH_RANKS, parseQuery } from "../lib/search/findMatches";
import { findSearchGroups, type SearchGroup } from "../lib/search/searchGroups";
import type { SearchKind } from "../lib/search/searchResults";
import { useAircraftLookup, type AircraftLookup } from "./useAircraftLookup";
import { useRuntime } from "./useRuntime";
import { useSearchIndexes } from "./useSearchIndexes";
import { useStore } from "./useStore";

export interface Search {
  /** False while the text holds no letter or digit. */
  hasQuery: boolean;
  isIndexing: boolean;
  /** The matches in the loaded data, limited to the selected kind. */
  groups: SearchGroup[];
  /** Undefined when the text is unlikely to name an aircraft beyond the loaded ones. */
  worldwideLookup: AircraftLookup | undefined;
  /** Starts `worldwideLookup` if nothing loaded matches and it has no answer yet. */
  submit: () => void;
}

export function useSearch(text: string, selectedKind: SearchKind | undefined): Search {
  const { aircraft } = useRuntime();
  const isOnline = useStore("device", (state) => state.isOnline);
  const indexes = useSearchIndexes();
  const query = useMemo(() => parseQuery(text), [text]);
  const groups = useMemo(() => {
    const allGroups = query ? findSearchGroups(indexes, query) : [];
    return allGroups.filter(({ kind }) => selectedKind === undefined || kind === selectedKind);
  }, [indexes, query, selectedKind]);

  const networkQueries = listSearchQueries(text);
  const lookup = useAircraftLookup(JSON.stringify(networkQueries), () =>
    aircraft.searchNetwork(text),
  );
  const isIndexing = Object.values(indexes).includes(undefined);
  const includesAircraft = selectedKind === undefined || selectedKind === "aircraft";
  const canLookUp =
    !isIndexing && includesAircraft && networkQueries.length > 0 && !isAnswered(text, groups);

  function submit(): void {
    const hasNoAnswer = lookup.status === "idle" || lookup.status === "failed";
    if (canLookUp && isOnline && groups.length === 0 && hasNoAnswer) lookup.start();
  }

  return {
    hasQuery: query !== undefined,
    isIndexing,
    groups,
    worldwideLookup: canLookUp ? lookup : undefined,
    submit,
  };
}

/** A partial match answers a word such as "fire", but not a callsign: QFA1 is not QFA12. */
function isAnswered(text: string, [bestGroup]: SearchGroup[]): boolean {
  if (!bestGroup) return false;
  return bestGroup.bestRank === MATCH_RANKS.identifier || !/\d/.test(text);
}
