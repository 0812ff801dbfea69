import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { SEARCH_KINDS, type SearchKind } from "../../lib/search/searchResults";
import { SPACING } from "../../theme/layout";
import Chip from "../ui/Chip";
import { KIND_DETAILS } from "./searchKinds";

const FILTER_OPTIONS = [
  { kind: undefined, label: "All" },
  ...SEARCH_KINDS.map((kind) => ({ kind, label: KIND_DETAILS[kind].label })),
];

interface KindChipsProps {
  /** Undefined selects every kind. */
  selectedKind: SearchKind | undefined;
  onSelectKind: (kind: SearchKind | undefined) => void;
}

export default function KindChips({ selectedKind, onSelectKind }: KindChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel="Kind of result"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {FILTER_OPTIONS.map(({ kind, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={kind === selectedKind}
          onPress={() => onSelectKind(kind)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { flexGrow: 1 },
});
