import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { SPACING } from "../../theme/layout";

interface ChipRowProps {
  /** Names the choice: "Radius". */
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A single choice among chips, between the screen's gutters. It scrolls when they do not fit. */
export default function ChipRow({
  accessibilityLabel,
  style,
  children,
}: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: SPACING.lg },
});
