import { ACT_INCIDENTS_URL, ACT_WARNINGS_URL } from "../../../src/feeds/incidents/actEsaSource";
import { CANBERRA_ZONE } from "../../../src/feeds/incidents/parsing/times";
import { HOUR_MS } from "../../../src/models/time";
import { createArea, createIncidentProvider } from "./simulation";
import {
  createRssBody,
  createXmlElement,
  formatNamedWallClock,
  type FakeRecord,
} from "./wireFormat";

export interface ActRecord extends FakeRecord {
  id: string;
  type?: string;
  location?: string;
  /** A call-out's status, or a warning's level. */
  status?: string;
}

/** Returns "11 Jan 2027 13:00:00" in Canberra time. */
function formatCanberraTime(timestamp = Date.now()): string {
  const summerWallClockMs = timestamp + 11 * HOUR_MS;
  const offsetHours = CANBERRA_ZONE(summerWallClockMs) === timestamp ? 11 : 10;
  return formatNamedWallClock(timestamp, offsetHours).slice("Mon, ".length);
}

function createItem(record: ActRecord): string {
  const { type = "GRASS AND BUSH FIRE", location = "WATTLE GULLY", status = "On Scene" } = record;
  const time = formatCanberraTime(record.time);
  const description = `Location: ${location}\r\nSuburb: ${location}\r\nUpdated: ${time}.03\r\nTime of Call: ${time}`;
  return [
    createXmlElement("title", `${type} - ${location}`),
    createXmlElement("type", type),
    createXmlElement("agency", "Fire"),
    createXmlElement("description", description).replace(/\r/g, "&#xD;"),
    createXmlElement("guid", record.id),
    createXmlElement("georss:point", `${record.lat} ${record.lon}`),
    createXmlElement("resourceStatus", status),
  ].join("");
}

export function createActIncidentsBody(records: readonly ActRecord[]): string {
  return createRssBody(records.map(createItem));
}

function createWarning(record: ActRecord): object {
  const { location = "Wattle Gully", status: level = "Advice", ring } = record;
  return {
    region: "act",
    event_type: "warning group warning",
    id: record.id,
    title: `${level.toUpperCase()}: Bushfire - ${location}`,
    description: `A bushfire is burning at ${location}. Stay informed in case conditions change.`,
    location,
    type: record.type ?? "GRASS AND BUSH FIRE",
    warning_level: level,
    time_of_call: formatCanberraTime(record.time),
    last_updated: formatCanberraTime(record.time),
    latitude: String(record.lat),
    longitude: String(record.lon),
    polygon: {
      type: ring ? "polygon" : "",
      coordinates: ring?.map(([lng, lat]) => ({ lat, lng })),
    },
    ...record.properties,
  };
}

export function createActWarningsBody(records: readonly ActRecord[]): string {
  return JSON.stringify(records.map(createWarning));
}

// prettier-ignore
export const respondAsActIncidents = createIncidentProvider<ActRecord>({
  url: ACT_INCIDENTS_URL,
  createBody: createActIncidentsBody,
  listRecords: (minutesAgo) => [
    { id: "090001-01012027", location: "BRINDLE PARK", lat: -35.21, lon: 149.03, time: minutesAgo(33) },
    { id: "090002-01012027", type: "STORM OR TREE DAMAGE", location: "QUOLL HILL", lat: -35.34, lon: 149.09, time: minutesAgo(80) },
    { id: "090003-01012027", type: "AMBULANCE RESPONSE", lat: -35.28, lon: 149.13, time: minutesAgo(12) },
  ],
});

// prettier-ignore
export const respondAsActWarnings = createIncidentProvider<ActRecord>({
  url: ACT_WARNINGS_URL,
  createBody: createActWarningsBody,
  listRecords: (minutesAgo) => [
    { id: "901", location: "Tallow Spur", time: minutesAgo(65), ...createArea({ lat: -35.6, lon: 148.93 }, 3) },
  ],
});
