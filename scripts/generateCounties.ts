// Usage: npm run generate:counties. Rewrites the county outlines that locate NWS alerts.
import { encode } from "@googlemaps/polyline-codec";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { transform } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";

import { COUNTY_DECIMAL_COUNT, type CountyData } from "../src/feeds/incidents/nws/counties";

const OUTPUT_PATH = path.resolve(__dirname, "../src/feeds/incidents/nws/counties.json");

function readPackageFile(fileName: string): string {
  return readFileSync(require.resolve(`us-atlas/${fileName}`), "utf8");
}

const topology = JSON.parse(readPackageFile("counties-10m.json")) as Topology<{
  counties: GeometryCollection;
}>;
const convertToDegrees = transform(topology.transform ?? null);

const countyData: CountyData = {
  source: `US Census Bureau county boundaries (2017), from us-atlas. ${readPackageFile("LICENSE").replace(/\s+/g, " ").trim()}`,
  arcs: topology.arcs.map((arc) =>
    encode(
      arc.map((position, index) => convertToDegrees(position, index > 0)),
      COUNTY_DECIMAL_COUNT,
    ),
  ),
  counties: {},
};
for (const county of topology.objects.counties.geometries) {
  if (county.type !== "Polygon" && county.type !== "MultiPolygon") continue;
  const polygons = county.type === "Polygon" ? [county.arcs] : county.arcs;
  countyData.counties[String(county.id)] = JSON.stringify(polygons);
}

writeFileSync(OUTPUT_PATH, `${JSON.stringify(countyData, null, 2)}\n`);
