import { USGS_URL } from "../../../src/feeds/incidents/usgsSource";
import { createIncidentProvider, scatterSites } from "./simulation";
import { createFeature, createFeatureCollectionBody, type FakeRecord } from "./wireFormat";

export interface UsgsQuake extends FakeRecord {
  id: string;
  magnitude?: number;
  place?: string;
  /** Every identifier of the event; defaults to `id` alone. */
  ids?: string[];
}

function createUsgsFeature(quake: UsgsQuake): object {
  const { id, lat, lon, magnitude = 3.1, place = "5 km N of Wattle Gully", ids = [id] } = quake;
  const time = quake.time ?? Date.now();
  const properties = {
    mag: magnitude,
    magType: "mb",
    place,
    title: `M ${magnitude.toFixed(1)} - ${place}`,
    time,
    updated: time,
    url: `https://earthquake.usgs.gov/earthquakes/eventpage/${id}`,
    felt: null,
    alert: null,
    status: "reviewed",
    tsunami: 0,
    net: id.slice(0, 2),
    ids: `,${ids.join(",")},`,
    nst: 34,
    type: "earthquake",
    ...quake.properties,
  };
  return { ...createFeature({ type: "Point", coordinates: [lon, lat, 10] }, properties), id };
}

export function createUsgsBody(quakes: readonly UsgsQuake[]): string {
  return createFeatureCollectionBody(quakes.map(createUsgsFeature));
}

// prettier-ignore
export const respondAsUsgs = createIncidentProvider<UsgsQuake>({
  url: USGS_URL,
  createBody: createUsgsBody,
  listRecords: (minutesAgo) => [
    { id: "us9001", lat: -34.19, lon: 150.76, magnitude: 2.9, place: "4 km W of Tallow Flat, Australia", time: minutesAgo(190), properties: { felt: 212, cdi: 3.4 } },
    { id: "us9002", lat: 38.3, lon: 142.4, magnitude: 6.2, place: "84 km E of Minatohara, Japan", time: minutesAgo(320), properties: { alert: "green", tsunami: 1 } },
    { id: "us9003", lat: -24.1, lon: -69.2, magnitude: 5.1, place: "31 km S of Salar Quieto, Chile", time: minutesAgo(95) },
    { id: "us9004", lat: -2.9, lon: 128.8, magnitude: 4.7, place: "22 km N of Teluk Senja, Indonesia", time: minutesAgo(610) },
    { id: "ci9005", lat: 35.7, lon: -117.6, magnitude: 3.3, place: "9 km NE of Borax Wells, CA", time: minutesAgo(48) },
    { id: "ak9006", lat: 61.4, lon: -150.9, magnitude: 2.7, place: "18 km W of Ptarmigan Bend, Alaska", time: minutesAgo(410) },
    { id: "us9007", lat: 38.1, lon: 21.9, magnitude: 4.4, place: "6 km S of Kalonisi, Greece", time: minutesAgo(820) },
  ],
  listHighLoadRecords: (minutesAgo) =>
    scatterSites(600, [-179, -50, 179, 62]).map(({ index, name, lat, lon }) => ({
      id: `us${index}`, lat, lon, magnitude: 2.5 + (index % 30) / 10, place: `near ${name}`, time: minutesAgo(index * 2),
    })),
});
