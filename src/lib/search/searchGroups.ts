import { findMatches, type SearchMatches, type SearchQuery } from "./findMatches";
import type { SearchIndex } from "./searchIndex";
import { SEARCH_KINDS, type SearchKind } from "./searchResults";

export interface SearchGroup extends SearchMatches {
  kind: SearchKind;
}

/** An index is undefined until it has been built. */
export type SearchIndexes = Record<SearchKind, SearchIndex | undefined>;

/** Returns one group for each kind that has a match, starting with the kind of the best match. */
export function findSearchGroups(indexes: SearchIndexes, query: SearchQuery): SearchGroup[] {
  return SEARCH_KINDS.map((kind) => ({ kind, ...findMatches(indexes[kind] ?? [], query) }))
    .filter((group) => group.results.length > 0)
    .sort((first, second) => first.bestRank - second.bestRank);
}
