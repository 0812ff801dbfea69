import type { BoundingBox, Coordinate, Viewport } from "../../models/geo";
import { containsCoordinate, createBounds, getLongitudeSpanDeg } from "../geo/bounds";
import { normalizeBearing } from "../geo/sphere";
import { getWorldSize, projectLatitude, projectLongitude } from "./projection";

/**
 * The area and scale for which sources are built. iOS decodes each source on the main thread, at
 * about 1 ms a feature on an older phone, so large data sets are culled and thinned beforehand.
 */
export interface DrawRegion {
  bounds: BoundingBox;
  zoom: number;
}

/** A data set up to this size is drawn whole, wherever the camera is. */
export const MAX_UNCULLED_COUNT = 400;

const ZOOM_STEP = 0.5;
const MARGIN_FRACTION = 0.3;

function containsBounds(outer: BoundingBox, inner: BoundingBox): boolean {
  const outerSpanDeg = getLongitudeSpanDeg(outer);
  const innerEndDeg = normalizeBearing(inner[0] - outer[0]) + getLongitudeSpanDeg(inner);
  return (
    inner[1] >= outer[1] &&
    inner[3] <= outer[3] &&
    (outerSpanDeg === 360 || innerEndDeg <= outerSpanDeg)
  );
}

/** Returns `previous` while it still covers `viewport`, so that a small pan rebuilds nothing. */
export function getDrawRegion(viewport: Viewport, previous?: DrawRegion): DrawRegion {
  const zoom = Math.floor(viewport.zoom / ZOOM_STEP) * ZOOM_STEP;
  if (previous?.zoom === zoom && containsBounds(previous.bounds, viewport.bounds)) return previous;

  const [west, south, , north] = viewport.bounds;
  const lonSpanDeg = getLongitudeSpanDeg(viewport.bounds);
  const lonMarginDeg = lonSpanDeg * MARGIN_FRACTION;
  const latMarginDeg = (north - south) * MARGIN_FRACTION;
  const bounds = createBounds(
    west - lonMarginDeg,
    south - latMarginDeg,
    west + lonSpanDeg + lonMarginDeg,
    north + latMarginDeg,
  );
  return { bounds, zoom };
}

/** Drops the markers of a large data set that are outside `region`, except the pinned ones. */
export function cullMarkers<T extends Coordinate>(
  markers: readonly T[],
  region: DrawRegion,
  isPinned: (marker: T) => boolean,
): readonly T[] {
  if (markers.length <= MAX_UNCULLED_COUNT) return markers;
  return markers.filter((marker) => containsCoordinate(region.bounds, marker) || isPinned(marker));
}

/** Keeps the pinned markers, and the first marker in each square of `cellSize` points. */
export function thinMarkers<T extends Coordinate>(
  markers: readonly T[],
  zoom: number,
  cellSize: number,
  isPinned: (marker: T) => boolean,
): T[] {
  const columnCount = Math.ceil(getWorldSize(zoom) / cellSize);
  const occupiedCells = new Set<number>();
  return markers.filter((marker) => {
    const column = Math.floor(projectLongitude(marker.lon) * columnCount);
    const cell = Math.floor(projectLatitude(marker.lat) * columnCount) * columnCount + column;
    if (occupiedCells.has(cell)) return isPinned(marker);
    occupiedCells.add(cell);
    return true;
  });
}
