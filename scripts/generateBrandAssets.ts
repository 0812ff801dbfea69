// Usage: npm run generate:brand. Renders the icons and the splash mark from src/theme/logo.ts.
import { Resvg } from "@resvg/resvg-js";
import { writeFileSync } from "node:fs";
import path from "node:path";

import { DARK_COLORS, PALETTE } from "../src/theme/colors";
import {
  LOGO_DIAMETER,
  LOGO_GRADIENT,
  LOGO_ICON_FRACTION,
  LOGO_PATHS,
  LOGO_ROTATION_DEG,
} from "../src/theme/logo";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets");
const CANVAS_SIZE = 100;

// A launcher shows the central 72 dp of a 108 dp layer. The mark takes 56 dp of the 66 dp safe zone.
const ADAPTIVE_ICON_FRACTION = 56 / 108;
// Android's status bar expects 22 dp of artwork in a 24 dp icon.
const NOTIFICATION_ICON_FRACTION = 22 / 24;

const BACKGROUND = `
  <linearGradient id="background" x2="1" y2="1">
    <stop stop-color="${LOGO_GRADIENT[0]}"/><stop offset="1" stop-color="${LOGO_GRADIENT[1]}"/>
  </linearGradient>
  <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" fill="url(#background)"/>`;

interface BrandAsset {
  fileName: string;
  sizePx: number;
  /** SVG elements on a square canvas of `CANVAS_SIZE`. */
  content: string;
}

/** Returns the mark, centred, with a diameter of `canvasFraction` of the canvas. */
function drawMark(canvasFraction: number, color: string = PALETTE.white): string {
  const center = CANVAS_SIZE / 2;
  const scale = (CANVAS_SIZE * canvasFraction) / LOGO_DIAMETER;
  const paths = LOGO_PATHS.map(
    ({ d, isFilled, strokeWidth, opacity }) =>
      `<path d="${d}" fill="${isFilled ? color : "none"}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
  );
  return `
    <g transform="translate(${center} ${center}) scale(${scale}) rotate(${LOGO_ROTATION_DEG})"
      stroke="${color}" stroke-linecap="round" stroke-linejoin="round">${paths.join("")}</g>`;
}

function writeAsset({ fileName, sizePx, content }: BrandAsset): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: "width", value: sizePx } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}

const ASSETS: BrandAsset[] = [
  { fileName: "icon.png", sizePx: 1024, content: BACKGROUND + drawMark(LOGO_ICON_FRACTION) },
  { fileName: "adaptive-icon.png", sizePx: 1024, content: drawMark(ADAPTIVE_ICON_FRACTION) },
  {
    fileName: "adaptive-icon-monochrome.png",
    sizePx: 1024,
    content: drawMark(ADAPTIVE_ICON_FRACTION),
  },
  { fileName: "adaptive-icon-background.png", sizePx: 1024, content: BACKGROUND },
  { fileName: "splash-icon.png", sizePx: 1024, content: drawMark(0.9, DARK_COLORS.accent) },
  { fileName: "notification-icon.png", sizePx: 96, content: drawMark(NOTIFICATION_ICON_FRACTION) },
];

for (const asset of ASSETS) writeAsset(asset);
