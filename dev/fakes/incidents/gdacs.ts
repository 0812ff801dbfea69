import { GDACS_URL } from "../../../src/feeds/incidents/gdacsSource";
import { createIncidentProvider, scatterSites } from "./simulation";
import {
  createFeature,
  createFeatureCollectionBody,
  createPoint,
  formatWallClock,
  type FakeRecord,
} from "./wireFormat";

const PAGE_SIZE = 100;

export interface GdacsEvent extends FakeRecord {
  id: number;
  /** "EQ", "TC", "FL", "VO", "WF" or "DR". */
  type?: string;
  name?: string;
  /** "Green", "Orange" or "Red". */
  level?: string;
  scale?: string;
}

function createGdacsFeature(event: GdacsEvent): object {
  const { id, type = "FL", name = "Flood in the Marram basin", level = "Green" } = event;
  const time = formatWallClock(event.time ?? Date.now());
  return createFeature(createPoint(event), {
    eventtype: type,
    eventid: id,
    episodeid: 1,
    name,
    htmldescription: `${level} ${name}.`,
    alertlevel: level,
    episodealertlevel: level,
    iscurrent: "true",
    fromdate: time,
    todate: time,
    datemodified: time,
    severitydata: { severitytext: event.scale ?? "" },
    url: { report: `https://www.gdacs.org/report.aspx?eventid=${id}&eventtype=${type}` },
    ...event.properties,
  });
}

export function createGdacsBody(events: readonly GdacsEvent[]): string {
  return createFeatureCollectionBody(events.map(createGdacsFeature));
}

/** Returns the page of `events` that `url` requests. */
export function createGdacsPage(events: readonly GdacsEvent[], url: string): string {
  const pageNumber = Number(/pageNumber=(\d+)/.exec(url)?.[1]);
  const matches = events.filter(({ type = "FL" }) => url.includes(`eventlist=${type}`));
  return createGdacsBody(matches.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE));
}

// prettier-ignore
export const respondAsGdacs = createIncidentProvider<GdacsEvent>({
  url: GDACS_URL,
  createBody: (events, { url }) => createGdacsPage(events, url),
  listRecords: (minutesAgo) => [
    { id: 9001, type: "TC", name: "Tropical Cyclone Orlen", level: "Red", scale: "Maximum wind speed of 205 km/h", lat: -16.4, lon: 163.2, time: minutesAgo(140) },
    // The same earthquake as in the USGS feed.
    { id: 9002, type: "EQ", name: "Earthquake off Minatohara", scale: "Magnitude 6.2M, Depth:10km", lat: 38.3, lon: 142.4, time: minutesAgo(320) },
    { id: 9003, type: "FL", name: "Flood in the Chimelo basin", level: "Orange", lat: -18.4, lon: 35.2, time: minutesAgo(900) },
    { id: 9004, type: "VO", name: "Eruption of Gunung Senja", level: "Orange", lat: -8.3, lon: 121.2, time: minutesAgo(700) },
    { id: 9005, type: "WF", name: "Forest fires in Serra Velada", scale: "Green impact for forestfire in 8200 ha", lat: -11.2, lon: -52.6, time: minutesAgo(1_300) },
    { id: 9006, type: "DR", name: "Drought on the Adarro plateau", scale: "Minor impact for agricultural drought in 91000 km2", lat: 6.1, lon: 43.5, time: minutesAgo(4_000) },
  ],
  listHighLoadRecords: (minutesAgo) =>
    scatterSites(420, [14, -22, 33, 12]).map(({ index, name, lat, lon }) => ({
      id: index + 1, type: "WF", name: `Forest fires near ${name}`, lat, lon, time: minutesAgo(index * 5),
    })),
});
