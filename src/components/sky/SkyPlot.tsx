import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getCompassPoint } from "../../lib/format/directions";
import {
  areOverlapping,
  layOutMarkers,
  MARKER_LABEL_HEIGHT,
  type Box,
} from "../../lib/sky/markerLayout";
import { getPolarPoint, projectLookAngles } from "../../lib/sky/plotGeometry";
import type { LookAngles } from "../../models/geo";
import { applyOpacity, SKY_COLORS } from "../../theme/colors";
import RotatedView from "./RotatedView";
import SkyDome, { RING_ELEVATIONS_DEG } from "./SkyDome";
import SkyLabel from "./SkyLabel";
import SkyMarkerView, { type SkyMarker } from "./SkyMarkerView";
import SkyPath from "./SkyPath";

export type { SkyMarker };

const BEZEL_WIDTH = 23;
const COMPASS_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];
const SCALE_LABEL_SIZE = { width: 24, height: MARKER_LABEL_HEIGHT };
const SCALE_LABEL_COLOR = applyOpacity(SKY_COLORS.line, 0.8);
// Below this horizon radius the elevation labels would touch each other.
const MIN_RADIUS_FOR_RING_LABELS = 70;

interface SkyPlotProps {
  size: number;
  /** In order of priority: where two collide, the later one loses its label or becomes a dot. */
  markers: readonly SkyMarker[];
  /** A pass, from its rise to its set. */
  path?: readonly LookAngles[];
  /** The azimuth at the top. The plot turns through the numeric difference, so do not wrap it. */
  rotationDeg?: number;
}

function listRingLabels(horizonRadius: number): { text: string; box: Box }[] {
  if (horizonRadius < MIN_RADIUS_FOR_RING_LABELS) return [];
  return RING_ELEVATIONS_DEG.map((elevationDeg) => ({
    text: `${elevationDeg}°`,
    box: {
      ...projectLookAngles({ azimuthDeg: 0, elevationDeg }, horizonRadius),
      ...SCALE_LABEL_SIZE,
    },
  }));
}

/** The sky above the user: the horizon is the outer ring and the zenith is the centre. */
export default function SkyPlot({
  size,
  markers,
  path,
  rotationDeg = 0,
}: SkyPlotProps): ReactElement {
  const horizonRadius = size / 2 - BEZEL_WIDTH;
  // Labels stay upright, so their collisions depend on the rotated positions.
  const rotatedMarkers = markers.map(({ lookAngles, label }) => ({
    ...projectLookAngles(lookAngles, horizonRadius, rotationDeg),
    label,
  }));
  const rotatedPath = path?.map((lookAngles) =>
    projectLookAngles(lookAngles, horizonRadius, rotationDeg),
  );
  const { markerLayouts, occupiedBoxes } = layOutMarkers(
    rotatedMarkers,
    horizonRadius,
    rotatedPath,
  );
  const ringLabels = listRingLabels(horizonRadius).filter(
    ({ box }) => !occupiedBoxes.some((occupiedBox) => areOverlapping(box, occupiedBox)),
  );

  return (
    <View style={[styles.plot, { width: size, height: size }]}>
      <RotatedView angleDeg={-rotationDeg} style={styles.layer}>
        <SkyDome size={size} horizonRadius={horizonRadius} />
        {path && <SkyPath size={size} horizonRadius={horizonRadius} path={path} />}
        {COMPASS_BEARINGS_DEG.map((bearingDeg) => (
          <CompassLabel
            key={bearingDeg}
            bearingDeg={bearingDeg}
            radius={horizonRadius + BEZEL_WIDTH / 2}
            rotationDeg={rotationDeg}
          />
        ))}
      </RotatedView>
      <View style={styles.layer}>
        {ringLabels.map(({ text, box }) => (
          <SkyLabel key={text} text={text} box={box} color={SCALE_LABEL_COLOR} />
        ))}
      </View>
      <RotatedView angleDeg={-rotationDeg} style={styles.layer}>
        {markers.map((marker, index) => (
          <SkyMarkerView
            key={marker.key}
            marker={marker}
            point={projectLookAngles(marker.lookAngles, horizonRadius)}
            layout={markerLayouts[index]}
            rotationDeg={rotationDeg}
          />
        ))}
      </RotatedView>
    </View>
  );
}

interface CompassLabelProps {
  bearingDeg: number;
  radius: number;
  rotationDeg: number;
}

// The markers move each second, and the compass labels do not.
const CompassLabel = memo(function CompassLabel({
  bearingDeg,
  radius,
  rotationDeg,
}: CompassLabelProps): ReactElement {
  const { x, y } = getPolarPoint(bearingDeg, radius);
  const isCardinal = bearingDeg % 90 === 0;
  return (
    <View style={[styles.compassLabel, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <RotatedView angleDeg={rotationDeg} style={styles.layer}>
        <SkyLabel
          text={getCompassPoint(bearingDeg).abbreviation}
          box={{ x: 0, y: 0, ...SCALE_LABEL_SIZE }}
          variant={isCardinal ? "badge" : "footnote"}
          color={isCardinal ? SKY_COLORS.label : SCALE_LABEL_COLOR}
        />
      </RotatedView>
    </View>
  );
});

const styles = StyleSheet.create({
  // Unclipped, the corners of a rotated layer would take the touches of neighbouring controls.
  plot: { overflow: "hidden" },
  layer: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  compassLabel: { position: "absolute", ...SCALE_LABEL_SIZE },
});
