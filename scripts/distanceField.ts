import type { RenderedImage } from "@resvg/resvg-js";
import { PNG } from "pngjs";

// Mapbox's shaders expect the edge at 75% alpha, and the full alpha range to span 8 points.
const EDGE_ALPHA = 0.75;
const RANGE_POINTS = 8;

/** Returns the signed distance field of a square `mask` that is `supersampling` times larger. */
export function createDistanceField(
  mask: RenderedImage,
  supersampling: number,
  pixelsPerPoint: number,
): PNG {
  const { pixels, width } = mask;
  const isInside = (x: number, y: number): boolean => (pixels[(y * width + x) * 4 + 3] ?? 0) > 127;

  const edgePoints: { x: number; y: number }[] = [];
  for (let y = 1; y < width; y += 1) {
    for (let x = 1; x < width; x += 1) {
      if (isInside(x, y) !== isInside(x - 1, y)) edgePoints.push({ x, y: y + 0.5 });
      if (isInside(x, y) !== isInside(x, y - 1)) edgePoints.push({ x: x + 0.5, y });
    }
  }

  const size = width / supersampling;
  const field = new PNG({ width: size, height: size });
  for (let index = 0; index < size * size; index += 1) {
    const x = ((index % size) + 0.5) * supersampling;
    const y = (Math.floor(index / size) + 0.5) * supersampling;
    const squaredDistance = edgePoints.reduce(
      (minimum, edge) => Math.min(minimum, (edge.x - x) ** 2 + (edge.y - y) ** 2),
      Infinity,
    );
    const distancePoints = Math.sqrt(squaredDistance) / (supersampling * pixelsPerPoint);
    const alpha = EDGE_ALPHA + (isInside(x, y) ? distancePoints : -distancePoints) / RANGE_POINTS;
    field.data[index * 4 + 3] = Math.round(255 * Math.max(0, Math.min(1, alpha)));
  }
  return field;
}
