import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { SectionList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../hooks/useTheme";
import { formatInteger } from "../../lib/format/quantities";
import type { SearchGroup } from "../../lib/search/searchGroups";
import { getResultKey, type SearchKind, type SearchResult } from "../../lib/search/searchResults";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/layout";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import GroupHeader from "./GroupHeader";
import { KIND_DETAILS } from "./searchKinds";
import SearchResultRow from "./SearchResultRow";

// Beside other groups, a long one is cut so that the next stays within reach.
const PREVIEW_ROW_COUNT = 4;

interface ResultSection {
  kind: SearchKind;
  totalCount: number;
}

interface SearchResultListProps {
  groups: readonly SearchGroup[];
  /** The list returns to its top when this changes, but not when a poll changes `groups`. */
  scrollResetKey: string;
  onSelectKind: (kind: SearchKind) => void;
  /** Shown after the groups. */
  children: ReactNode;
}

export default function SearchResultList({
  groups,
  scrollResetKey,
  onSelectKind,
  children,
}: SearchResultListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<SectionList<SearchResult, ResultSection>>(null);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  const sections = groups.map(({ kind, results }) => ({
    key: kind,
    kind,
    totalCount: results.length,
    data: groups.length > 1 ? results.slice(0, PREVIEW_ROW_COUNT) : results,
  }));
  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={getResultKey}
      renderItem={({ item }) => <SearchResultRow result={item} />}
      renderSectionHeader={({ section: { kind, totalCount } }) => (
        <GroupHeader title={`${KIND_DETAILS[kind].label} · ${formatInteger(totalCount)}`} />
      )}
      renderSectionFooter={({ section: { kind, totalCount, data } }) =>
        data.length < totalCount ? (
          <ShowAllButton kind={kind} totalCount={totalCount} onPress={() => onSelectKind(kind)} />
        ) : null
      }
      ListFooterComponent={<View>{children}</View>}
      initialNumToRender={12}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}

interface ShowAllButtonProps {
  kind: SearchKind;
  totalCount: number;
  onPress: () => void;
}

function ShowAllButton({ kind, totalCount, onPress }: ShowAllButtonProps): ReactElement {
  const theme = useTheme();
  const label = `Show all ${formatInteger(totalCount)} ${KIND_DETAILS[kind].label.toLowerCase()}`;
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.showAll}>
      <Text variant="label" tone="accent" style={styles.showAllLabel}>
        {label}
      </Text>
      <ChevronRight color={theme.accent} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  showAll: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  showAllLabel: { flexShrink: 1 },
});
