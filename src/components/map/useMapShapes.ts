import { useContext, useEffect, useState } from "react";
import type { StoreApi } from "zustand/vanilla";

import { useRuntime } from "../../hooks/useRuntime";
import { ScreenVisibilityContext } from "../../hooks/useStore";
import type { MapShapes } from "../../lib/mapLayers/sources";
import { createMapShapeSource } from "../../stores/mapShapes";

/** Returns the map's sources, which are kept up to date while the screen is visible. */
export function useMapShapes(): StoreApi<MapShapes> {
  const { stores } = useRuntime();
  const isVisible = useContext(ScreenVisibilityContext);
  const [source] = useState(() => createMapShapeSource(stores));
  useEffect(() => (isVisible ? source.start() : undefined), [source, isVisible]);
  return source.shapes;
}
