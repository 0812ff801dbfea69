import Navigation from "lucide-react-native/icons/navigation-2";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCompassRotation } from "../../hooks/useCompassRotation";
import { useTheme } from "../../hooks/useTheme";
import { getCompassPoint } from "../../lib/format/directions";
import type { OverheadRow } from "../../lib/sky/overhead";
import type { UserPosition } from "../../models/geo";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "../../theme/layout";
import SkyPlot, { type SkyMarker } from "../sky/SkyPlot";
import Text from "../ui/Text";
import { useSkyMarkers } from "./useSkyMarkers";

// The header, the chips, two rows and the tab bar, which stay visible on a small phone.
const SURROUNDING_HEIGHT = 396;
const MIN_PLOT_SIZE = 200;
const MAX_PLOT_SIZE = 312;

interface OverheadSkyProps {
  rows: readonly OverheadRow[];
  observer: UserPosition;
}

/** The sky plot of the Overhead tab. The clock and the compass re-render it, not the list. */
export default function OverheadSky({ rows, observer }: OverheadSkyProps): ReactElement {
  const markers = useSkyMarkers(rows, observer);
  return <CompassPlot markers={markers} />;
}

function CompassPlot({ markers }: { markers: readonly SkyMarker[] }): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const rotationDeg = useCompassRotation();
  const freeHeight = height - insets.top - insets.bottom - SURROUNDING_HEIGHT;
  const size = Math.min(Math.max(freeHeight, MIN_PLOT_SIZE), MAX_PLOT_SIZE, width - 2 * SPACING.lg);
  return (
    <View style={styles.container}>
      <SkyPlot size={size} markers={markers} rotationDeg={rotationDeg} />
      <OrientationLabel rotationDeg={rotationDeg} />
      <Text
        variant="footnote"
        tone="mutedForeground"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.key}
      >
        {"Centre is\nstraight up"}
      </Text>
    </View>
  );
}

const OrientationLabel = memo(function OrientationLabel({
  rotationDeg,
}: {
  rotationDeg: number | undefined;
}): ReactElement {
  const theme = useTheme();
  const facing = rotationDeg === undefined ? undefined : getCompassPoint(rotationDeg);
  return (
    <View
      accessible
      accessibilityLabel={`Sky plot, ${facing ? `facing ${facing.name}` : "north up"}`}
      style={styles.orientation}
    >
      <Navigation color={theme.accent} fill={theme.accent} size={12} />
      <Text
        variant="footnote"
        tone="mutedForeground"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {facing ? `Facing ${facing.abbreviation}` : "North up"}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  orientation: {
    position: "absolute",
    top: 0,
    left: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  key: { position: "absolute", top: 0, right: 0, textAlign: "right" },
});
