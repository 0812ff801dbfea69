import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../hooks/useTheme";
import { SPACING } from "../../theme/layout";

interface GroupedScrollViewProps {
  children: ReactNode;
}

/** The scrolling page behind `RowGroup` cards. */
export default function GroupedScrollView({ children }: GroupedScrollViewProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      // Otherwise this view takes the first tap inside a descendant dialog to dismiss the keyboard.
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: theme.groupedBackground }}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, padding: SPACING.lg },
});
