import type { Geometry } from "geojson";

import { NSW_RFS_URL } from "../../../src/feeds/incidents/nswRfsSource";
import { waitForDelay } from "../../../src/lib/time";
import { SECOND_MS, type Timestamp } from "../../../src/models/time";
import type { FakeRequest } from "../FakeProvider";
import {
  createArea,
  createIncidentProvider,
  createPerimeter,
  scatterSites,
  type MinutesAgo,
} from "./simulation";
import {
  createFeature,
  createFeatureCollectionBody,
  createPoint,
  createPolygon,
  type FakeRecord,
} from "./wireFormat";

const NEARBY_INCIDENT_DELAY_MS = 4 * SECOND_MS;

export interface NswIncident extends FakeRecord {
  id: number;
  title?: string;
  /** "Emergency Warning", "Watch and Act", "Advice", "Planned Burn" or "Not Applicable". */
  level?: string;
  type?: string;
  status?: string;
  sizeHa?: number;
}

/** Returns "5/11/2026 9:09:00 PM" in UTC. */
function formatPubDate(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  const [day, month, hour] = [date.getUTCDate(), date.getUTCMonth() + 1, date.getUTCHours()];
  const clockText = `${hour % 12 || 12}${date.toISOString().slice(13, 19)}`;
  return `${day}/${String(month).padStart(2, "0")}/${date.getUTCFullYear()} ${clockText} ${hour < 12 ? "AM" : "PM"}`;
}

function createGeometry(incident: NswIncident): Geometry {
  if (!incident.ring) return createPoint(incident);
  const fireGround: Geometry = {
    type: "GeometryCollection",
    geometries: [createPolygon(incident.ring)],
  };
  return { type: "GeometryCollection", geometries: [createPoint(incident), fireGround] };
}

export function createNswRfsFeature(incident: NswIncident): object {
  const { title = "Wattle Gully", level = "Advice", type = "Bush Fire" } = incident;
  const description = [
    `ALERT LEVEL: ${level}`,
    `LOCATION: ${title}`,
    "COUNCIL AREA: Ironbark Shire",
    `STATUS: ${incident.status ?? "Being controlled"}`,
    `TYPE: ${type}`,
    `FIRE: ${/fire|reduction|burn/i.test(type) ? "Yes" : "No"}`,
    `SIZE: ${incident.sizeHa ?? 0} ha`,
    "RESPONSIBLE AGENCY: Rural Fire Service",
  ].join(" <br />");
  return createFeature(createGeometry(incident), {
    title,
    link: "https://www.rfs.nsw.gov.au/fire-information/fires-near-me",
    category: level,
    guid: `https://incidents.rfs.nsw.gov.au/api/v1/incidents/${incident.id}`,
    pubDate: formatPubDate(incident.time ?? Date.now()),
    description,
    ...incident.properties,
  });
}

export function createNswRfsBody(incidents: readonly NswIncident[]): string {
  return createFeatureCollectionBody(incidents.map(createNswRfsFeature));
}

// prettier-ignore
function listIncidents(minutesAgo: MinutesAgo, request: FakeRequest): NswIncident[] {
  const incidents: NswIncident[] = [
    { id: 900001, title: "Kestrel Ridge", level: "Watch and Act", status: "Not yet controlled", sizeHa: 1480, time: minutesAgo(8), ...createArea({ lat: -34.005, lon: 150.985 }, 2.1) },
    { id: 900002, title: "Currawong Gorge", level: "Emergency Warning", status: "Not yet controlled", sizeHa: 9850, time: minutesAgo(4), ...createArea({ lat: -33.63, lon: 150.46 }, 5.5) },
    { id: 900003, title: "Quoll Creek Trail", sizeHa: 64, time: minutesAgo(37), ...createArea({ lat: -33.68, lon: 151.2 }, 0.5) },
    { id: 900004, title: "Brindle Rd, Tallow Flat", type: "Grass Fire", status: "Under control", sizeHa: 3, lat: -33.83, lon: 150.85, time: minutesAgo(72) },
    { id: 900005, title: "Marram Reserve", level: "Planned Burn", type: "Hazard Reduction", status: "Under control", sizeHa: 45, time: minutesAgo(150), ...createArea({ lat: -33.7, lon: 151.135 }, 0.4) },
    { id: 900006, title: "Wattle Spur Rd", level: "Not Applicable", type: "Flood/Storm/Tree Down", status: "Responding", lat: -33.72, lon: 151.03, time: minutesAgo(21) },
    { id: 900007, title: "Ironbark Crossing", level: "Not Applicable", type: "MVA/Transport", status: "Under control", lat: -34.1, lon: 150.98, time: minutesAgo(55) },
    { id: 900008, title: "Tallow Tops", sizeHa: 2600, time: minutesAgo(115), ...createArea({ lat: -32.95, lon: 150.85 }, 3) },
    { id: 900009, title: "Marram Plains", type: "Grass Fire", sizeHa: 210, lat: -32.4, lon: 148.5, time: minutesAgo(240) },
  ];
  const newFireAt = request.startedAt + NEARBY_INCIDENT_DELAY_MS;
  if (request.scenarioId === "nearby-incident" && request.nowMs >= newFireAt) {
    incidents.push({ id: 900010, title: "Lyrebird Gully", level: "Emergency Warning", status: "Not yet controlled", sizeHa: 190, time: newFireAt, ...createArea({ lat: -33.79, lon: 151.145 }, 0.8) });
  }
  return incidents;
}

function listHighLoadIncidents(minutesAgo: MinutesAgo): NswIncident[] {
  const sites = [
    ...scatterSites(1_300, [143, -35.5, 150.2, -29.5]),
    ...scatterSites(500, [150.3, -34.2, 151.1, -33.2]),
  ];
  return sites.map(({ name, lat, lon }, index) => ({
    id: index + 1,
    title: name,
    lat,
    lon,
    level: index % 50 === 0 ? "Watch and Act" : index % 3 === 0 ? "Advice" : "Not Applicable",
    type: index % 3 === 1 ? "Flood/Storm/Tree Down" : "Bush Fire",
    ring: index % 10 === 0 ? createPerimeter({ lat, lon }, 1.5, 60) : undefined,
    time: minutesAgo(index % 600),
  }));
}

export const respondAsNswRfs = createIncidentProvider({
  url: NSW_RFS_URL,
  createBody: createNswRfsBody,
  listRecords: listIncidents,
  listHighLoadRecords: listHighLoadIncidents,
});

/**
 * Returns the responses of the `nearby-incident` scenario. The first is delayed until the new
 * warning is issued, because the app would not poll again for 5 minutes.
 */
export function createNearbyIncidentResponder(): (url: string) => Promise<string> {
  let startedAt: Timestamp | undefined;
  return async (url) => {
    if (startedAt === undefined) {
      startedAt = Date.now();
      await waitForDelay(NEARBY_INCIDENT_DELAY_MS);
    }
    const nowMs = startedAt + NEARBY_INCIDENT_DELAY_MS;
    return respondAsNswRfs({ url, scenarioId: "nearby-incident", startedAt, nowMs }) ?? "";
  };
}
