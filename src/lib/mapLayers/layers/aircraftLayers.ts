import { AIRCRAFT_COLORS, MAP_COLORS, PALETTE } from "../../../theme/colors";
import {
  ALWAYS_VISIBLE_ICON,
  createSelectionHalo,
  interpolateByZoom,
  LABEL_PAINT,
  type Expression,
  type MapLayer,
} from "./MapLayer";

const IS_HIGHLIGHTED: Expression = ["any", ["has", "isEmergency"], ["has", "isSelected"]];
const ROUND_LINE = { "line-cap": "round", "line-join": "round" };

function getIconSize(scale: number): Expression {
  return ["case", IS_HIGHLIGHTED, 1, ["has", "isOnGround"], scale * 0.6, scale];
}

export const COVERAGE_LAYERS: MapLayer[] = [
  {
    id: "coverage-edge",
    type: "line",
    paint: {
      "line-color": AIRCRAFT_COLORS.ground,
      "line-width": 1,
      "line-dasharray": [3, 3],
    },
  },
];

export const TRAIL_LAYERS: MapLayer[] = [
  {
    id: "trail-casing",
    type: "line",
    layout: ROUND_LINE,
    paint: { "line-color": MAP_COLORS.outline, "line-opacity": 0.5, "line-width": 5 },
  },
  {
    id: "trail-line",
    type: "line",
    layout: ROUND_LINE,
    paint: { "line-color": ["get", "color"], "line-width": 3 },
  },
];

export const AIRCRAFT_LAYERS: MapLayer[] = [
  createSelectionHalo("aircraft-selection", 24),
  {
    id: "aircraft-emergency-ring",
    type: "circle",
    filter: ["has", "isEmergency"],
    paint: {
      "circle-radius": 21,
      "circle-color": AIRCRAFT_COLORS.emergency,
      "circle-opacity": 0.18,
      "circle-stroke-color": AIRCRAFT_COLORS.emergency,
      "circle-stroke-width": 2,
    },
  },
  {
    id: "aircraft-icon",
    type: "symbol",
    layout: {
      ...ALWAYS_VISIBLE_ICON,
      "icon-image": ["get", "icon"],
      "icon-size": interpolateByZoom(
        ...[2, getIconSize(0.3)],
        ...[6, getIconSize(0.6)],
        ...[9, getIconSize(0.85)],
        ...[12, getIconSize(1)],
      ),
      "icon-rotate": ["get", "headingDeg"],
      "icon-rotation-alignment": "map",
      "symbol-sort-key": ["case", IS_HIGHLIGHTED, 2, ["has", "isOnGround"], 0, 1],
    },
    paint: {
      "icon-color": ["get", "color"],
      "icon-opacity": ["case", ["has", "isFaded"], 0.45, 1],
      "icon-halo-color": MAP_COLORS.outline,
      "icon-halo-width": interpolateByZoom(2, 0.3, 9, 1.1),
    },
  },
];

export const AIRCRAFT_LABEL_LAYERS: MapLayer[] = [
  {
    id: "aircraft-label",
    type: "symbol",
    filter: ["!", IS_HIGHLIGHTED],
    layout: {
      "text-field": ["get", "label"],
      "text-size": 10,
      "text-anchor": "top",
      "text-offset": [0, 1.5],
      "text-letter-spacing": 0.04,
      "text-padding": 3,
    },
    paint: { ...LABEL_PAINT, "text-color": MAP_COLORS.secondaryLabel },
  },
  {
    // Reserves the middle of each aircraft, so that a neighbour's label is dropped, not covered.
    id: "aircraft-label-obstacle",
    type: "symbol",
    layout: { "icon-image": "light", "icon-size": 0.45, "icon-allow-overlap": true },
    paint: { "icon-opacity": 0 },
  },
  {
    id: "aircraft-highlight-label",
    type: "symbol",
    filter: IS_HIGHLIGHTED,
    layout: {
      "text-field": ["get", "label"],
      "text-size": 12,
      "text-anchor": "top",
      "text-offset": [0, 2.4],
      "text-allow-overlap": true,
    },
    paint: {
      ...LABEL_PAINT,
      "text-color": ["case", ["has", "isEmergency"], MAP_COLORS.emergencyLabel, PALETTE.white],
    },
  },
];
