import "maplibre-gl/dist/maplibre-gl.css";

import type { Map as MapLibreMap, MapMouseEvent } from "maplibre-gl";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import Text from "../../../src/components/ui/Text";
import { PRESS_AREA_SIZE } from "../../../src/lib/mapLayers/pressTarget";
import { PRESSABLE_LAYER_IDS } from "../../../src/lib/mapLayers/sources";
import type { Coordinate } from "../../../src/models/geo";
import type { MapSurfaceProps } from "../../../src/services/MapSurface";
import { MAP_COLORS, OVERLAY_COLORS } from "../../../src/theme/colors";
import { SPACING } from "../../../src/theme/layout";
import {
  addImages,
  applyBaseStyle,
  applyCameraMove,
  createPreviewMap,
  synchronizeShapes,
} from "./previewMap";
import { paintSpaceBackdrop } from "./spaceBackdrop";

// The filter gives the map its own compositing surface. Without one, Chromium's software
// compositor crops the top of the canvas wherever an opaque view covers its bottom.
const CONTAINER_STYLE = { position: "absolute", inset: 0, filter: "blur(0)" } as const;

function getEventCoordinate({ lngLat }: MapMouseEvent): Coordinate {
  return { lat: lngLat.lat, lon: lngLat.wrap().lng };
}

/** The browser's stand-in for MapboxSurface. A right click stands in for a long press. */
export default function MapLibreSurface({
  mapStyle,
  shapes,
  cameraMoves,
  ornamentInset,
  onStatusChange,
  onCameraChange,
  onPress,
  onLongPress,
}: MapSurfaceProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const [initialStyle] = useState(mapStyle);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();

  const handleMove = useEffectEvent((map: MapLibreMap, isGesture: boolean) => {
    const { lat, lng } = map.getCenter().wrap();
    const angles = { pitchDeg: map.getPitch(), bearingDeg: map.getBearing() };
    paintSpaceBackdrop(map);
    onCameraChange({ center: { lat, lon: lng }, zoom: map.getZoom(), ...angles }, isGesture);
  });

  const handleClick = useEffectEvent((event: MapMouseEvent) => {
    const { x, y } = event.point;
    const reach = PRESS_AREA_SIZE / 2;
    const features = event.target.queryRenderedFeatures(
      [
        [x - reach, y - reach],
        [x + reach, y + reach],
      ],
      { layers: PRESSABLE_LAYER_IDS },
    );
    onPress(getEventCoordinate(event), features);
  });

  const handleContextMenu = useEffectEvent((event: MapMouseEvent) => {
    onLongPress(getEventCoordinate(event));
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createPreviewMap(containerRef.current, initialStyle);
    applyCameraMove(map, cameraMoves.getState());
    map.on("style.load", () => void addImages(map).then(() => setLoadedMap(map)));
    map.on("move", (event) => handleMove(map, event.originalEvent !== undefined));
    map.on("click", (event) => handleClick(event));
    map.on("contextmenu", (event) => handleContextMenu(event));
    return () => map.remove();
  }, [cameraMoves, initialStyle]);

  useEffect(() => {
    if (!loadedMap) return;
    applyCameraMove(loadedMap, cameraMoves.getState());
    const subscriptions = [
      cameraMoves.subscribe((move) => applyCameraMove(loadedMap, move)),
      synchronizeShapes(loadedMap, shapes),
    ];
    // Browser tests reach the map through this global; see dev/preview/mapControls.ts.
    Object.assign(window, { skyvaneMap: loadedMap });
    onStatusChange("ready");
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [loadedMap, cameraMoves, shapes, onStatusChange]);

  useEffect(() => {
    if (loadedMap) applyBaseStyle(loadedMap, mapStyle);
  }, [loadedMap, mapStyle]);

  return (
    <View style={styles.surface}>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      <Text variant="footnote" style={[styles.credit, { bottom: ornamentInset + SPACING.xs }]}>
        © OpenStreetMap · GeoNames
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, backgroundColor: MAP_COLORS.space },
  credit: {
    position: "absolute",
    left: SPACING.sm,
    color: OVERLAY_COLORS.mutedForeground,
    fontSize: 9,
    pointerEvents: "none",
  },
});
