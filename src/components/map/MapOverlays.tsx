import { LinearGradient } from "expo-linear-gradient";
import Layers from "lucide-react-native/icons/layers";
import type { ReactElement } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRuntime } from "../../hooks/useRuntime";
import { useStore } from "../../hooks/useStore";
import { applyOpacity, PALETTE } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import SquawkBanner from "../aircraft/SquawkBanner";
import DangerBanner from "../incidents/DangerBanner";
import WeatherChip from "../weather/WeatherChip";
import CameraButtons from "./CameraButtons";
import MapButton from "./MapButton";
import MapNotice from "./MapNotice";
import OverheadPill from "./OverheadPill";
import LiveStrip from "./strip/LiveStrip";

// Keeps the white status bar legible over a light map style.
const STATUS_BAR_SCRIM = [PALETTE.backdrop, applyOpacity(PALETTE.black, 0)] as const;
// Clears the map provider's logo and attribution.
const BOTTOM_OFFSET = 40;

interface MapOverlaysProps {
  /** Hides everything but the status and the banners, to leave room for the map above a sheet. */
  isSheetOpen: boolean;
  onOpenLayers: () => void;
}

export default function MapOverlays({ isSheetOpen, onOpenLayers }: MapOverlaysProps): ReactElement {
  const { stores } = useRuntime();
  const insets = useSafeAreaInsets();
  const hasMap = useStore("map", (state) => state.status !== "no-token");

  function handleTopLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab can report a height of 0.
    if (nativeEvent.layout.height > 0) stores.map.setState({ topInset: nativeEvent.layout.height });
  }

  return (
    <View style={styles.overlays}>
      <LinearGradient
        colors={STATUS_BAR_SCRIM}
        style={[styles.scrim, { height: insets.top + SPACING.xxl }]}
      />
      <View
        onLayout={handleTopLayout}
        style={[styles.top, { paddingTop: insets.top + SPACING.sm }]}
      >
        <LiveStrip isCompact={isSheetOpen} />
        <DangerBanner />
        <SquawkBanner />
      </View>
      {!isSheetOpen && (
        <>
          <View style={styles.tools}>
            <View style={styles.weather}>
              <WeatherChip />
            </View>
            <View style={styles.buttons}>
              <MapButton icon={Layers} accessibilityLabel="Layers" onPress={onOpenLayers} />
              {hasMap && <CameraButtons />}
            </View>
          </View>
          <View style={styles.bottom}>
            <MapNotice />
            {hasMap && <OverheadPill />}
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlays: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  top: { gap: SPACING.sm, paddingHorizontal: SPACING.md, pointerEvents: "box-none" },
  tools: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    pointerEvents: "box-none",
  },
  weather: { flex: 1, alignItems: "flex-start", pointerEvents: "box-none" },
  buttons: { gap: SPACING.sm, pointerEvents: "box-none" },
  bottom: {
    position: "absolute",
    left: SPACING.md,
    right: SPACING.md,
    bottom: BOTTOM_OFFSET,
    alignItems: "center",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
});
