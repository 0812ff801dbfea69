import Satellite from "lucide-react-native/icons/satellite";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useStore } from "../../hooks/useStore";
import { getPassPath } from "../../lib/orbit/passes";
import { locateInSky, type Observer } from "../../lib/orbit/propagation";
import { describeLookAngles } from "../../lib/sky/sentences";
import type { Pass, Spacecraft } from "../../models/spacecraft";
import { SKY_COLORS } from "../../theme/colors";
import { RADII } from "../../theme/layout";
import SkyPlot, { type SkyMarker } from "../sky/SkyPlot";

interface PassPlotProps {
  spacecraft: Spacecraft;
  observer: Observer;
  pass: Pass;
  size: number;
}

/** The path of `pass`. Its marker is at the highest point, and moves once the pass has begun. */
export default function PassPlot({
  spacecraft,
  observer,
  pass,
  size,
}: PassPlotProps): ReactElement {
  const path = useMemo(() => getPassPath(spacecraft, observer, pass), [spacecraft, observer, pass]);
  const liveAt = useStore("clock", ({ nowMs }) => (nowMs >= pass.riseAt ? nowMs : undefined));
  const livePosition = liveAt === undefined ? undefined : locateInSky(spacecraft, observer, liveAt);
  const lookAngles = livePosition ?? {
    azimuthDeg: pass.peakAzimuthDeg,
    elevationDeg: pass.peakElevationDeg,
  };
  const label = livePosition ? "Now" : "Highest";
  const marker: SkyMarker = {
    key: "spacecraft",
    lookAngles,
    label,
    accessibilityLabel: `${spacecraft.name}. ${label}: ${describeLookAngles(lookAngles)}`,
    icon: (
      <View style={styles.marker}>
        <Satellite color={SKY_COLORS.zenith} size={14} />
      </View>
    ),
  };
  return (
    <View style={styles.container}>
      <SkyPlot size={size} path={path} markers={[marker]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center" },
  marker: { padding: 4, borderRadius: RADII.pill, backgroundColor: SKY_COLORS.label },
});
