import { useEffect, useMemo, useState } from "react";

import type { SearchIndexes } from "../lib/search/searchGroups";
import { createIndexer, type Indexer, type SearchIndex } from "../lib/search/searchIndex";
import {
  listAircraftResults,
  listIncidentResults,
  listSpacecraftResults,
} from "../lib/search/searchResults";
import { useStore } from "./useStore";

// Module scope lets a reopened screen reuse the indexes of unchanged data.
const indexAircraft = createIndexer(listAircraftResults);
const indexIncidents = createIndexer(listIncidentResults);
const indexSpacecraft = createIndexer(listSpacecraftResults);

export function useSearchIndexes(): SearchIndexes {
  const aircraftList = useStore("aircraft", (state) => state.aircraft);
  const incidents = useStore("incidents", (state) => state.visibleIncidents);
  const catalog = useStore("spacecraft", (state) => state.catalog);
  const aircraft = useSearchIndex(aircraftList, indexAircraft);
  const incident = useSearchIndex(incidents, indexIncidents);
  const spacecraft = useSearchIndex(catalog, indexSpacecraft);
  return useMemo(() => ({ aircraft, incident, spacecraft }), [aircraft, incident, spacecraft]);
}

/** Returns the previous index while changed `records` are indexed, so that results do not flash. */
function useSearchIndex<TRecord>(
  records: readonly TRecord[],
  indexRecords: Indexer<TRecord>,
): SearchIndex | undefined {
  const [index, setIndex] = useState<SearchIndex>();
  useEffect(() => {
    let isCurrent = true;
    void indexRecords(records).then((builtIndex) => {
      if (isCurrent) setIndex(builtIndex);
    });
    return () => {
      isCurrent = false;
    };
  }, [records, indexRecords]);
  return index;
}
