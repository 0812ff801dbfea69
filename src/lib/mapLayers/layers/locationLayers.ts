import { DARK_COLORS, PALETTE } from "../../../theme/colors";
import { ALWAYS_VISIBLE_ICON, interpolateByZoom, LABEL_PAINT, type MapLayer } from "./MapLayer";

export const ALERT_RING_LAYERS: MapLayer[] = [
  {
    id: "alert-ring",
    type: "line",
    minzoom: 5,
    paint: { "line-color": DARK_COLORS.accent, "line-opacity": 0.9, "line-width": 1 },
  },
];

export const USER_LAYERS: MapLayer[] = [
  {
    id: "user-halo",
    type: "circle",
    paint: {
      "circle-radius": interpolateByZoom(2, 9, 7, 17),
      "circle-color": PALETTE.accent,
      "circle-opacity": 0.3,
    },
  },
  {
    id: "user-dot",
    type: "circle",
    paint: {
      "circle-radius": interpolateByZoom(2, 3.5, 7, 6),
      "circle-color": PALETTE.accent,
      "circle-stroke-color": PALETTE.white,
      "circle-stroke-width": interpolateByZoom(2, 1.5, 7, 2.5),
    },
  },
];

export const SAVED_LOCATION_LAYERS: MapLayer[] = [
  {
    id: "saved-location-icon",
    type: "symbol",
    layout: {
      ...ALWAYS_VISIBLE_ICON,
      "icon-image": "saved-location",
      "icon-anchor": "bottom",
      "icon-size": interpolateByZoom(2, 0.6, 7, 1),
    },
  },
];

export const SAVED_LOCATION_LABEL_LAYERS: MapLayer[] = [
  {
    id: "saved-location-label",
    type: "symbol",
    minzoom: 5,
    layout: {
      "text-field": ["get", "label"],
      "text-size": 12,
      "text-anchor": "top",
      "text-offset": [0, 0.3],
    },
    paint: LABEL_PAINT,
  },
];
