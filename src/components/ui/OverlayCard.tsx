import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { ThemeContext } from "../../hooks/useTheme";
import { OVERLAY_COLORS, PALETTE } from "../../theme/colors";
import { RADII, SHADOWS } from "../../theme/layout";

/** A dark surface that floats over the map. Its content uses the overlay colours in both themes. */
export default function OverlayCard({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <ThemeContext value={OVERLAY_COLORS}>
      <View style={[styles.card, style]} {...viewProps} />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: PALETTE.overlay,
    borderColor: PALETTE.overlayHairline,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
});
