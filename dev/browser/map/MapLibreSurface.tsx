// SKELETON
import type { MapSurfaceProps } from "../../../src/services/MapSurface";

export default function MapLibreSurface(_props: MapSurfaceProps): null {
  return null;
}
