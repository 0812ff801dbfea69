import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { IncidentCategory } from "../../models/incident";
import { SPACING } from "../../theme/layout";
import Chip from "../ui/Chip";
import ChipRow from "../ui/ChipRow";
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
    <ChipRow accessibilityLabel="Category" style={styles.row}>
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
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  all: { minWidth: 52 },
});
