import type { Position } from "geojson";

import { NWS_URL } from "../../../src/feeds/incidents/nws/nwsSource";
import { NWS_BASE_URL } from "../../../src/feeds/incidents/nws/zones";
import { HOUR_MS } from "../../../src/models/time";
import type { FakeProvider } from "../FakeProvider";
import { createIncidentProvider, createPerimeter } from "./simulation";
import {
  createFeature,
  createFeatureCollectionBody,
  createPolygon,
  formatWallClock,
  type FakeRecord,
} from "./wireFormat";

/** Inside Salt Lake County, FIPS code 49035. */
const SIMULATED_ZONE = { key: "fire/UTZ901", center: { lat: 40.66, lon: -111.92 } };

export interface NwsMessage extends Omit<FakeRecord, "lat" | "lon"> {
  id: string;
  event?: string;
  /** The action and the hazard, such as "NEW.KSLC.FW.W.0001". */
  vtec?: string;
  messageType?: "Alert" | "Update" | "Cancel";
  /** The ids of earlier messages. */
  references?: string[];
  area?: string;
  /** Such as "fire/UTZ901". */
  zones?: string[];
  /** Five-digit FIPS codes. */
  counties?: string[];
}

function createNwsFeature(message: NwsMessage): object {
  const { id, event = "Red Flag Warning", area = "Juniper Valley", vtec, ring } = message;
  const { zones = [SIMULATED_ZONE.key], counties = ["49035"], references = [] } = message;
  const sentAt = message.time ?? Date.now();
  const sent = `${formatWallClock(sentAt, -7)}-07:00`;
  const ends = `${formatWallClock(sentAt + 12 * HOUR_MS, -7)}-07:00`;
  return createFeature(ring ? createPolygon(ring) : null, {
    id,
    event,
    areaDesc: area,
    geocode: { SAME: counties.map((code) => `0${code}`), UGC: zones.map((key) => key.slice(-6)) },
    affectedZones: zones.map((key) => `${NWS_BASE_URL}/zones/${key}`),
    references: references.map((identifier) => ({ identifier })),
    sent,
    effective: sent,
    onset: sent,
    expires: ends,
    ends,
    status: "Actual",
    messageType: message.messageType ?? "Alert",
    category: "Met",
    severity: "Severe",
    certainty: "Likely",
    urgency: "Expected",
    sender: "simulated@example.invalid",
    senderName: "NWS Simulated Office",
    headline: `${event} in effect for ${area}`,
    description: `* WHAT...Hazardous conditions are expected to continue\nthrough the evening.\n\n* WHERE...${area}.`,
    instruction: "Monitor later forecasts and be ready to act.",
    parameters: vtec ? { VTEC: [`/O.${vtec}.000000T0000Z-270112T0200Z/`] } : {},
    ...message.properties,
  });
}

export function createNwsBody(messages: readonly NwsMessage[]): string {
  return createFeatureCollectionBody(messages.map(createNwsFeature));
}

export function createNwsZoneBody(ring: Position[]): string {
  return JSON.stringify(createFeature(createPolygon(ring), { name: "Juniper Valley" }));
}

// prettier-ignore
export const respondAsNws = createIncidentProvider<NwsMessage>({
  url: NWS_URL,
  createBody: createNwsBody,
  listRecords: (minutesAgo) => [
    { id: "urn:oid:9001", vtec: "NEW.KSLC.FW.W.9001", time: minutesAgo(150) },
    { id: "urn:oid:9002", event: "Severe Thunderstorm Warning", vtec: "NEW.KOUN.SV.W.9002", area: "Redbud Prairie", ring: [[-98.1, 35.1], [-97.6, 35.3], [-97.5, 35], [-98, 34.9], [-98.1, 35.1]], time: minutesAgo(9) },
    { id: "urn:oid:9003", event: "Winter Weather Advisory", vtec: "NEW.KDLH.WW.Y.9003", area: "Loon Lakes; Tamarack Range", zones: ["forecast/MNZ901"], counties: ["27071", "27061"], time: minutesAgo(240) },
  ],
});

/** Knows one zone; every other is answered with status 404, so that its counties stay. */
export const respondAsNwsZones: FakeProvider = ({ url }) =>
  url === `${NWS_BASE_URL}/zones/${SIMULATED_ZONE.key}`
    ? createNwsZoneBody(createPerimeter(SIMULATED_ZONE.center, 12))
    : undefined;
