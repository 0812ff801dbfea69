import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { MISSING_VALUE } from "../../lib/format/quantities";
import { SPACING } from "../../theme/layout";
import Text from "./Text";

// A longer value reads better as a paragraph under its label.
const MAX_INLINE_VALUE_LENGTH = 30;

interface KeyValueRowProps {
  label: string;
  value: string | undefined;
}

export default function KeyValueRow({ label, value }: KeyValueRowProps): ReactElement {
  const text = value || MISSING_VALUE;
  const isInline = !useIsTextLarge() && text.length <= MAX_INLINE_VALUE_LENGTH;
  return (
    <View
      accessible
      accessibilityLabel={`${label}: ${text}`}
      style={[styles.row, isInline ? styles.inlineRow : styles.stackedRow]}
    >
      <Text variant="secondary" tone="mutedForeground" style={isInline && styles.inlineLabel}>
        {label}
      </Text>
      <Text selectable isTabular variant="label" style={isInline && styles.inlineValue}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  inlineRow: { flexDirection: "row", gap: SPACING.lg },
  stackedRow: { gap: SPACING.xs },
  inlineLabel: { maxWidth: "50%" },
  inlineValue: { flex: 1, textAlign: "right" },
});
