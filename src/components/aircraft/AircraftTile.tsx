import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getAircraftColor } from "../../lib/mapLayers/aircraftColor";
import type { Aircraft } from "../../models/aircraft";
import { SKY_COLORS } from "../../theme/colors";
import { RADII } from "../../theme/layout";
import SilhouetteIcon from "./SilhouetteIcon";

const SILHOUETTE_FRACTION = 0.66;

interface AircraftTileProps {
  aircraft: Aircraft;
  size: number;
}

/** The aircraft's map marker on a dark tile, where its colour is legible in both themes. */
export default function AircraftTile({ aircraft, size }: AircraftTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <SilhouetteIcon
        silhouette={aircraft.silhouette}
        color={getAircraftColor(aircraft)}
        size={size * SILHOUETTE_FRACTION}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.chip,
    backgroundColor: SKY_COLORS.midSky,
  },
});
