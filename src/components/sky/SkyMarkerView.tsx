import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { MarkerLayout } from "../../lib/sky/markerLayout";
import type { PlotPoint } from "../../lib/sky/plotGeometry";
import type { LookAngles } from "../../models/geo";
import { SKY_COLORS } from "../../theme/colors";
import { MIN_TOUCH_SIZE, RADII } from "../../theme/layout";
import Touchable from "../ui/Touchable";
import RotatedView from "./RotatedView";
import SkyLabel from "./SkyLabel";

export interface SkyMarker {
  key: string;
  lookAngles: LookAngles;
  label?: string;
  accessibilityLabel: string;
  /** At most `MARKER_ICON_SIZE`, in a light colour. It turns with the plot; its top is north. */
  icon: ReactNode;
  onPress?: () => void;
}

interface SkyMarkerViewProps {
  marker: SkyMarker;
  point: PlotPoint;
  layout: MarkerLayout | undefined;
  rotationDeg: number;
}

export default function SkyMarkerView({
  marker: { label, accessibilityLabel, icon, onPress },
  point,
  layout,
  rotationDeg,
}: SkyMarkerViewProps): ReactElement {
  const glyph = layout?.isCollapsed ? <View style={styles.dot} /> : icon;
  const placement = {
    zIndex: layout?.isCollapsed ? 0 : 1,
    transform: [{ translateX: point.x }, { translateY: point.y }],
  };
  return (
    <View style={[styles.square, placement]}>
      {label !== undefined && layout?.labelBox && (
        <RotatedView angleDeg={rotationDeg} style={styles.square}>
          <SkyLabel text={label} box={layout.labelBox} color={SKY_COLORS.label} />
        </RotatedView>
      )}
      {onPress ? (
        <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={styles.square}>
          {glyph}
        </Touchable>
      ) : (
        <View accessible role="img" accessibilityLabel={accessibilityLabel}>
          {glyph}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: {
    width: 4,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: SKY_COLORS.line,
    opacity: 0.7,
  },
});
