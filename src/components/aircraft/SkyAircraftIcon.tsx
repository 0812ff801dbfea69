import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getAircraftColor } from "../../lib/mapLayers/aircraftColor";
import { MARKER_ICON_SIZE } from "../../lib/sky/markerLayout";
import type { Aircraft } from "../../models/aircraft";
import { AIRCRAFT_COLORS, applyOpacity } from "../../theme/colors";
import { RADII } from "../../theme/layout";
import SilhouetteIcon from "./SilhouetteIcon";

interface SkyAircraftIconProps {
  aircraft: Aircraft;
}

/** An aircraft on the sky plot. A ring marks an emergency without relying on its colour. */
export default function SkyAircraftIcon({ aircraft }: SkyAircraftIconProps): ReactElement {
  return (
    <View style={aircraft.isEmergency && styles.emergencyRing}>
      <SilhouetteIcon
        silhouette={aircraft.silhouette}
        color={getAircraftColor(aircraft)}
        size={aircraft.isEmergency ? MARKER_ICON_SIZE - 4 : MARKER_ICON_SIZE}
        headingDeg={aircraft.headingDeg}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emergencyRing: {
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: AIRCRAFT_COLORS.emergency,
    backgroundColor: applyOpacity(AIRCRAFT_COLORS.emergency, 0.15),
  },
});
