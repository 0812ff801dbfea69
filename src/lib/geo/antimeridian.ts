import type { Coordinate } from "../../models/geo";
import { wrapLongitude } from "./sphere";

/**
 * Returns `path` as lines of `[lon, lat]` positions. A segment that crosses ±180° ends one line
 * and starts the next at the same latitude, so that no gap and no line around the map is drawn.
 */
export function splitAtAntimeridian(path: readonly Coordinate[]): number[][][] {
  let line: number[][] = [];
  const lines = [line];
  let previous: Coordinate | undefined;
  for (const point of path) {
    if (previous && Math.abs(point.lon - previous.lon) > 180) {
      const edgeLon = previous.lon > 0 ? 180 : -180;
      const lonDelta = wrapLongitude(point.lon - previous.lon);
      const fraction = lonDelta === 0 ? 0 : (edgeLon - previous.lon) / lonDelta;
      const edgeLat = previous.lat + fraction * (point.lat - previous.lat);
      line.push([edgeLon, edgeLat]);
      line = [[-edgeLon, edgeLat]];
      lines.push(line);
    }
    line.push([point.lon, point.lat]);
    previous = point;
  }
  return lines.filter((positions) => positions.length > 1);
}
