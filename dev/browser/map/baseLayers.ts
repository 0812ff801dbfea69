import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";

import type { MapStyle } from "../../../src/models/settings";

export const RELIEF_IMAGE_ID = "relief";
export const LABEL_FONTS = ["Roboto", "Helvetica Neue", "Arial"];

const SYDNEY_METRES_PER_POINT_AT_ZOOM_0 = 65_000;

interface BasePalette {
  land: string;
  /** The opacity of the deserts, forests and ice on the globe. */
  coverOpacity: number;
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
    land: "#252B37",
    coverOpacity: 0.3,
    reliefOpacity: 0.16,
    water: ["#0F2146", "#0B111D"],
    shore: "#3A4A66",
    road: "#565E72",
    border: "#5B6478",
    label: "#8B94A7",
    labelHalo: "#151922",
  },
  terrain3d: {
    land: "#62805F",
    coverOpacity: 0.7,
    reliefOpacity: 0.38,
    water: ["#2B5C94", "#2F6088"],
    shore: "#79A9C9",
    road: "#E8DDB5",
    border: "#F1E9DA",
    label: "#F4F6F0",
    labelHalo: "#33443A",
  },
  satellite: {
    land: "#33482B",
    coverOpacity: 1,
    reliefOpacity: 0.45,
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

function createLandLayers(palette: BasePalette): LayerSpecification[] {
  return [
    { ...createLineLayer("land", palette.shore, 1.5), minzoom: 5 },
    { id: "base-land", type: "fill", source: "land", paint: { "fill-color": palette.land } },
    {
      id: "base-land-cover",
      type: "raster",
      source: "landCover",
      maxzoom: 4,
      paint: {
        "raster-opacity": ["interpolate", ["linear"], ["zoom"], 2.5, palette.coverOpacity, 4, 0],
        "raster-saturation": palette.coverOpacity - 1,
        "raster-fade-duration": 0,
      },
    },
    {
      id: "base-relief",
      type: "fill",
      source: "land",
      paint: { "fill-pattern": RELIEF_IMAGE_ID, "fill-opacity": palette.reliefOpacity },
    },
  ];
}

export function createBaseLayers(mapStyle: MapStyle): LayerSpecification[] {
  const palette = PALETTES[mapStyle];
  const [globeWater, localWater] = palette.water;
  const water: ExpressionSpecification = [
    "interpolate",
    ["linear"],
    ["zoom"],
    3,
    globeWater,
    6,
    localWater,
  ];
  const widthAtZoom0: ExpressionSpecification = [
    "/",
    ["get", "widthM"],
    SYDNEY_METRES_PER_POINT_AT_ZOOM_0,
  ];
  return [
    { id: "base-ocean", type: "background", paint: { "background-color": water } },
    ...createLandLayers(palette),
    { ...createLineLayer("rivers", localWater, 1), minzoom: 3, maxzoom: 8 },
    { id: "base-lakes", type: "fill", source: "inlandWater", paint: { "fill-color": water } },
    {
      id: "base-waterways",
      type: "line",
      source: "waterways",
      minzoom: 6,
      layout: { "line-cap": "round", "line-join": "round" },
      paint: {
        "line-color": localWater,
        "line-width": [
          "interpolate",
          ["exponential", 2],
          ["zoom"],
          0,
          widthAtZoom0,
          16,
          ["*", 2 ** 16, widthAtZoom0],
        ],
      },
    },
    { ...createLineLayer("roads", palette.road, 1.3), minzoom: 7 },
    { ...createLineLayer("states", palette.border, 0.5), minzoom: 2.5 },
    { ...createLineLayer("countries", palette.border, 0.7), minzoom: 2 },
    ...createTownLayers(palette),
  ];
}
