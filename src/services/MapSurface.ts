import type { Feature } from "geojson";
import type { StoreApi } from "zustand/vanilla";

import type { MapShapes } from "../lib/mapLayers/sources";
import type { CameraMove, CameraPose, MapStatus } from "../models/camera";
import type { Coordinate } from "../models/geo";
import type { MapStyle } from "../models/settings";

/**
 * A renderer of the sources and layers in lib/mapLayers. The data and the camera change each
 * second, so they are stores: the surface subscribes to them instead of being rendered again.
 */
export interface MapSurfaceProps {
  mapStyle: MapStyle;
  /** A source keeps the same object until its features change. */
  shapes: StoreApi<MapShapes>;
  /** The latest move. The surface applies it once it can, and then each later one. */
  cameraMoves: StoreApi<CameraMove>;
  /** The height that a sheet covers. The logo and attribution stay above it. */
  ornamentInset: number;
  isOnline: boolean;
  onStatusChange: (status: MapStatus) => void;
  /** Called for each frame of a movement. `isGesture` is true while the user moves the map. */
  onCameraChange: (pose: CameraPose, isGesture: boolean) => void;
  /** `features` are those of `PRESSABLE_LAYER_IDS` within `PRESS_AREA_SIZE` of the tap. */
  onPress: (coordinate: Coordinate, features: readonly Feature[]) => void;
  onLongPress: (coordinate: Coordinate) => void;
}
