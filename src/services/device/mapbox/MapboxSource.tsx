import { ShapeSource } from "@rnmapbox/maps";
import { memo, type ReactElement } from "react";
import { useStore, type StoreApi } from "zustand";

import { LAYERS_BY_SOURCE, type MapShapes, type SourceId } from "../../../lib/mapLayers/sources";
import MapboxLayer from "./MapboxLayer";

interface MapboxSourceProps {
  id: SourceId;
  shapes: StoreApi<MapShapes>;
}

/** ShapeSource serialises its shape on every render, so this renders only when that changes. */
function MapboxSource({ id, shapes }: MapboxSourceProps): ReactElement {
  const shape = useStore(shapes, (state) => state[id]);
  return (
    <ShapeSource id={id} shape={shape}>
      {LAYERS_BY_SOURCE[id].map((layer) => (
        <MapboxLayer key={layer.id} layer={layer} />
      ))}
    </ShapeSource>
  );
}

export default memo(MapboxSource);
