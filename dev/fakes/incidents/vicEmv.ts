import type { Geometry } from "geojson";

import { VIC_EMV_URL } from "../../../src/feeds/incidents/vicEmvSource";
import { createArea, createIncidentProvider, scatterSites } from "./simulation";
import {
  createFeature,
  createFeatureCollectionBody,
  createPoint,
  createPolygon,
  type FakeRecord,
} from "./wireFormat";

/** A warning when `level` is set, otherwise a call-out. */
export interface VictorianRecord extends FakeRecord {
  id: string | number;
  /** "Emergency Warning", "Watch and Act", "Advice" or "Community Update". */
  level?: string;
  /** A warning's event, such as "Bushfire", or a call-out's category, such as "Tree Down". */
  hazard?: string;
  /** The warned places, or the address of a call-out. */
  location?: string;
  /** The name of the fire that a warning concerns. */
  incidentLocation?: string;
  /** A warning's action, or a call-out's status. */
  status?: string;
}

function createWarningProperties(record: VictorianRecord, location: string): object {
  const { level, hazard = "Bushfire", incidentLocation = "Kestrel Range" } = record;
  const action = record.status ?? "Stay Informed";
  const summary = `This ${level} message is being issued for ${location}.`;
  return {
    feedType: "warning",
    sourceOrg: "EMV",
    sourceFeed: "cop-cap",
    category1: level,
    category2: "Fire",
    action,
    statewide: "N",
    cap: { event: hazard, urgency: "Immediate", certainty: "Likely", senderName: "Simulated" },
    text: `${level} - ${hazard} - ${action}\nIncident Location: ${incidentLocation}\n\n${summary}`,
    webBody: `<div>${summary}<ul><li>Conditions at ${incidentLocation} can change quickly.</li></ul></div><div><b>What you should do:</b><ul><li>Check that your neighbours know about this warning.</li><li>Keep your phone charged and listen to local radio.</li></ul></div>`,
  };
}

function createCallOutProperties(record: VictorianRecord): object {
  const { hazard = "Fire", status = "Responding" } = record;
  return {
    feedType: "incident",
    sourceOrg: "VIC/CFA",
    sourceFeed: "cfa-incident",
    category1: hazard,
    category2: hazard === "Fire" ? "Grass Fire" : hazard,
    status,
    resources: 2,
  };
}

function createVicEmvFeature(record: VictorianRecord): object {
  const { id, ring, location = "Wattle Gully" } = record;
  const time = new Date(record.time ?? Date.now()).toISOString();
  const geometry: Geometry = ring
    ? { type: "GeometryCollection", geometries: [createPolygon(ring), createPoint(record)] }
    : createPoint(record);
  return createFeature(geometry, {
    id,
    location,
    created: time,
    updated: time,
    ...(record.level ? createWarningProperties(record, location) : createCallOutProperties(record)),
    ...record.properties,
  });
}

export function createVicEmvBody(records: readonly VictorianRecord[]): string {
  return createFeatureCollectionBody(records.map(createVicEmvFeature));
}

// prettier-ignore
export const respondAsVicEmv = createIncidentProvider<VictorianRecord>({
  url: VIC_EMV_URL,
  createBody: createVicEmvBody,
  listRecords: (minutesAgo) => [
    { id: "90001", level: "Watch and Act", status: "Prepare to Leave", location: "Brindle Hollow, Kestrel Vale", time: minutesAgo(16), ...createArea({ lat: -37.05, lon: 145.75 }, 9) },
    { id: "90002", level: "Advice", hazard: "Riverine Flood", location: "Marram Reach", incidentLocation: "Marram River", time: minutesAgo(130), ...createArea({ lat: -37.85, lon: 147.1 }, 7) },
    { id: "ESTA:900003", location: "Quoll Rd, Tallow Plains", lat: -37.55, lon: 144.6, time: minutesAgo(26) },
    { id: "ESTA:900004", hazard: "Tree Down", location: "Currawong Glen", lat: -37.88, lon: 145.35, time: minutesAgo(44) },
    { id: 900005, hazard: "Planned Burn", status: "Patrolled", location: "Ironbark Track", lat: -37.3, lon: 143.4, time: minutesAgo(400) },
  ],
  listHighLoadRecords: (minutesAgo) =>
    scatterSites(150, [141.5, -38, 147.5, -36.3]).map(({ index, name, lat, lon }) => ({
      id: `ESTA:${index}`, hazard: index % 2 === 0 ? "Fire" : "Tree Down", location: name, lat, lon, time: minutesAgo(index),
    })),
});
