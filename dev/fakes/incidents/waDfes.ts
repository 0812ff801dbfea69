import { WA_INCIDENTS_URL, WA_WARNINGS_URL } from "../../../src/feeds/incidents/waDfesSource";
import { createArea, createIncidentProvider } from "./simulation";
import {
  createRssBody,
  createXmlElement,
  formatNamedWallClock,
  type FakeRecord,
} from "./wireFormat";

export interface WaRecord extends FakeRecord {
  id: string;
  /** Such as "Bushfire" for an incident, and "Bushfire Advice" for a warning. */
  type?: string;
  place?: string;
}

function createCommonElements(record: WaRecord, directory: string): string {
  const ringText = record.ring?.map(([lon, lat]) => `${lat},${lon}`).join(" ") ?? "";
  return [
    createXmlElement("link", `https://emergency.wa.gov.au/${directory}/${record.id}`),
    createXmlElement("pubDate", `${formatNamedWallClock(record.time ?? Date.now(), 8)} +0800`),
    createXmlElement("guid", record.id),
    createXmlElement("geo:long", record.lon),
    createXmlElement("geo:lat", record.lat),
    createXmlElement("georss:polygon", ringText),
  ].join("");
}

function createIncidentItem(record: WaRecord): string {
  const { type = "Bushfire", place = "WATTLE GULLY" } = record;
  const title = `${type} (${place}, SHIRE OF IRONBARK, SOUTH WEST, CAD-ID: 900001)`;
  return createXmlElement("title", title) + createCommonElements(record, "incidents");
}

function createWarningItem(record: WaRecord): string {
  const { type = "Bushfire Advice", place = "WATTLE GULLY" } = record;
  const html = `<p data-warning-type="${type}">A ${type} is in place for ${place}.</p><p class="subtitle">WHAT TO DO</p><ul><li><p>Watch for smoke and check for updates.</p></li></ul>`;
  return [
    createXmlElement("title", `${type} MONITOR CONDITIONS - ${place}`),
    `<description><![CDATA[${html}]]></description>`,
    createCommonElements(record, "warnings"),
  ].join("");
}

export function createWaIncidentsBody(records: readonly WaRecord[]): string {
  return createRssBody(records.map(createIncidentItem));
}

export function createWaWarningsBody(records: readonly WaRecord[]): string {
  return createRssBody(records.map(createWarningItem));
}

// prettier-ignore
export const respondAsWaIncidents = createIncidentProvider<WaRecord>({
  url: WA_INCIDENTS_URL,
  createBody: createWaIncidentsBody,
  listRecords: (minutesAgo) => [
    { id: "9f0000000000000000000001", place: "KESTREL BROOK", lat: -32.2, lon: 116.25, time: minutesAgo(90) },
    { id: "9f0000000000000000000002", type: "Burn Off", place: "TALLOW HILL", lat: -33.9, lon: 116.1, time: minutesAgo(420) },
  ],
});

// prettier-ignore
export const respondAsWaWarnings = createIncidentProvider<WaRecord>({
  url: WA_WARNINGS_URL,
  createBody: createWaWarningsBody,
  listRecords: (minutesAgo) => [
    { id: "9f0000000000000000000003", place: "KESTREL BROOK", time: minutesAgo(25), ...createArea({ lat: -32.22, lon: 116.22 }, 5) },
  ],
});
