import Siren from "lucide-react-native/icons/siren";
import { useMemo, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { AircraftLookup } from "../../hooks/useAircraftLookup";
import { useStore } from "../../hooks/useStore";
import { useTheme } from "../../hooks/useTheme";
import { getResultKey, SEARCH_KINDS } from "../../lib/search/searchResults";
import { listSuggestions } from "../../lib/search/suggestions";
import { SPACING } from "../../theme/layout";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import GroupHeader from "./GroupHeader";
import LookupCard from "./LookupCard";
import { KIND_DETAILS } from "./searchKinds";
import SearchResultRow from "./SearchResultRow";

interface SearchSuggestionsProps {
  emergencyLookup: AircraftLookup;
}

/** The content for an empty query. */
export default function SearchSuggestions({
  emergencyLookup,
}: SearchSuggestionsProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const aircraftList = useStore("aircraft", (state) => state.aircraft);
  const incidents = useStore("incidents", (state) => state.visibleIncidents);
  const catalog = useStore("spacecraft", (state) => state.coreCatalog);
  const position = useStore("location", (state) => state.position);
  const suggestions = useMemo(
    () => listSuggestions({ aircraftList, incidents, catalog, position }),
    [aircraftList, incidents, catalog, position],
  );

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    >
      <LookupCard
        lookup={emergencyLookup}
        icon={Siren}
        iconColor={theme.danger}
        title="Emergencies worldwide"
        hint="Aircraft squawking 7500, 7600 or 7700"
        emptyText="None reported"
      />
      {suggestions.length > 0 && <GroupHeader title="Suggestions" />}
      {suggestions.map((result) => (
        <SearchResultRow key={`${result.kind}:${getResultKey(result)}`} result={result} />
      ))}
      <View style={styles.help}>
        <RowGroup title="What you can search">
          {SEARCH_KINDS.map((kind) => {
            const { label, hint, icon } = KIND_DETAILS[kind];
            const iconColor = theme.mutedForeground;
            return (
              <Row key={kind} icon={icon} iconColor={iconColor} title={label} subtitle={hint} />
            );
          })}
        </RowGroup>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xl },
});
