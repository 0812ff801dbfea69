import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";

import type { MapStyle } from "../../../src/models/settings";

export const RELIEF_IMAGE_ID = "relief";
export const LABEL_FONTS = ["Roboto", "Helvetica Neue", "Arial"];

const SYDNEY_METRES_PER_POINT_AT_ZOOM_0 = 65_000;

interface BasePalette {
  land: string;
  desert: string;
  forest: string;
  ice: string;
  urban: string;
  reliefOpacity: number;
  /** The water on the globe and in a local view. */
  water: [string, string];
  shore: string;
  road: string;
  border: string;
  label: string;
  labelHalo: string;
}

const PALETTES: Record<MapStyle, BasePalette> = {
  dark: {
    land: "#212731",
    desert: "#3A3A42",
    forest: "#1F2C2F",
    ice: "#566174",
    urban: "#2C313E",
    reliefOpacity: 0.16,
    water: ["#0C1730", "#0B111D"],
    shore: "#3A4A66",
    road: "#565E72",
    border: "#5B6478",
    label: "#8B94A7",
    labelHalo: "#151922",
  },
  terrain3d: {
    land: "#62805F",
    desert: "#B5A27A",
    forest: "#456B4C",
    ice: "#E5ECF2",
    urban: "#8C9088",
    reliefOpacity: 0.55,
    water: ["#2B5C94", "#2F6088"],
    shore: "#79A9C9",
    road: "#E8DDB5",
    border: "#F1E9DA",
    label: "#F4F6F0",
    labelHalo: "#33443A",
  },
  satellite: {
    land: "#33482B",
    desert: "#B08E5C",
    forest: "#1B361C",
    ice: "#E8EEF4",
    urban: "#66665E",
    reliefOpacity: 0.6,
    water: ["#0A2550", "#0A2238"],
    shore: "#1F5C6E",
    road: "#A9A58F",
    border: "#D7DCE0",
    label: "#E6E9EC",
    labelHalo: "#141A14",
  },
};

/** The zoom from which a town of at least this many thousand people is named. */
const TOWN_TIERS = [
  { minzoom: 10.5, minPopulation: 0, textSize: 11 },
  { minzoom: 7.5, minPopulation: 18, textSize: 11 },
  { minzoom: 5, minPopulation: 90, textSize: 12 },
  { minzoom: 2.6, minPopulation: 1_000, textSize: 13 },
];

/** Returns a radius that keeps its size on the ground; `sizeAtZoom0` is in points. */
function scaleWithGround(sizeAtZoom0: ExpressionSpecification): ExpressionSpecification {
  return [
    "interpolate",
    ["exponential", 2],
    ["zoom"],
    0,
    sizeAtZoom0,
    12,
    ["*", 4096, sizeAtZoom0],
  ];
}

function createLandLayers(palette: BasePalette): LayerSpecification[] {
  const { desert, forest, ice } = palette;
  return [
    { id: "base-land", type: "background", paint: { "background-color": palette.land } },
    {
      id: "base-biomes",
      type: "circle",
      source: "biomes",
      maxzoom: 4.5,
      paint: {
        "circle-radius": scaleWithGround(["*", 1.9, ["get", "radiusDeg"]]),
        "circle-color": ["match", ["get", "kind"], "desert", desert, "forest", forest, ice],
        "circle-opacity": ["interpolate", ["linear"], ["zoom"], 3, 1, 4.5, 0],
        "circle-blur": 0.8,
        "circle-pitch-alignment": "map",
      },
    },
    {
      id: "base-relief",
      type: "background",
      paint: { "background-pattern": RELIEF_IMAGE_ID, "background-opacity": palette.reliefOpacity },
    },
    {
      id: "base-urban",
      type: "circle",
      source: "towns",
      minzoom: 4.5,
      // Every suburb would add a layer of overdraw, which software rendering cannot afford.
      filter: [">=", ["get", "population"], 12],
      paint: {
        "circle-radius": scaleWithGround(["*", 0.022, ["^", ["get", "population"], 0.28]]),
        "circle-color": palette.urban,
        "circle-opacity": 0.75,
        "circle-blur": 0.9,
        "circle-pitch-alignment": "map",
      },
    },
  ];
}

function createLineLayer(source: string, color: string, width: number): LayerSpecification {
  return {
    id: `base-${source}-line`,
    type: "line",
    source,
    layout: { "line-join": "round" },
    paint: { "line-color": color, "line-width": width, "line-opacity": 0.6 },
  };
}

function createTownLayers(palette: BasePalette): LayerSpecification[] {
  return TOWN_TIERS.map(({ minzoom, minPopulation, textSize }, index) => ({
    id: `base-towns-${minPopulation}`,
    type: "symbol",
    source: "towns",
    minzoom,
    filter: [
      "all",
      [">=", ["get", "population"], minPopulation],
      ["<", ["get", "population"], TOWN_TIERS[index + 1]?.minPopulation ?? 1e6],
    ],
    layout: {
      "text-field": ["get", "name"],
      "text-font": LABEL_FONTS,
      "text-size": textSize,
      "text-padding": 16,
      "symbol-sort-key": ["-", ["get", "population"]],
    },
    paint: {
      "text-color": palette.label,
      "text-halo-color": palette.labelHalo,
      "text-halo-width": 1,
    },
  }));
}

export function createBaseLayers(mapStyle: MapStyle): LayerSpecification[] {
  const palette = PALETTES[mapStyle];
  const [globeWater, localWater] = palette.water;
  return [
    ...createLandLayers(palette),
    { ...createLineLayer("rivers", localWater, 1), maxzoom: 8 },
    { ...createLineLayer("water", palette.shore, 1.5), minzoom: 5 },
    {
      id: "base-water",
      type: "fill",
      source: "water",
      paint: { "fill-color": ["interpolate", ["linear"], ["zoom"], 3, globeWater, 7, localWater] },
    },
    {
      id: "base-waterways",
      type: "line",
      source: "waterways",
      minzoom: 6,
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": localWater,
        "line-width": scaleWithGround(["/", ["get", "widthM"], SYDNEY_METRES_PER_POINT_AT_ZOOM_0]),
      },
    },
    { ...createLineLayer("roads", palette.road, 1.3), minzoom: 7 },
    { ...createLineLayer("states", palette.border, 0.5), minzoom: 2.5 },
    createLineLayer("countries", palette.border, 0.7),
    ...createTownLayers(palette),
  ];
}
