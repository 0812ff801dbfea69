import Globe from "lucide-react-native/icons/globe";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Search } from "../../hooks/useSearch";
import type { SearchKind } from "../../lib/search/searchResults";
import { SPACING } from "../../theme/layout";
import EmptyState from "../ui/EmptyState";
import SkeletonList from "../ui/SkeletonList";
import LookupCard from "./LookupCard";
import { KIND_DETAILS } from "./searchKinds";
import SearchResultList from "./SearchResultList";

interface SearchResultsProps {
  text: string;
  search: Search;
  selectedKind: SearchKind | undefined;
  onSelectKind: (kind: SearchKind | undefined) => void;
}

/** The content for a query: its matches, or the reason that there are none. */
export default function SearchResults({
  text,
  search: { groups, isIndexing, worldwideLookup: lookup },
  selectedKind,
  onSelectKind,
}: SearchResultsProps): ReactElement {
  if (isIndexing && groups.length === 0) {
    return (
      <View style={styles.skeleton}>
        <SkeletonList accessibilityLabel="Searching" />
      </View>
    );
  }

  const hasWorldwideResults = lookup?.status === "loaded" && lookup.results.length > 0;
  return (
    <SearchResultList
      groups={groups}
      scrollResetKey={`${selectedKind} ${text}`}
      onSelectKind={onSelectKind}
    >
      {lookup && (
        <LookupCard
          lookup={lookup}
          icon={Globe}
          title={`Search worldwide for ${text.trim().toUpperCase()}`}
          hint="As a callsign, registration or hex"
          emptyText="Not being tracked right now"
        />
      )}
      {groups.length === 0 && !hasWorldwideResults && (
        <NoMatchState kind={selectedKind} onSelectAllKinds={() => onSelectKind(undefined)} />
      )}
    </SearchResultList>
  );
}

interface NoMatchStateProps {
  kind: SearchKind | undefined;
  onSelectAllKinds: () => void;
}

// The message names what was searched, so that no match is not read as an all-clear.
function NoMatchState({ kind, onSelectAllKinds }: NoMatchStateProps): ReactElement {
  return (
    <View style={styles.noMatch}>
      <EmptyState
        isCompact
        icon={SearchX}
        title={kind ? `No matching ${KIND_DETAILS[kind].label.toLowerCase()}` : "No matches"}
        message="Search covers what the map has loaded. For another area, move the map there first, and check that its layers are on."
        action={kind && { label: "Search everything", onPress: onSelectAllKinds }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, padding: SPACING.lg },
  noMatch: { paddingTop: SPACING.xxxl },
});
