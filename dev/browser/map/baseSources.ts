import type { SourceSpecification } from "maplibre-gl";
import { feature, mesh } from "topojson-client";

import { createFeature, createPoint, createShape } from "../../../src/lib/mapLayers/features";
import { MAX_MERCATOR_LAT } from "../../../src/lib/mapLayers/projection";
import sydneySketch from "./data/sydneySketch.json";
import towns from "./data/towns.json";
import { createLandCoverUrl } from "./landCover";
import { createInlandWater, createLand, smoothPath, WORLD } from "./landPolygons";

type Town = [name: string, lon: number, lat: number, populationThousands: number];

export function createBaseSources(): Record<string, SourceSpecification> {
  const { countries, rivers, subunits } = WORLD.objects;
  const land = createLand();
  const townPoints = (towns as Town[]).map(([name, lon, lat, population]) =>
    createPoint({ lat, lon }, { name, population }),
  );
  const waterways = sydneySketch.rivers.map(({ path, widthM }) =>
    createFeature({ type: "LineString", coordinates: smoothPath(path) }, { widthM }),
  );
  const roads = sydneySketch.roads.map(smoothPath);
  return {
    land: { type: "geojson", data: land },
    landCover: {
      type: "image",
      url: createLandCoverUrl(land),
      coordinates: [
        [-180, MAX_MERCATOR_LAT],
        [180, MAX_MERCATOR_LAT],
        [180, -MAX_MERCATOR_LAT],
        [-180, -MAX_MERCATOR_LAT],
      ],
    },
    inlandWater: { type: "geojson", data: createInlandWater() },
    waterways: { type: "geojson", data: createShape(waterways) },
    rivers: { type: "geojson", data: feature(WORLD, rivers) },
    roads: { type: "geojson", data: { type: "MultiLineString", coordinates: roads } },
    countries: { type: "geojson", data: mesh(WORLD, countries, (left, right) => left !== right) },
    states: { type: "geojson", data: mesh(WORLD, subunits, (left, right) => left !== right) },
    towns: { type: "geojson", data: createShape(townPoints) },
  };
}
