import type { Map as MapLibreMap } from "maplibre-gl";

import { RADIANS_PER_DEGREE } from "../../../src/lib/geo/sphere";
import { getWorldSize } from "../../../src/lib/mapLayers/projection";
import { applyOpacity, MAP_COLORS } from "../../../src/theme/colors";
import { createRandom } from "../../fakes/random";

const STAR_TILE_SIZE = 420;
const STAR_COUNT = 110;

function createStarTile(): string {
  const random = createRandom(STAR_COUNT);
  const stars = Array.from({ length: STAR_COUNT }, () => {
    const position = `cx="${random() * STAR_TILE_SIZE}" cy="${random() * STAR_TILE_SIZE}"`;
    return `<circle ${position} r="${0.35 + random() ** 3 * 0.7}" opacity="${0.25 + random() * 0.6}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${STAR_TILE_SIZE}"
    height="${STAR_TILE_SIZE}" fill="white">${stars.join("")}</svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

const STAR_TILE = createStarTile();

/** Returns the radius of the globe's outline on the screen, in points. */
function getOutlineRadius(map: MapLibreMap): number {
  const latitudeScale = Math.cos(map.getCenter().lat * RADIANS_PER_DEGREE);
  const radius = getWorldSize(map.getZoom()) / (2 * Math.PI * latitudeScale);
  const halfFieldOfView = (map.getVerticalFieldOfView() * RADIANS_PER_DEGREE) / 2;
  const cameraDistance = map.getContainer().clientHeight / 2 / Math.tan(halfFieldOfView);
  return cameraDistance * Math.tan(Math.asin(radius / (radius + cameraDistance)));
}

/** Paints stars and an atmosphere behind the canvas, as Mapbox does around its globe. */
export function paintSpaceBackdrop(map: MapLibreMap): void {
  const { x, y } = map.project(map.getCenter());
  const radius = getOutlineRadius(map);
  const atmosphere = `radial-gradient(circle at ${x}px ${y}px,
    ${MAP_COLORS.horizon} ${radius - 1}px,
    ${applyOpacity(MAP_COLORS.upperAtmosphere, 0.75)} ${radius * 1.03}px,
    ${applyOpacity(MAP_COLORS.upperAtmosphere, 0.25)} ${radius * 1.12}px,
    ${applyOpacity(MAP_COLORS.upperAtmosphere, 0)} ${radius * 1.35}px)`;
  map.getContainer().style.background = `${atmosphere}, ${STAR_TILE}, ${MAP_COLORS.space}`;
}
