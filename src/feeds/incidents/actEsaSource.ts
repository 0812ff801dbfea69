import type { MultiPolygon } from "geojson";
import { z } from "zod";

import { getDestination } from "../../lib/geo/sphere";
import type { Incident, IncidentCategory } from "../../models/incident";
import type { Timestamp } from "../../models/time";
import type { FeedDependencies } from "../FeedSource";
import { ACCURACY_LABEL, buildIncident } from "./buildIncident";
import { createIncidentSource } from "./createIncidentSource";
import type { IncidentSource } from "./IncidentSource";
import { findAustralianSeverity, NO_LEVEL_LABEL } from "./parsing/australianLevels";
import {
  findMatch,
  objectSchema,
  rawTextSchema,
  readArray,
  readNumber,
  readObject,
  requiredTextSchema,
  textSchema,
  type MatchRules,
} from "./parsing/fields";
import { readCoordinate, readPolygons, type Shape } from "./parsing/geometry";
import { convertMessageToText } from "./parsing/html";
import { joinText, parseLabelledLines, toSentenceCase, toTitleCase } from "./parsing/text";
import { CANBERRA_ZONE, parseTime } from "./parsing/times";
import { fetchJson, fetchRssItems, mapRecords } from "./records";

export const ACT_INCIDENTS_URL = "https://esa.act.gov.au/feeds/currentincidents.xml";
export const ACT_WARNINGS_URL = "https://esa.act.gov.au/act-gov-esa/incidents/feed";
const OFFICIAL_URL = "https://esa.act.gov.au/";

const CIRCLE_VERTEX_COUNT = 48;

/** The position of a warning that has none, such as a heatwave: Canberra and a coarse border. */
// prettier-ignore
const WHOLE_TERRITORY: Shape = {
  point: { lat: -35.282, lon: 149.129 },
  geometry: readPolygons([[[
    [149.12, -35.12], [148.8, -35.3], [148.76, -35.5], [148.79, -35.71], [148.93, -35.89],
    [149.06, -35.92], [149.11, -35.81], [149.09, -35.6], [149.15, -35.59], [149.15, -35.42],
    [149.21, -35.35], [149.35, -35.36], [149.4, -35.31], [149.25, -35.22], [149.2, -35.16],
  ]]]),
};

const CATEGORY_RULES: MatchRules<IncidentCategory> = [
  [/fires?\b|hazard reduction/i, "fire"],
  [/storm|severe weather/i, "storm"],
  [/flood/i, "flood"],
  [/heatwave/i, "weather-alert"],
];

const itemSchema = z.object({
  guid: requiredTextSchema,
  type: textSchema,
  agency: textSchema,
  resourceStatus: textSchema,
  controlStatus: textSchema,
  point: textSchema,
  description: rawTextSchema,
});

const websiteRecordSchema = z.object({ region: textSchema, event_type: requiredTextSchema });
const warningSchema = z.object({
  id: requiredTextSchema,
  node_id: textSchema,
  title: textSchema,
  description: rawTextSchema,
  location: textSchema,
  type: textSchema,
  agency: textSchema,
  status: textSchema,
  warning_level: textSchema,
  time_of_call: textSchema,
  last_updated: textSchema,
  latitude: textSchema,
  longitude: textSchema,
  polygon: objectSchema,
});

function mapItem(record: unknown, nowMs: Timestamp): Incident | undefined {
  const item = itemSchema.parse(record);
  const fields = parseLabelledLines(item.description);
  const type = item.type || (fields.get("type") ?? "");
  if (/^(ambulance|southcare) response/i.test(type)) return undefined;
  const isBushFire = /grass and bush fire/i.test(type);
  const isPlannedBurn = /hazard reduction/i.test(type);
  const status = item.resourceStatus || (fields.get("status") ?? "");
  const typeName = toSentenceCase(type) || NO_LEVEL_LABEL;
  const suburb = toTitleCase(fields.get("suburb") ?? "");
  const location = toTitleCase(fields.get("location") ?? "");
  const [latText, lonText] = item.point.split(/[ ,]+/);
  return buildIncident(
    "act-esa",
    {
      sourceId: item.guid,
      sourceKey: `incident-${item.guid}`,
      title: joinText([typeName, suburb || location], ": "),
      category: findMatch(type, CATEGORY_RULES) ?? "other",
      // This feed has no levels. The agency's website labels every such fire Advice.
      severity: isBushFire ? "advice" : "info",
      levelLabel: isBushFire ? "Advice" : isPlannedBurn ? "Planned Burn" : NO_LEVEL_LABEL,
      isRoutine: isPlannedBurn || /^(out \/ completed|finished)$/i.test(status),
      status,
      point: readCoordinate(latText, lonText),
      description: `${joinText([typeName, location], " at ")}.`,
      extra: {
        Type: typeName,
        Location: location,
        Suburb: suburb,
        "Control status": /^not applicable$/i.test(item.controlStatus) ? "" : item.controlStatus,
        "Responding service": item.agency || fields.get("agency"),
        "Incident number": item.guid,
      },
      officialUrl: OFFICIAL_URL,
      startedAt: parseTime(fields.get("time of call"), CANBERRA_ZONE),
      updatedAt: parseTime(fields.get("updated"), CANBERRA_ZONE),
    },
    nowMs,
  );
}

function readWarningArea(area: Record<string, unknown>): MultiPolygon | undefined {
  if (area.type !== "circle") {
    const vertices = readArray(area.coordinates).map(readObject);
    return readPolygons([[vertices.map(({ lat, lng }) => [lng, lat])]]);
  }
  const { lat, lng } = readObject(area.center);
  const center = readCoordinate(lat, lng);
  const radiusM = readNumber(area.radius);
  if (!center || !radiusM) return undefined;
  const vertices = Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    getDestination(center, (360 * index) / CIRCLE_VERTEX_COUNT, radiusM / 1000),
  );
  return readPolygons([[vertices.map((vertex) => [vertex.lon, vertex.lat])]]);
}

function mapWarning(record: unknown, nowMs: Timestamp): Incident | undefined {
  // The other records repeat the incidents feed and the NSW feed.
  const { region, event_type: eventType } = websiteRecordSchema.parse(record);
  if (/^nsw$/i.test(region) || !/warning/i.test(eventType)) return undefined;
  const warning = warningSchema.parse(record);
  if (/^test only/i.test(warning.title)) return undefined;
  const point = readCoordinate(warning.latitude, warning.longitude);
  const geometry = readWarningArea(warning.polygon);
  const isTerritoryWide = !point && !geometry;
  const typeName = toSentenceCase(warning.type);
  const pagePath = warning.node_id && `node/${encodeURIComponent(warning.node_id)}`;
  return buildIncident(
    "act-esa",
    {
      sourceId: `warning-${warning.id}`,
      title:
        warning.title.replace(/^(advice|watch (and|&) act|emergency warning) ?[:-] ?/i, "") ||
        joinText([typeName, warning.location], ": "),
      category: findMatch(warning.type, CATEGORY_RULES) ?? "other",
      severity: findAustralianSeverity(warning.warning_level || warning.title) ?? "advice",
      levelLabel: warning.warning_level || "Warning",
      status: warning.status || "In force",
      ...(isTerritoryWide ? WHOLE_TERRITORY : { point, geometry }),
      description: convertMessageToText(warning.description),
      extra: {
        Hazard: typeName,
        Location: warning.location,
        "Responding service": warning.agency,
        [ACCURACY_LABEL]: isTerritoryWide ? "No area given: shown for the whole ACT" : undefined,
      },
      officialUrl: OFFICIAL_URL + pagePath,
      startedAt: parseTime(warning.time_of_call, CANBERRA_ZONE),
      updatedAt: parseTime(warning.last_updated, CANBERRA_ZONE),
    },
    nowMs,
  );
}

export function createActEsaSource({ httpClient }: FeedDependencies): IncidentSource {
  return createIncidentSource(
    {
      keyPrefix: "act-esa:incident-",
      load: ({ nowMs }) =>
        fetchRssItems(httpClient, ACT_INCIDENTS_URL, (item) => mapItem(item, nowMs)),
    },
    {
      keyPrefix: "act-esa:warning-",
      async load({ nowMs }) {
        const url = ACT_WARNINGS_URL;
        const records = await fetchJson(httpClient, { url }, z.array(z.unknown()));
        return mapRecords(records, (record) => mapWarning(record, nowMs), url);
      },
    },
  );
}
