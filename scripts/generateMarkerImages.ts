// Usage: npm run generate:markers. Renders assets/markers from our SVG paths and lucide's glyphs.
import { Resvg, type RenderedImage } from "@resvg/resvg-js";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { PNG } from "pngjs";

import { DISC_IMAGE_RADIUS } from "../src/lib/mapLayers/layers/incidentLayers";
import { SILHOUETTE_PATHS, SILHOUETTE_SIZE } from "../src/lib/mapLayers/silhouettePaths";
import { SILHOUETTES, type Silhouette } from "../src/models/aircraft";
import { INCIDENT_CATEGORIES, type IncidentCategory } from "../src/models/incident";
import { CATEGORY_COLORS, MAP_COLORS, PALETTE, SPACECRAFT_COLORS } from "../src/theme/colors";
import { createDistanceField } from "./distanceField";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets/markers");
const SCALES = [1, 2, 3];
const SUPERSAMPLING = 4;
/** Room around a silhouette for its outline, in points. */
const OUTLINE_MARGIN = 3;

/** In points, so that a heavy jet is visibly larger than a light aircraft. */
const SILHOUETTE_SIZES: Record<Silhouette, number> = {
  "narrow-body": 32,
  "wide-body": 36,
  "four-engine": 38,
  turboprop: 30,
  "business-jet": 30,
  light: 28,
  helicopter: 30,
  fighter: 32,
  glider: 30,
};

/** The glyphs of CATEGORY_ICONS, which cannot be imported outside React Native. */
const GLYPH_NAMES: Record<IncidentCategory, string> = {
  fire: "flame",
  flood: "waves",
  earthquake: "activity",
  storm: "cloud-lightning",
  cyclone: "tornado",
  volcano: "mountain",
  "weather-alert": "cloud-alert",
  other: "circle-alert",
};

/** White has too little contrast on these discs. */
const LIGHT_CATEGORIES: IncidentCategory[] = ["weather-alert", "other"];

/** Renders `content`, whose origin is the centre of a square of `size` points. */
function renderSvg(content: string, size: number, scale: number): RenderedImage {
  const viewBox = [-size / 2, -size / 2, size, size].join(" ");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"
    stroke-linecap="round" stroke-linejoin="round">${content}</svg>`;
  const fitTo = { mode: "width", value: size * scale } as const;
  return new Resvg(svg, { fitTo, font: { loadSystemFonts: false } }).render();
}

/** Returns lucide's glyph `name` as SVG elements, centred on the origin. */
function drawLucideGlyph(name: string, size: number, color: string): string {
  const svg = readFileSync(require.resolve(`lucide-static/icons/${name}.svg`), "utf8");
  const resizedSvg = svg.replace(/width="24"\s+height="24"/, `width="${size}" height="${size}"`);
  return `<g color="${color}" transform="translate(${-size / 2} ${-size / 2})">${resizedSvg}</g>`;
}

function renderSilhouette(silhouette: Silhouette, scale: number): Buffer {
  const size = SILHOUETTE_SIZES[silhouette];
  const offset = -SILHOUETTE_SIZE / 2;
  const mask = renderSvg(
    `<path d="${SILHOUETTE_PATHS[silhouette]}" stroke="${PALETTE.black}"
      transform="scale(${size / SILHOUETTE_SIZE}) translate(${offset} ${offset})"/>`,
    size + 2 * OUTLINE_MARGIN,
    scale * SUPERSAMPLING,
  );
  return PNG.sync.write(createDistanceField(mask, SUPERSAMPLING, scale));
}

function renderIncidentDisc(category: IncidentCategory, scale: number): Buffer {
  const glyphColor = LIGHT_CATEGORIES.includes(category) ? PALETTE.ink : PALETTE.white;
  const content = `
    <circle r="${DISC_IMAGE_RADIUS - 0.75}" fill="${CATEGORY_COLORS[category]}"
      stroke="${MAP_COLORS.outline}" stroke-width="1.5"/>
    ${drawLucideGlyph(GLYPH_NAMES[category], 21, glyphColor)}`;
  return renderSvg(content, 2 * DISC_IMAGE_RADIUS, scale).asPng();
}

/** A truss with four pairs of solar arrays, crossed by the pressurised modules. */
function renderStation(scale: number): Buffer {
  const arrays = [-15, -9.5, 5.5, 11].map((x) => `M${x} -9h4v7h-4zM${x} 2h4v7h-4z`).join("");
  const outline = `${arrays}M-15 -0.9h30v1.8h-30zM-2.2 -6.5h4.4v14h-4.4z`;
  const content = `<g transform="rotate(-25)">
    <path d="${outline}" stroke="${MAP_COLORS.outline}" stroke-width="2.6"/>
    <path d="${outline}" fill="${SPACECRAFT_COLORS.station}"/></g>`;
  return renderSvg(content, 40, scale).asPng();
}

/** A pin whose tip is at the bottom centre. */
function renderSavedLocation(scale: number): Buffer {
  const content = `
    <path d="M0 15C-4 10 -12 5 -12 -3a12 12 0 0 1 24 0C12 5 4 10 0 15z" fill="${PALETTE.accent}"
      stroke="${PALETTE.white}" stroke-width="1.5"/>
    <g transform="translate(0 -3)">${drawLucideGlyph("house", 13, PALETTE.white)}</g>`;
  return renderSvg(content, 32, scale).asPng();
}

function writeImages(name: string, render: (scale: number) => Buffer): void {
  for (const scale of SCALES) {
    const fileName = scale === 1 ? `${name}.png` : `${name}@${scale}x.png`;
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), render(scale));
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const silhouette of SILHOUETTES) {
  writeImages(silhouette, (scale) => renderSilhouette(silhouette, scale));
}
for (const category of INCIDENT_CATEGORIES) {
  writeImages(`incident-${category}`, (scale) => renderIncidentDisc(category, scale));
}
writeImages("station", renderStation);
writeImages("saved-location", renderSavedLocation);
