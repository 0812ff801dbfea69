import { GEONET_QUAKES_URL, GEONET_VOLCANOES_URL } from "../../../src/feeds/incidents/geonetSource";
import { createIncidentProvider } from "./simulation";
import {
  createFeature,
  createFeatureCollectionBody,
  createPoint,
  type FakeRecord,
} from "./wireFormat";

export interface GeonetQuake extends FakeRecord {
  id: string;
  magnitude?: number;
  mmi?: number;
}

export interface GeonetVolcano extends FakeRecord {
  id: string;
  level: number;
}

export function createGeonetQuakesBody(quakes: readonly GeonetQuake[]): string {
  return createFeatureCollectionBody(
    quakes.map((quake) =>
      createFeature(createPoint(quake), {
        publicID: quake.id,
        time: new Date(quake.time ?? Date.now()).toISOString(),
        magnitude: quake.magnitude ?? 3.4,
        depth: 12,
        mmi: quake.mmi ?? 3,
        locality: "10 km east of Kestrel Bay",
        quality: "best",
        ...quake.properties,
      }),
    ),
  );
}

export function createGeonetVolcanoesBody(volcanoes: readonly GeonetVolcano[]): string {
  return createFeatureCollectionBody(
    volcanoes.map((volcano) =>
      createFeature(createPoint(volcano), {
        volcanoID: volcano.id,
        volcanoTitle: "Mount Marram",
        level: volcano.level,
        activity: volcano.level > 0 ? "Volcanic unrest." : "No volcanic unrest.",
        hazards: "Volcanic unrest hazards.",
        acc: "Green",
        ...volcano.properties,
      }),
    ),
  );
}

export const respondAsGeonetQuakes = createIncidentProvider<GeonetQuake>({
  url: GEONET_QUAKES_URL,
  createBody: createGeonetQuakesBody,
  listRecords: (minutesAgo) => [
    { id: "2027p900001", magnitude: 4.3, mmi: 4, lat: -41.7, lon: 174.2, time: minutesAgo(210) },
  ],
});

export const respondAsGeonetVolcanoes = createIncidentProvider<GeonetVolcano>({
  url: GEONET_VOLCANOES_URL,
  createBody: createGeonetVolcanoesBody,
  listRecords: () => [{ id: "marram", level: 1, lat: -38.6, lon: 176.5 }],
});
