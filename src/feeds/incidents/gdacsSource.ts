import { z } from "zod";

import type { Incident, IncidentCategory, Severity } from "../../models/incident";
import { DAY_MS, type Timestamp } from "../../models/time";
import type { HttpClient } from "../../services/HttpClient";
import { FeedError } from "../FeedError";
import type { FeedDependencies, FeedResult } from "../FeedSource";
import { ACCURACY_LABEL, buildIncident } from "./buildIncident";
import { createIncidentSource, type FeedPart } from "./createIncidentSource";
import type { IncidentSource } from "./IncidentSource";
import {
  createFeatureSchema,
  featureCollectionSchema,
  findMatch,
  numberSchema,
  objectSchema,
  readText,
  requiredTextSchema,
  textSchema,
  type MatchRules,
} from "./parsing/fields";
import { readShape } from "./parsing/geometry";
import { convertHtmlToText } from "./parsing/html";
import { capitalize, joinText, splitList, summarizeNames } from "./parsing/text";
import { formatAgencyTime, parseTime } from "./parsing/times";
import { fetchJson, mapRecords } from "./records";

export const GDACS_URL = "https://www.gdacs.org/gdacsapi/api/events/geteventlist/SEARCH";

const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 10;
const TITLE_COUNTRY_COUNT = 3;

interface EventType {
  code: string;
  category: IncidentCategory;
  /** How far back the last observation of a current event can lie. */
  windowDays: number;
}

// Each type is a request of its own: a joined list loses rows when one type has no events.
const EVENT_TYPES: readonly EventType[] = [
  { code: "EQ", category: "earthquake", windowDays: 5 },
  { code: "TC", category: "cyclone", windowDays: 5 },
  { code: "FL", category: "flood", windowDays: 5 },
  { code: "VO", category: "volcano", windowDays: 5 },
  { code: "WF", category: "fire", windowDays: 5 },
  { code: "DR", category: "other", windowDays: 14 },
];

const SEVERITY_RULES: MatchRules<Severity> = [
  [/^green$/i, "advice"],
  [/^orange$/i, "warning"],
  [/^red$/i, "emergency"],
];

const featureSchema = createFeatureSchema(
  z.object({
    eventtype: requiredTextSchema,
    eventid: requiredTextSchema,
    iscurrent: z.unknown().optional(),
    name: textSchema,
    eventname: textSchema,
    glide: textSchema,
    htmldescription: textSchema,
    alertlevel: textSchema,
    alertscore: numberSchema,
    episodealertlevel: textSchema,
    fromdate: textSchema,
    todate: textSchema,
    datemodified: textSchema,
    country: textSchema,
    severitydata: objectSchema,
    source: textSchema,
    url: objectSchema,
  }),
);

function mapFeature(feature: unknown, nowMs: Timestamp): Incident | undefined {
  const { geometry, properties: event } = featureSchema.parse(feature);
  if (/^false$/i.test(String(event.iscurrent).trim())) return undefined;
  const typeCode = event.eventtype.toUpperCase();
  const category = EVENT_TYPES.find(({ code }) => code === typeCode)?.category ?? "other";
  const levelLabel = capitalize(joinText([event.alertlevel.toLowerCase(), "alert"], " "));
  // Floods carry a meaningless "Magnitude 0".
  const scaleText = category === "flood" ? "" : readText(event.severitydata.severitytext);
  const isCentroid = category === "flood" || category === "fire" || category === "other";
  return buildIncident(
    "gdacs",
    {
      sourceId: `${typeCode}-${event.eventid}`,
      title: summarizeNames(splitList(event.name, ","), TITLE_COUNTRY_COUNT),
      category,
      severity: findMatch(event.alertlevel, SEVERITY_RULES) ?? "info",
      levelLabel,
      status: levelLabel,
      point: readShape(geometry).point,
      description: joinText([convertHtmlToText(event.htmldescription), scaleText], "\n\n"),
      extra: {
        Name: event.eventname,
        Countries: splitList(event.country, ",").join(", "),
        Scale: scaleText,
        "Alert score": event.alertscore,
        "Level of latest report": event.episodealertlevel,
        "Last observed": formatAgencyTime(event.todate),
        "Data source": event.source,
        "Disaster number (GLIDE)": event.glide,
        [ACCURACY_LABEL]: isCentroid ? "Approximate: the centre of the affected area" : undefined,
      },
      officialUrl: readText(event.url.report),
      startedAt: parseTime(event.fromdate),
      updatedAt: parseTime(event.datemodified),
    },
    nowMs,
  );
}

function createPageUrl(type: EventType, pageNumber: number, nowMs: Timestamp): string {
  const formatDate = (dayOffset: number): string =>
    new Date(nowMs + dayOffset * DAY_MS).toISOString().slice(0, 10);
  const dateQuery = `fromDate=${formatDate(-type.windowDays)}&toDate=${formatDate(1)}`;
  return `${GDACS_URL}?eventlist=${type.code}&alertlevel=Green%3BOrange%3BRed&${dateQuery}&pageSize=${PAGE_SIZE}&pageNumber=${pageNumber}`;
}

async function fetchPage(httpClient: HttpClient, url: string): Promise<unknown[]> {
  try {
    const endpoint = { url, headers: { Accept: "application/json" } };
    return (await fetchJson(httpClient, endpoint, featureCollectionSchema)).features;
  } catch (error) {
    // GDACS answers with status 204 when no event matches and past the last page.
    if (error instanceof FeedError && error.status === 204) return [];
    throw error;
  }
}

async function fetchEvents(
  httpClient: HttpClient,
  type: EventType,
  nowMs: Timestamp,
): Promise<FeedResult<Incident>> {
  const pages: unknown[][] = [];
  do {
    pages.push(await fetchPage(httpClient, createPageUrl(type, pages.length + 1, nowMs)));
  } while (pages[pages.length - 1]?.length === PAGE_SIZE && pages.length < MAX_PAGE_COUNT);
  return mapRecords(pages.flat(), (feature) => mapFeature(feature, nowMs), GDACS_URL);
}

export function createGdacsSource({ httpClient }: FeedDependencies): IncidentSource {
  return createIncidentSource(
    ...EVENT_TYPES.map((type): FeedPart => ({
      keyPrefix: `gdacs:${type.code}-`,
      load: ({ nowMs }) => fetchEvents(httpClient, type, nowMs),
    })),
  );
}
