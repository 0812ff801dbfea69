import type { MultiPolygon } from "geojson";

import { RADIANS_PER_DEGREE } from "../../../src/lib/geo/sphere";
import { projectLatitude, projectLongitude } from "../../../src/lib/mapLayers/projection";
import { applyOpacity } from "../../../src/theme/colors";

const IMAGE_SIZE = 1_024;
const GRASS = "#5C7A45";
const DESERT = "#C9A972";
const OUTBACK = "#B9814F";
const FOREST = "#27512B";
const ICE = "#EEF3F8";

// prettier-ignore
const BIOMES: [color: string, lon: number, lat: number, radiusDeg: number][] = [
  [FOREST, -62, -5, 22], [FOREST, 21, -1, 15], [FOREST, 110, 4, 26], [FOREST, -90, 53, 20],
  [FOREST, 50, 60, 18], [FOREST, 105, 60, 20], [DESERT, -6, 24, 15], [DESERT, 10, 23, 16],
  [DESERT, 27, 23, 16], [DESERT, 46, 24, 17], [DESERT, 62, 35, 16], [DESERT, 86, 39, 12],
  [DESERT, 104, 42, 11], [DESERT, 19, -25, 11], [DESERT, -111, 34, 13], [DESERT, -68, -32, 9],
  [OUTBACK, 122, -25, 13], [OUTBACK, 136, -26, 14], [ICE, -41, 74, 16], [ICE, -90, 80, 11],
  [ICE, 100, 81, 7], [ICE, -135, -80, 20], [ICE, -45, -80, 20], [ICE, 45, -80, 20], [ICE, 135, -80, 20],
];

function toPixel([lon = 0, lat = 0]: number[]): [x: number, y: number] {
  return [projectLongitude(lon) * IMAGE_SIZE, projectLatitude(lat) * IMAGE_SIZE];
}

/** Returns the data URL of a Web Mercator image that tints `land` with deserts, forests and ice. */
export function createLandCoverUrl(land: MultiPolygon): string {
  const canvas = document.createElement("canvas");
  canvas.width = canvas.height = IMAGE_SIZE;
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The browser provides no 2D canvas context");

  for (const ring of land.coordinates.flat()) {
    const outline = new Path2D();
    for (const position of ring) outline.lineTo(...toPixel(position));
    context.fillStyle = GRASS;
    context.fill(outline);
  }
  context.globalCompositeOperation = "source-atop";
  for (const [color, lon, lat, radiusDeg] of BIOMES) {
    const center = toPixel([lon, lat]);
    const radius = (IMAGE_SIZE * radiusDeg) / 360 / Math.cos(lat * RADIANS_PER_DEGREE);
    const gradient = context.createRadialGradient(...center, radius * 0.4, ...center, radius);
    gradient.addColorStop(0, color);
    gradient.addColorStop(1, applyOpacity(color, 0));
    context.fillStyle = gradient;
    context.fillRect(center[0] - radius, center[1] - radius, 2 * radius, 2 * radius);
  }
  return canvas.toDataURL();
}
