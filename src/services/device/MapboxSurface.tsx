// SKELETON
import type { ComponentType } from "react";

import type { MapSurfaceProps } from "../MapSurface";

export function createMapboxSurface(
  _accessToken: string | undefined,
): ComponentType<MapSurfaceProps> {
  return () => null;
}
