import type { MapStatus } from "../models/camera";
import type { MapStyle } from "../models/settings";

export interface MapSurfaceProps {
  mapStyle: MapStyle;
  onStatusChange: (status: MapStatus) => void;
}
