import { validate } from "@mapbox/mapbox-gl-style-spec";

import {
  hasText,
  LAYERS_BY_SOURCE,
  PRESSABLE_LAYER_IDS,
  SOURCE_IDS,
} from "../../../src/lib/mapLayers/sources";
import { FALLBACK_STYLE_JSON } from "../../../src/services/device/mapbox/baseStyles";

const LAYERS = SOURCE_IDS.flatMap((source) =>
  LAYERS_BY_SOURCE[source].map((layer) => ({ ...layer, source })),
);

function listStyleErrors(layers) {
  const source = { type: "geojson", data: { type: "FeatureCollection", features: [] } };
  const style = {
    version: 8,
    glyphs: "mapbox://fonts/mapbox/{fontstack}/{range}.pbf",
    sources: Object.fromEntries(SOURCE_IDS.map((id) => [id, source])),
    layers,
  };
  return validate(style).map((error) => error.message);
}

it("defines layers that the Mapbox style specification accepts", () => {
  expect(listStyleErrors(LAYERS)).toEqual([]);
});

it("would reject a misspelt paint property", () => {
  const layer = { id: "dot", type: "circle", source: "user", paint: { "circle-colour": "red" } };

  expect(listStyleErrors([layer])).toHaveLength(1);
});

it("defines a fallback style that the specification accepts", () => {
  expect(validate(FALLBACK_STYLE_JSON)).toEqual([]);
});

it("keeps every pressable marker out of the sources that need glyphs", () => {
  const textSourceIds = LAYERS.filter(hasText).map((layer) => layer.source);

  const glyphFreeIds = LAYERS.filter((layer) => !textSourceIds.includes(layer.source)).map(
    (layer) => layer.id,
  );

  expect(glyphFreeIds).toEqual(expect.arrayContaining(PRESSABLE_LAYER_IDS));
});
