import { Atmosphere, Images, RasterDemSource, StyleImport, Terrain } from "@rnmapbox/maps";
import { memo, type ReactElement } from "react";
import type { StoreApi } from "zustand";

import { MARKER_IMAGES } from "../../../lib/mapLayers/markerImages";
import {
  hasText,
  LAYERS_BY_SOURCE,
  SOURCE_IDS,
  type MapShapes,
} from "../../../lib/mapLayers/sources";
import type { MapStyle } from "../../../models/settings";
import { MAP_COLORS } from "../../../theme/colors";
import MapboxSource from "./MapboxSource";

const TEXTLESS_SOURCE_IDS = SOURCE_IDS.filter((id) => !LAYERS_BY_SOURCE[id].some(hasText));

const ATMOSPHERE = {
  color: MAP_COLORS.horizon,
  highColor: MAP_COLORS.upperAtmosphere,
  spaceColor: MAP_COLORS.space,
  horizonBlend: 0.03,
  starIntensity: 0.35,
};
/** Shops and stations would compete with the markers. */
const STANDARD_CONFIG = { showPointOfInterestLabels: false, showTransitLabels: false };
const TERRAIN = { exaggeration: 1.3 };

interface MapboxStyleContentProps {
  /** `fallback` is the inline style, which has no glyphs. */
  baseStyle: MapStyle | "fallback";
  shapes: StoreApi<MapShapes>;
}

/**
 * Everything that belongs to one loaded style. Mount it after the style loads: iOS can lose images
 * that are mounted earlier (rnmapbox/maps#4291), and it stacks sources in the order of mounting.
 */
function MapboxStyleContent({ baseStyle, shapes }: MapboxStyleContentProps): ReactElement {
  const sourceIds = baseStyle === "fallback" ? TEXTLESS_SOURCE_IDS : SOURCE_IDS;
  return (
    <>
      <Images images={MARKER_IMAGES} />
      <Atmosphere style={ATMOSPHERE} />
      {(baseStyle === "terrain3d" || baseStyle === "satellite") && (
        <StyleImport id="basemap" existing config={STANDARD_CONFIG} />
      )}
      {baseStyle === "terrain3d" && (
        <RasterDemSource
          id="elevation"
          url="mapbox://mapbox.mapbox-terrain-dem-v1"
          tileSize={514}
          maxZoomLevel={14}
        >
          <Terrain style={TERRAIN} />
        </RasterDemSource>
      )}
      {sourceIds.map((id) => (
        <MapboxSource key={id} id={id} shapes={shapes} />
      ))}
    </>
  );
}

export default memo(MapboxStyleContent);
