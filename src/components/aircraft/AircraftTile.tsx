import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { getAircraftColor } from "../../lib/mapLayers/aircraftColor";
import type { Aircraft } from "../../models/aircraft";
import { SKY_COLORS } from "../../theme/colors";
import { RADII } from "../../theme/layout";
import SilhouetteIcon from "./SilhouetteIcon";

interface AircraftTileProps {
  aircraft: Aircraft;
}

/** The silhouette in its map colour, which needs a dark background in both themes. */
export default function AircraftTile({ aircraft }: AircraftTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <SilhouetteIcon
        silhouette={aircraft.silhouette}
        color={getAircraftColor(aircraft)}
        size={30}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 46,
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
    backgroundColor: SKY_COLORS.midSky,
  },
});
