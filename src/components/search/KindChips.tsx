import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SEARCH_KINDS, type SearchKind } from "../../lib/search/searchResults";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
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
    <ChipRow accessibilityLabel="Kind of result">
      {FILTER_OPTIONS.map(({ kind, label }) => (
        <Chip
          key={label}
          label={label}
          isSelected={kind === selectedKind}
          onPress={() => onSelectKind(kind)}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
