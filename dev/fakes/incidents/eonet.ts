import { EONET_URL } from "../../../src/feeds/incidents/eonetSource";
import { createIncidentProvider } from "./simulation";
import { createPoint, formatWallClock, type FakeRecord } from "./wireFormat";

export interface EonetEvent extends FakeRecord {
  id: number;
  title?: string;
  /** An EONET category id, such as "wildfires". */
  category?: string;
  magnitude?: { magnitudeValue: number; magnitudeUnit: string };
}

export function createEonetBody(events: readonly EonetEvent[]): string {
  return JSON.stringify({
    title: "EONET Events",
    events: events.map((event) => ({
      id: `EONET_${event.id}`,
      title: event.title ?? "Wildfire Kestrel Ridge",
      description: null,
      closed: null,
      categories: [{ id: event.category ?? "wildfires" }],
      sources: [{ id: "EO", url: "https://earthobservatory.nasa.gov/" }],
      geometry: [
        {
          date: `${formatWallClock(event.time ?? Date.now())}Z`,
          ...event.magnitude,
          ...createPoint(event),
        },
      ],
      ...event.properties,
    })),
  });
}

// prettier-ignore
export const respondAsEonet = createIncidentProvider<EonetEvent>({
  url: EONET_URL,
  createBody: createEonetBody,
  listRecords: (minutesAgo) => [
    { id: 90001, title: "Wildfire Juniper Bench, Oregon", magnitude: { magnitudeValue: 4200, magnitudeUnit: "acres" }, lat: 44.2, lon: -120.4, time: minutesAgo(800) },
    { id: 90002, title: "Prescribed Fire Longleaf Unit, Georgia", lat: 31.6, lon: -83.2, time: minutesAgo(1_500) },
    { id: 90003, title: "Tropical Storm Velka", category: "severeStorms", magnitude: { magnitudeValue: 55, magnitudeUnit: "kts" }, lat: -14.8, lon: 68.5, time: minutesAgo(260) },
    { id: 90004, title: "Hrafnfell Volcano, Iceland", category: "volcanoes", lat: 64.4, lon: -18.1, time: minutesAgo(2_900) },
  ],
});
