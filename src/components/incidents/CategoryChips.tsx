import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { IncidentCategory } from "../../models/incident";
import { SPACING } from "../../theme/layout";
import Chip from "../ui/Chip";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "./categoryIcons";

interface CategoryChipsProps {
  categories: readonly IncidentCategory[];
  /** Undefined selects "All". */
  value: IncidentCategory | undefined;
  onChange: (category: IncidentCategory | undefined) => void;
}

export default function CategoryChips({
  categories,
  value,
  onChange,
}: CategoryChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="All"
        isSelected={!value}
        onPress={() => onChange(undefined)}
        style={styles.all}
      />
      {categories.map((category) => (
        <Chip
          key={category}
          icon={CATEGORY_ICONS[category]}
          label={CATEGORY_LABELS[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  all: { minWidth: 52 },
});
