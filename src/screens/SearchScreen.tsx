import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import KindChips from "../components/search/KindChips";
import SearchBar from "../components/search/SearchBar";
import SearchNotices from "../components/search/SearchNotices";
import SearchResults from "../components/search/SearchResults";
import SearchSuggestions from "../components/search/SearchSuggestions";
import IconButton from "../components/ui/IconButton";
import { useAircraftLookup } from "../hooks/useAircraftLookup";
import { useRuntime } from "../hooks/useRuntime";
import { useSearch } from "../hooks/useSearch";
import { useTheme } from "../hooks/useTheme";
import type { SearchKind } from "../lib/search/searchResults";
import { SPACING } from "../theme/layout";

export default function SearchScreen(): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { aircraft } = useRuntime();
  const [text, setText] = useState("");
  const [selectedKind, setSelectedKind] = useState<SearchKind>();
  const search = useSearch(text, selectedKind);
  const emergencyLookup = useAircraftLookup("emergencies", aircraft.listEmergenciesWorldwide);

  function handleChangeText(nextText: string): void {
    setText(nextText);
    // The chips disappear with the text, and a hidden filter would narrow the next search.
    if (nextText === "") setSelectedKind(undefined);
  }

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: theme.background }]}
    >
      <View
        style={[styles.header, { paddingTop: insets.top + SPACING.sm, borderColor: theme.border }]}
      >
        <View style={styles.barRow}>
          <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigation.goBack} />
          <SearchBar text={text} onChangeText={handleChangeText} onSubmit={search.submit} />
        </View>
        {search.hasQuery && (
          <KindChips selectedKind={selectedKind} onSelectKind={setSelectedKind} />
        )}
      </View>
      <SearchNotices text={text} />
      {search.hasQuery ? (
        <SearchResults
          text={text}
          search={search}
          selectedKind={selectedKind}
          onSelectKind={setSelectedKind}
        />
      ) : (
        <SearchSuggestions emergencyLookup={emergencyLookup} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm, borderBottomWidth: 1 },
  barRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
});
