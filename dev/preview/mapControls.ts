import type { Map as MapLibreMap } from "maplibre-gl";
import type { Page } from "playwright-core";

import { PRESSABLE_LAYER_IDS, type SourceId } from "../../src/lib/mapLayers/sources";
import type { CameraTarget } from "../../src/models/camera";
import { VIEWPORT_DEBOUNCE_MS } from "../../src/stores/mapCamera";

declare global {
  interface Window {
    /** Set by MapLibreSurface once its style and images have loaded. */
    skyvaneMap?: MapLibreMap;
  }
}

export interface RenderedMarker {
  /** `hex`, `incidentId` or `noradId`, and whatever the layers read. */
  properties: Record<string, unknown>;
  /** The position on the page. */
  x: number;
  y: number;
}

function waitForMap(page: Page): Promise<unknown> {
  return page.waitForFunction(() => window.skyvaneMap !== undefined);
}

async function waitForIdleEvent(page: Page): Promise<void> {
  await page.waitForFunction(async () => {
    window.skyvaneMap?.triggerRepaint();
    return Boolean(await window.skyvaneMap?.once("idle"));
  });
}

/** Waits until the camera rests and the sources for its viewport are drawn. */
export async function waitForMapIdle(page: Page): Promise<void> {
  await waitForMap(page);
  await waitForIdleEvent(page);
  await page.waitForTimeout(2 * VIEWPORT_DEBOUNCE_MS);
  await waitForIdleEvent(page);
}

export async function moveMapCamera(page: Page, target: CameraTarget): Promise<void> {
  await waitForMap(page);
  await page.evaluate(({ center, zoom, pitchDeg = 0, bearingDeg = 0 }) => {
    const map = window.skyvaneMap;
    map?.jumpTo({ center, zoom: zoom ?? map.getZoom(), pitch: pitchDeg, bearing: bearingDeg });
  }, target);
  await waitForMapIdle(page);
}

/** Returns the pressable markers of `sourceId` that are on the screen now. */
export function listRenderedMarkers(page: Page, sourceId: SourceId): Promise<RenderedMarker[]> {
  return page.evaluate(
    ({ layers, source }) => {
      const map = window.skyvaneMap;
      if (!map) return [];
      return map.queryRenderedFeatures({ layers }).flatMap((feature) => {
        if (feature.source !== source || feature.geometry.type !== "Point") return [];
        const [lon = 0, lat = 0] = feature.geometry.coordinates;
        const { x, y } = map.project([lon, lat]);
        return { properties: feature.properties, x, y };
      });
    },
    { layers: PRESSABLE_LAYER_IDS, source: sourceId },
  );
}

/** Clicks the first rendered marker of `sourceId` that `matches` and that no overlay covers. */
export async function tapMarker(
  page: Page,
  sourceId: SourceId,
  matches: (properties: RenderedMarker["properties"]) => boolean = () => true,
): Promise<RenderedMarker> {
  const markers = await listRenderedMarkers(page, sourceId);
  for (const marker of markers.filter(({ properties }) => matches(properties))) {
    const isUncovered = await page.evaluate(
      ({ x, y }) => document.elementFromPoint(x, y) === window.skyvaneMap?.getCanvas(),
      marker,
    );
    if (isUncovered) {
      await page.mouse.click(marker.x, marker.y);
      return marker;
    }
  }
  throw new Error(
    `None of the ${markers.length} markers of "${sourceId}" matches and is uncovered`,
  );
}
