import type { Feature } from "geojson";
import { useCallback, type ReactElement } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { useSheetHeight } from "../../hooks/useSheetHeight";
import { useSetting, useStore } from "../../hooks/useStore";
import { findPressTarget } from "../../lib/mapLayers/pressTarget";
import type { MapStatus } from "../../models/camera";
import type { Coordinate } from "../../models/geo";
import { useMapCamera } from "./useMapCamera";
import { useMapShapes } from "./useMapShapes";

const CLUSTER_ZOOM_STEP = 2;

interface LiveMapProps {
  /** Moves the logo and attribution above the sheet. */
  isSheetOpen: boolean;
  onLongPress: (coordinate: Coordinate) => void;
}

/** Connects the map surface to the stores. It does not render when the data or the camera move. */
export default function LiveMap({ isSheetOpen, onLongPress }: LiveMapProps): ReactElement {
  const { services, stores } = useRuntime();
  const { MapSurface, haptics } = services;
  const shapes = useMapShapes();
  const camera = useMapCamera();
  const sheetHeight = useSheetHeight();
  const mapStyle = useSetting("mapStyle");
  const isTerrainPreviewOn = useStore("map", (state) => state.isTerrainPreviewOn);
  const isOnline = useStore("device", (state) => state.isOnline);

  const handleStatusChange = useCallback(
    (status: MapStatus) => stores.map.setState({ status }),
    [stores],
  );

  function handlePress(coordinate: Coordinate, features: readonly Feature[]): void {
    const { select, clearSelection } = stores.selection.getState();
    const target = findPressTarget(features, coordinate);
    if (!target) {
      clearSelection();
    } else if (target.selection) {
      haptics.play("selection");
      select(target.selection);
      stores.map.setState({ cameraTarget: { center: target.coordinate } });
    } else {
      clearSelection();
      const zoom = (stores.map.getState().viewport?.zoom ?? 0) + CLUSTER_ZOOM_STEP;
      stores.map.setState({ cameraTarget: { center: target.coordinate, zoom } });
    }
  }

  function handleLongPress(coordinate: Coordinate): void {
    haptics.play("impact");
    onLongPress(coordinate);
  }

  return (
    <MapSurface
      mapStyle={isTerrainPreviewOn ? "terrain3d" : mapStyle}
      shapes={shapes}
      cameraMoves={camera.moves}
      ornamentInset={isSheetOpen ? sheetHeight : 0}
      isOnline={isOnline}
      onStatusChange={handleStatusChange}
      onCameraChange={camera.handleCameraChange}
      onPress={handlePress}
      onLongPress={handleLongPress}
    />
  );
}
