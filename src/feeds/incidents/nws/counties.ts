import { decode } from "@googlemaps/polyline-codec";
import type { MultiPolygon } from "geojson";
import { merge } from "topojson-client";

import { createMultiPolygon } from "../parsing/geometry";

export const COUNTY_DECIMAL_COUNT = 3;

/** A TopoJSON topology held as strings, which add little to a bundle and need no parsing to load. */
export interface CountyData {
  source: string;
  /** Encoded polylines of `[lon, lat]` positions. */
  arcs: string[];
  /** By FIPS code, the JSON text of the arc indexes of a MultiPolygon. */
  counties: Record<string, string>;
}

const decodedArcs: number[][][] = [];

function loadCountyData(): CountyData {
  // Unlike an import, this evaluates the data on first use instead of at start-up.
  return require("./counties.json") as CountyData;
}

export function isKnownCounty(fipsCode: string): boolean {
  return loadCountyData().counties[fipsCode] !== undefined;
}

/** Returns the union of the known counties among `fipsCodes`. */
export function mergeCounties(fipsCodes: readonly string[]): MultiPolygon | undefined {
  const geometries = [...new Set(fipsCodes)].filter(isKnownCounty).map((fipsCode) => {
    const { arcs, counties } = loadCountyData();
    const polygons = JSON.parse(counties[fipsCode] ?? "[]") as number[][][];
    polygons.flat(2).forEach((signedIndex) => {
      // TopoJSON writes a reversed arc as the ones' complement of its index.
      const index = signedIndex < 0 ? ~signedIndex : signedIndex;
      decodedArcs[index] ??= decode(arcs[index] ?? "", COUNTY_DECIMAL_COUNT);
    });
    return { type: "MultiPolygon" as const, arcs: polygons };
  });
  const { coordinates } = merge({ type: "Topology", arcs: decodedArcs, objects: {} }, geometries);
  return createMultiPolygon(coordinates);
}
