import { Asset } from "expo-asset";
import {
  Map as MapLibreMap,
  type GeoJSONSource,
  type LayerSpecification,
  type StyleSpecification,
} from "maplibre-gl";
import type { StoreApi } from "zustand";

import { EMPTY_SHAPE } from "../../../src/lib/mapLayers/features";
import { MARKER_IMAGES } from "../../../src/lib/mapLayers/markerImages";
import {
  hasText,
  LAYERS_BY_SOURCE,
  SOURCE_IDS,
  type MapShapes,
} from "../../../src/lib/mapLayers/sources";
import type { CameraMove } from "../../../src/models/camera";
import type { MapStyle } from "../../../src/models/settings";
import type { Unsubscribe } from "../../../src/services/Unsubscribe";
import { createBaseLayers, LABEL_FONTS, RELIEF_IMAGE_ID } from "./baseLayers";
import { createBaseSources } from "./baseSources";
import { createReliefTexture } from "./reliefTexture";

const IMAGE_SCALE = 3;
const BUSY_RETRY_MS = 100;

function createMarkerLayers(): LayerSpecification[] {
  return SOURCE_IDS.flatMap((source) =>
    LAYERS_BY_SOURCE[source].map((layer) => {
      const font = hasText(layer) ? { "text-font": LABEL_FONTS } : {};
      return { ...layer, source, layout: { ...layer.layout, ...font } } as LayerSpecification;
    }),
  );
}

/** The style names no glyph URL, so MapLibre draws text with the browser's fonts. */
function createStyle(mapStyle: MapStyle): StyleSpecification {
  const markerSources = SOURCE_IDS.map((id) => [id, { type: "geojson", data: EMPTY_SHAPE }]);
  return {
    version: 8,
    // Mapbox flattens its globe over the same zooms.
    projection: {
      type: ["interpolate", ["linear"], ["zoom"], 5, "vertical-perspective", 6, "mercator"],
    },
    sources: { ...createBaseSources(), ...Object.fromEntries(markerSources) },
    layers: [...createBaseLayers(mapStyle), ...createMarkerLayers()],
  };
}

export function createPreviewMap(container: HTMLElement, mapStyle: MapStyle): MapLibreMap {
  return new MapLibreMap({
    container,
    style: createStyle(mapStyle),
    attributionControl: false,
    fadeDuration: 0,
    maxPitch: 70,
  });
}

export async function addImages(map: MapLibreMap): Promise<void> {
  map.addImage(RELIEF_IMAGE_ID, createReliefTexture());
  await Promise.all(
    Object.entries(MARKER_IMAGES).map(async ([name, { image, sdf }]) => {
      // On the web an asset resolves to its 1x file, which is blurred on a phone-like screen.
      const url = Asset.fromModule(image).uri.replace(/\.png$/, `@${IMAGE_SCALE}x.png`);
      const { data } = await map.loadImage(url);
      map.addImage(name, data, { sdf, pixelRatio: IMAGE_SCALE });
    }),
  );
}

export function applyBaseStyle(map: MapLibreMap, mapStyle: MapStyle): void {
  for (const { id, paint = {} } of createBaseLayers(mapStyle)) {
    for (const [name, value] of Object.entries(paint)) map.setPaintProperty(id, name, value);
  }
}

export function applyCameraMove(map: MapLibreMap, move: CameraMove): void {
  const options = {
    center: move.center ?? map.getCenter(),
    zoom: move.zoom ?? map.getZoom(),
    pitch: move.pitchDeg ?? map.getPitch(),
    bearing: move.bearingDeg ?? map.getBearing(),
    padding: { ...move.padding, left: 0, right: 0 },
    duration: move.durationMs,
  };
  if (move.durationMs === 0) map.jumpTo(options);
  else if (move.curve === "fly") map.flyTo(options);
  else if (move.curve === "ease") map.easeTo(options);
  else map.easeTo({ ...options, easing: (progress) => progress });
}

/**
 * Copies `shapes` into the map's sources. An update waits until the previous one is drawn, because
 * software rendering can take longer than the second between two of them.
 */
export function synchronizeShapes(map: MapLibreMap, shapes: StoreApi<MapShapes>): Unsubscribe {
  let appliedShapes: MapShapes | undefined;
  let retryTimer: number | undefined;

  function applyShapes(): void {
    window.clearTimeout(retryTimer);
    if (appliedShapes && !map.loaded()) {
      retryTimer = window.setTimeout(applyShapes, BUSY_RETRY_MS);
      return;
    }
    const currentShapes = shapes.getState();
    for (const id of SOURCE_IDS) {
      const shape = currentShapes[id];
      if (shape !== appliedShapes?.[id]) map.getSource<GeoJSONSource>(id)?.setData(shape);
    }
    appliedShapes = currentShapes;
  }

  applyShapes();
  const unsubscribe = shapes.subscribe(applyShapes);
  return () => {
    unsubscribe();
    window.clearTimeout(retryTimer);
  };
}
