import type { LookAngles } from "../../models/geo";
import { RADIANS_PER_DEGREE } from "../geo/sphere";

/** Points from the centre of the plot; `y` grows downward. */
export interface PlotPoint {
  x: number;
  y: number;
}

/**
 * Returns the distance of `elevationDeg` from the zenith. The square root gives the lowest 10°,
 * where most aircraft are, a third of the radius; a linear scale would give it a ninth.
 */
export function getElevationRadius(elevationDeg: number, horizonRadius: number): number {
  return horizonRadius * (1 - Math.sqrt(Math.max(0, elevationDeg) / 90));
}

/** Returns the point at `radius` in the direction `angleDeg`, clockwise from the top. */
export function getPolarPoint(angleDeg: number, radius: number): PlotPoint {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Projects a direction as a compass shows it: `rotationDeg` at the top, then clockwise. */
export function projectLookAngles(
  { azimuthDeg, elevationDeg }: LookAngles,
  horizonRadius: number,
  rotationDeg = 0,
): PlotPoint {
  return getPolarPoint(azimuthDeg - rotationDeg, getElevationRadius(elevationDeg, horizonRadius));
}

/** Returns the SVG path data of the line through `points`. */
export function formatLinePath(points: readonly PlotPoint[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join("");
}
