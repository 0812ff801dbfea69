import { GLOBE_ZOOM_THRESHOLD } from "../../../models/camera";
import { MAP_COLORS, SPACECRAFT_COLORS } from "../../../theme/colors";
import {
  ALWAYS_VISIBLE_ICON,
  createSelectionHalo,
  interpolateByZoom,
  LABEL_PAINT,
  matchColor,
  type Expression,
  type MapLayer,
} from "./MapLayer";

/** The night side fades out between the globe threshold and this zoom. */
export const MAX_NIGHT_ZOOM = GLOBE_ZOOM_THRESHOLD + 1;

const GROUP_COLOR = matchColor("group", SPACECRAFT_COLORS);
const IS_STATION: Expression = ["==", ["get", "group"], "station"];

export const NIGHT_LAYERS: MapLayer[] = [
  {
    id: "night-shade",
    type: "fill",
    maxzoom: MAX_NIGHT_ZOOM,
    paint: {
      "fill-color": MAP_COLORS.night,
      "fill-opacity": interpolateByZoom(GLOBE_ZOOM_THRESHOLD, 0.11, MAX_NIGHT_ZOOM, 0),
      "fill-antialias": false,
    },
  },
];

export const GROUND_TRACK_LAYERS: MapLayer[] = [
  {
    id: "ground-track",
    type: "line",
    layout: { "line-join": "round" },
    paint: {
      "line-color": GROUP_COLOR,
      "line-opacity": ["case", ["get", "isAhead"], 0.75, 0.22],
      "line-width": 1.25,
    },
  },
];

export const STARLINK_LAYERS: MapLayer[] = [
  {
    id: "starlink-dot",
    type: "circle",
    paint: {
      "circle-radius": [
        "interpolate",
        ["linear"],
        ["sqrt", ["coalesce", ["get", "count"], 1]],
        ...[1, 1.8],
        ...[8, 4],
      ],
      "circle-color": SPACECRAFT_COLORS.starlink,
      "circle-opacity": ["case", ["has", "count"], 0.5, 0.9],
    },
  },
];

export const SPACECRAFT_LAYERS: MapLayer[] = [
  createSelectionHalo("spacecraft-selection", 22),
  {
    id: "spacecraft-dot",
    type: "circle",
    filter: ["!", IS_STATION],
    paint: {
      "circle-radius": ["case", ["has", "isSelected"], 5, ["==", ["get", "group"], "bright"], 2, 3],
      "circle-color": GROUP_COLOR,
      "circle-stroke-color": GROUP_COLOR,
      "circle-stroke-opacity": 0.2,
      "circle-stroke-width": 2,
    },
  },
  {
    id: "station-icon",
    type: "symbol",
    filter: IS_STATION,
    layout: { ...ALWAYS_VISIBLE_ICON, "icon-image": "station" },
  },
];

export const SPACECRAFT_LABEL_LAYERS: MapLayer[] = [
  {
    id: "spacecraft-label",
    type: "symbol",
    layout: {
      "text-field": ["get", "label"],
      "text-size": 12,
      "text-anchor": "top",
      "text-offset": [0, 2.1],
    },
    paint: LABEL_PAINT,
  },
];
