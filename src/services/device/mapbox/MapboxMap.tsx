import { MapView, type MapState } from "@rnmapbox/maps";
import type { Feature, Point } from "geojson";
import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { wrapLongitude } from "../../../lib/geo/sphere";
import { runDetached } from "../../../lib/logging";
import { toCoordinate } from "../../../lib/mapLayers/features";
import { PRESS_AREA_SIZE } from "../../../lib/mapLayers/pressTarget";
import { PRESSABLE_LAYER_IDS } from "../../../lib/mapLayers/sources";
import type { Coordinate } from "../../../models/geo";
import { MAP_COLORS } from "../../../theme/colors";
import { SPACING } from "../../../theme/layout";
import type { MapSurfaceProps } from "../../MapSurface";
import { FALLBACK_STYLE_JSON, STYLE_URLS } from "./baseStyles";
import MapboxCamera from "./MapboxCamera";
import MapboxStyleContent from "./MapboxStyleContent";
import { useBaseStyle } from "./useBaseStyle";

type PressEvent = Feature<Point, { screenPointX: number; screenPointY: number }>;

function toWrappedCoordinate(position: number[]): Coordinate {
  const { lat, lon } = toCoordinate(position);
  return { lat, lon: wrapLongitude(lon) };
}

/** The map view. Mount it only after the access token is set: Android throws otherwise. */
export default function MapboxMap({
  mapStyle,
  shapes,
  cameraMoves,
  ornamentInset,
  isOnline,
  onStatusChange,
  onCameraChange,
  onPress,
  onLongPress,
}: MapSurfaceProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const { status, isFallback, isLoaded, handleStyleLoad } = useBaseStyle(mapStyle, isOnline);
  const [hasLoadedOnce, setHasLoadedOnce] = useState(false);
  if (isLoaded && !hasLoadedOnce) setHasLoadedOnce(true);

  useEffect(() => onStatusChange(status), [status, onStatusChange]);

  // Constant, because a new handler makes MapView register its events natively again.
  const handleCameraChange = useCallback(
    ({ properties: { center, zoom, pitch, heading }, gestures }: MapState) =>
      onCameraChange(
        { center: toWrappedCoordinate(center), zoom, pitchDeg: pitch, bearingDeg: heading },
        gestures.isGestureActive,
      ),
    [onCameraChange],
  );

  // ShapeSource's `onPress` is not used. It reports only the topmost source, however far from the
  // finger its marker is, and Android measures its hitbox in pixels (rnmapbox/maps#4339).
  async function reportPress({ geometry, properties }: PressEvent): Promise<void> {
    const { screenPointX: x, screenPointY: y } = properties;
    const reach = PRESS_AREA_SIZE / 2;
    const result = await mapRef.current?.queryRenderedFeaturesInRect(
      [y - reach, x - reach, y + reach, x + reach],
      [],
      PRESSABLE_LAYER_IDS,
    );
    onPress(toWrappedCoordinate(geometry.coordinates), result?.features ?? []);
  }

  const ornamentBottom = ornamentInset + SPACING.sm;
  return (
    <MapView
      ref={mapRef}
      testID="map"
      style={styles.map}
      styleURL={isFallback ? undefined : STYLE_URLS[mapStyle]}
      styleJSON={FALLBACK_STYLE_JSON}
      projection="globe"
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: SPACING.sm }}
      attributionPosition={{ bottom: ornamentBottom, right: SPACING.sm }}
      onDidFinishLoadingStyle={handleStyleLoad}
      onCameraChanged={handleCameraChange}
      // Android drops events under 10 ms apart (rnmapbox/maps#4426), which can include the last.
      onMapIdle={handleCameraChange}
      onPress={(event) => runDetached("Querying the map", reportPress(event))}
      onLongPress={({ geometry }) => onLongPress(toWrappedCoordinate(geometry.coordinates))}
    >
      <MapboxCamera moves={cameraMoves} canMove={hasLoadedOnce} />
      {isLoaded && (
        <MapboxStyleContent baseStyle={isFallback ? "fallback" : mapStyle} shapes={shapes} />
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: MAP_COLORS.space },
});
