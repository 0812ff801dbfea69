import { useCallback, useEffect, type ComponentType, type ReactElement } from "react";
import { View } from "react-native";

import type { MapSurfaceProps } from "../../../src/services/MapSurface";
import { MAP_COLORS } from "../../../src/theme/colors";
import MapLibreSurface from "./MapLibreSurface";

function LoadingSurface(): ReactElement {
  return <View style={{ flex: 1, backgroundColor: MAP_COLORS.space }} />;
}

function MissingTokenSurface({ onStatusChange }: MapSurfaceProps): null {
  useEffect(() => onStatusChange("no-token"), [onStatusChange]);
  return null;
}

function UnreachableSurface({ onStatusChange, ...surfaceProps }: MapSurfaceProps): ReactElement {
  const handleLoad = useCallback(() => {
    const map = window.skyvaneMap;
    const baseLayerIds = map?.getLayersOrder().filter((id) => id.startsWith("base-")) ?? [];
    for (const id of baseLayerIds) map?.setLayoutProperty(id, "visibility", "none");
    map?.getCanvas().style.setProperty("background", MAP_COLORS.plainGround);
    onStatusChange("unreachable");
  }, [onStatusChange]);
  return <MapLibreSurface {...surfaceProps} onStatusChange={handleLoad} />;
}

/** Returns a surface that stays in the `MapStatus` named by `status`, or else the working map. */
export function getSimulatedSurface(status: string | null): ComponentType<MapSurfaceProps> {
  switch (status) {
    case "loading":
      return LoadingSurface;
    case "no-token":
      return MissingTokenSurface;
    case "unreachable":
      return UnreachableSurface;
    default:
      return MapLibreSurface;
  }
}
