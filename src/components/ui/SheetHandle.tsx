import { useBottomSheet, type BottomSheetHandleProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { RADII, SPACING } from "../../theme/layout";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/** The grabber. A screen reader cannot drag it, and the content scrolls only at full height. */
export default function SheetHandle({ animatedIndex }: BottomSheetHandleProps): ReactElement {
  const theme = useTheme();
  const sheet = useBottomSheet();

  function handleActivate(): void {
    if (Math.round(animatedIndex.get()) > 0) sheet.collapse();
    else sheet.expand();
  }

  return (
    <View
      accessible
      role="button"
      accessibilityLabel="Expand or collapse the sheet"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleActivate}
      style={styles.handle}
    >
      <View style={[styles.indicator, { backgroundColor: theme.mutedForeground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: "center", paddingTop: SPACING.sm },
  indicator: { width: 36, height: 4, borderRadius: RADII.pill, opacity: 0.5 },
});
