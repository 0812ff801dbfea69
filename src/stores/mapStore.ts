import { createStore, type StoreApi } from "zustand/vanilla";

import type { CameraTarget, MapStatus } from "../models/camera";
import type { Viewport } from "../models/geo";

export interface MapState {
  status: MapStatus;
  /** Undefined until the map reports its camera, and always without a map. */
  viewport: Viewport | undefined;
  /** True while the Map tab is the visible screen. */
  isVisible: boolean;
  /** The latest requested camera move. Each request is a new object. */
  cameraTarget: CameraTarget | undefined;
  /** The height that the strip and banners cover; a camera target is centred below it. */
  topInset: number;
  /** True while an incident's 3D view replaces the chosen style with terrain. */
  isTerrainPreviewOn: boolean;
}

export function createMapStore(): StoreApi<MapState> {
  return createStore<MapState>(() => ({
    status: "loading",
    viewport: undefined,
    isVisible: false,
    cameraTarget: undefined,
    topInset: 0,
    isTerrainPreviewOn: false,
  }));
}
