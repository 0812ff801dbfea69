import { CircleLayer, FillLayer, LineLayer, SymbolLayer } from "@rnmapbox/maps";
import { memo, type ComponentType, type ReactElement } from "react";

import type { MapLayer } from "../../../lib/mapLayers/layers/MapLayer";
import { hasText } from "../../../lib/mapLayers/sources";

type LayerProps = Pick<MapLayer, "id" | "filter"> & {
  sourceID?: string;
  minZoomLevel?: number;
  maxZoomLevel?: number;
  style: Record<string, unknown>;
};

// The library types each style separately. A test validates ours against the style specification.
const COMPONENTS = {
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  symbol: SymbolLayer,
} as unknown as Record<MapLayer["type"], ComponentType<LayerProps>>;
const LABEL_FONTS = ["DIN Pro Medium", "Arial Unicode MS Regular"];

interface MapboxLayerProps {
  layer: MapLayer;
  /** Added by the enclosing ShapeSource. */
  sourceID?: string;
}

function toCamelCase(name: string): string {
  return name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());
}

/** The Standard styles light their layers; an emissive strength of 1 keeps our own colours. */
function getMapboxProperties(layer: MapLayer): Record<string, unknown> {
  if (hasText(layer)) return { "text-font": LABEL_FONTS, "text-emissive-strength": 1 };
  return { [`${layer.type === "symbol" ? "icon" : layer.type}-emissive-strength`]: 1 };
}

/**
 * Translates one layer. Its props never change, which avoids the Android crash on an unset prop
 * (rnmapbox/maps#4455) and the filters that iOS fails to update (rnmapbox/maps#4475).
 */
function MapboxLayer({ layer, sourceID }: MapboxLayerProps): ReactElement {
  const Layer = COMPONENTS[layer.type];
  const properties = { ...layer.layout, ...layer.paint, ...getMapboxProperties(layer) };
  const style = Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [toCamelCase(name), value]),
  );
  return (
    <Layer
      id={layer.id}
      sourceID={sourceID}
      filter={layer.filter}
      minZoomLevel={layer.minzoom}
      maxZoomLevel={layer.maxzoom}
      style={style}
    />
  );
}

export default memo(MapboxLayer);
