import { getSeverityRank } from "../../../models/incident";
import { CATEGORY_COLORS, MAP_COLORS, PALETTE, SEVERITY_COLORS } from "../../../theme/colors";
import {
  createSelectionHalo,
  interpolateByZoom,
  matchColor,
  type Expression,
  type MapLayer,
} from "./MapLayer";

/** The radius of a disc image at `icon-size` 1, in points. */
export const DISC_IMAGE_RADIUS = 18;

const RANK: Expression = ["get", "rank"];
const WATCH_RANK = getSeverityRank("watch");
const WARNING_RANK = getSeverityRank("warning");
const EMERGENCY_RANK = getSeverityRank("emergency");
const DISC_RADIUS: Expression = ["interpolate", ["linear"], RANK, 0, 10.5, EMERGENCY_RANK, 17];
const CATEGORY_COLOR = matchColor("category", CATEGORY_COLORS);
const IS_EMERGENCY_AREA: Expression = ["==", ["get", "severity"], "emergency"];
const AREA_COLOR = ["case", IS_EMERGENCY_AREA, SEVERITY_COLORS.emergency.fill, CATEGORY_COLOR];
// Warnings for whole districts overlap, and their full fills would bury the local areas.
const AREA_OPACITY = ["case", IS_EMERGENCY_AREA, 0.15, ["get", "isDistrict"], 0.03, 0.15];
const BADGE_OFFSET = interpolateByZoom(2, ["literal", [9, -9]], 6, ["literal", [13, -13]]);

/** Markers shrink on the globe, where they would otherwise cover whole countries. */
function scaleByZoom(size: Expression): Expression {
  return interpolateByZoom(2, ["*", 0.65, size], 6, size);
}

function createDiscLayers(idPrefix: string): MapLayer[] {
  return [
    {
      id: `${idPrefix}-ring`,
      type: "circle",
      filter: [">=", RANK, WATCH_RANK],
      paint: {
        "circle-radius": scaleByZoom(["+", DISC_RADIUS, 0.5]),
        "circle-color": MAP_COLORS.outline,
        "circle-stroke-width": scaleByZoom(["case", ["==", RANK, WATCH_RANK], 1.5, 3]),
        "circle-stroke-color": [
          "step",
          RANK,
          SEVERITY_COLORS.watch.fill,
          ...[WARNING_RANK, PALETTE.white],
          ...[EMERGENCY_RANK, SEVERITY_COLORS.emergency.fill],
        ],
      },
    },
    {
      id: `${idPrefix}-disc`,
      type: "symbol",
      layout: {
        "icon-image": ["concat", "incident-", ["get", "category"]],
        "icon-size": scaleByZoom(["/", DISC_RADIUS, DISC_IMAGE_RADIUS]),
        "icon-allow-overlap": true,
        "symbol-sort-key": ["case", ["has", "isSelected"], EMERGENCY_RANK + 1, RANK],
      },
    },
  ];
}

export const AREA_LAYERS: MapLayer[] = [
  {
    id: "area-fill",
    type: "fill",
    paint: { "fill-color": AREA_COLOR, "fill-opacity": AREA_OPACITY },
  },
  {
    id: "area-edge",
    type: "line",
    layout: { "line-join": "round" },
    paint: { "line-color": AREA_COLOR, "line-width": interpolateByZoom(3, 0.6, 9, 1.6) },
  },
];

export const INCIDENT_DOT_LAYERS: MapLayer[] = [
  {
    id: "incident-dot",
    type: "circle",
    paint: {
      "circle-radius": interpolateByZoom(2, 2, 9, 4),
      "circle-color": CATEGORY_COLOR,
      "circle-stroke-color": MAP_COLORS.outline,
      "circle-stroke-width": interpolateByZoom(2, 0.5, 9, 1),
    },
  },
];

export const INCIDENT_LAYERS: MapLayer[] = [
  ...createDiscLayers("incident"),
  {
    id: "cluster-badge",
    type: "circle",
    filter: ["has", "count"],
    paint: {
      "circle-radius": ["step", ["get", "count"], 7, 10, 8.5, 100, 11],
      "circle-color": PALETTE.white,
      "circle-stroke-color": MAP_COLORS.outline,
      "circle-stroke-width": 1,
      "circle-translate": BADGE_OFFSET,
      "circle-translate-anchor": "viewport",
    },
  },
];

export const CLUSTER_LABEL_LAYERS: MapLayer[] = [
  {
    id: "cluster-count",
    type: "symbol",
    layout: { "text-field": ["get", "label"], "text-size": 10, "text-allow-overlap": true },
    paint: {
      "text-color": PALETTE.ink,
      "text-translate": BADGE_OFFSET,
      "text-translate-anchor": "viewport",
    },
  },
];

export const PINNED_INCIDENT_LAYERS: MapLayer[] = [
  {
    id: "pinned-incident-halo",
    type: "circle",
    filter: ["==", RANK, EMERGENCY_RANK],
    paint: {
      "circle-radius": interpolateByZoom(2, 19, 6, 29),
      "circle-color": SEVERITY_COLORS.emergency.fill,
      "circle-opacity": 0.35,
    },
  },
  createSelectionHalo("pinned-incident-selection", 27),
  ...createDiscLayers("pinned-incident"),
];
