import { z } from "zod";

import type { Incident, IncidentCategory, Severity } from "../../models/incident";
import type { Timestamp } from "../../models/time";
import type { FeedDependencies } from "../FeedSource";
import { buildIncident, type IncidentDraft } from "./buildIncident";
import { createIncidentSource } from "./createIncidentSource";
import type { IncidentSource } from "./IncidentSource";
import { findAustralianSeverity, NO_LEVEL_LABEL } from "./parsing/australianLevels";
import {
  findMatch,
  rawTextSchema,
  readWebUrl,
  requiredTextSchema,
  textListSchema,
  textSchema,
  type MatchRules,
} from "./parsing/fields";
import { readCoordinate, readPolygons, SWAPPED_AXES } from "./parsing/geometry";
import { convertHtmlToText } from "./parsing/html";
import { joinText, splitList, toSentenceCase, toTitleCase } from "./parsing/text";
import { parseTime, PERTH_ZONE } from "./parsing/times";
import { fetchRssItems } from "./records";

// The agency's terms permit automated access to these feeds only, not to its JSON endpoints.
export const WA_INCIDENTS_URL = "https://api.emergency.wa.gov.au/v1/rss/incidents";
export const WA_WARNINGS_URL = "https://api.emergency.wa.gov.au/v1/rss/warnings";
const OFFICIAL_URL = "https://www.emergency.wa.gov.au/";

const PLANNED_OR_SMOKE_PATTERN = /burn off|prescribed burn|smoke alert/i;
const LEVEL_PATTERN = /emergency warning|watch (?:and|&) act|advice|general warning|all clear/i;
/** A title starts with its type. The place names after it can contain level words. */
const TITLE_TYPE_PATTERN = new RegExp(`^(?:[a-z]+ ){0,3}?(?:${LEVEL_PATTERN.source}|alert)`, "i");
const COUNCIL_SUFFIX_PATTERN = /,?( in)+ the (shire|city|town) of .*/i;

const CATEGORY_RULES: MatchRules<IncidentCategory> = [
  [/hazmat|hazardous/i, "other"],
  [PLANNED_OR_SMOKE_PATTERN, "fire"],
  [/fire/i, "fire"],
  [/heatwave/i, "weather-alert"],
  [/cyclone/i, "cyclone"],
  [/flood/i, "flood"],
  [/storm/i, "storm"],
  [/earthquake/i, "earthquake"],
];

const OTHER_SEVERITY_RULES: MatchRules<Severity> = [
  [/hazmat general warning/i, "warning"],
  [/smoke alert|all clear/i, "info"],
];

const itemSchema = z.object({
  guid: requiredTextSchema,
  title: textSchema,
  link: textSchema,
  description: rawTextSchema,
  pubDate: textSchema,
  lat: textSchema,
  long: textSchema,
  polygon: textListSchema,
  region: textSchema,
  incidentNumber: textSchema,
});

type Item = z.infer<typeof itemSchema>;
type CommonFields = Pick<
  IncidentDraft,
  "sourceId" | "point" | "geometry" | "officialUrl" | "updatedAt"
>;

/** Returns the `[lat, lon]` pairs of a GeoRSS ring, whether commas or spaces separate them. */
function splitRing(ringText: string): string[][] {
  return (ringText.match(/[^ ,]+[ ,]+[^ ,]+/g) ?? []).map((pair) => pair.split(/[ ,]+/));
}

function readCommonFields(item: Item): CommonFields {
  const polygons = item.polygon.map((ringText) => [splitRing(ringText)]);
  return {
    sourceId: item.guid,
    point: readCoordinate(item.lat, item.long),
    geometry: readPolygons(polygons, SWAPPED_AXES),
    officialUrl: readWebUrl(item.link) ?? OFFICIAL_URL,
    updatedAt: parseTime(item.pubDate, PERTH_ZONE),
  };
}

/** Reads the title `<type> (<locality>, <council>, <region>, CAD-ID: <number>)`. */
function mapIncident(record: unknown, nowMs: Timestamp): Incident {
  const item = itemSchema.parse(record);
  const [, type = item.title, details = ""] = /^(.*) \((.*, CAD-ID.*)\)$/i.exec(item.title) ?? [];
  const names = splitList(details.replace(/CAD-ID.*/i, ""), ",").map(toTitleCase);
  const typeName = toSentenceCase(type) || NO_LEVEL_LABEL;
  const isPlannedBurn = PLANNED_OR_SMOKE_PATTERN.test(type);
  return buildIncident(
    "wa-dfes",
    {
      ...readCommonFields(item),
      sourceKey: `incident-${item.guid}`,
      title: joinText([typeName, names[0]], ": "),
      category: findMatch(type, CATEGORY_RULES) ?? "other",
      severity: "info",
      levelLabel: isPlannedBurn ? "Planned Burn" : NO_LEVEL_LABEL,
      isRoutine: isPlannedBurn,
      status: "",
      description: `${joinText([typeName, names[0]], " at ")}.`,
      extra: {
        Type: typeName,
        Locality: names[0],
        "Council area": names
          .slice(1, -1)
          .join(", ")
          .replace(/^unknown lga$/i, ""),
        Region: names.length > 1 ? names[names.length - 1] : undefined,
        "Incident number": /CAD-ID: ?(\d+)/i.exec(details)?.[1],
      },
    },
    nowMs,
  );
}

/** Reads the title `<hazard> <level> <ACTION> - <PLACE>` or `Smoke Alert FOR <PLACE>`. */
function mapWarning(record: unknown, nowMs: Timestamp): Incident | undefined {
  const item = itemSchema.parse(record);
  if (item.link.includes("/closures/")) return undefined;
  const titleType = TITLE_TYPE_PATTERN.exec(item.title)?.[0] ?? "";
  const type = /data-warning-type=["']([^"']+)/.exec(item.description)?.[1] ?? titleType;
  const titleRest = item.title.slice(titleType.length).replace(/^ for /i, " - ");
  const [, action = "", placeText = titleRest] = /^(.*?) - (.*)$/.exec(titleRest) ?? [];
  const areaName = toTitleCase(placeText.trim().replace(/\.$/, ""));
  const level = LEVEL_PATTERN.exec(type)?.[0];
  const hazardName = toSentenceCase(type.replace(LEVEL_PATTERN, "").trim());
  return buildIncident(
    "wa-dfes",
    {
      ...readCommonFields(item),
      // Differs from the key of the same fire's incident, so that the warning notifies too.
      sourceKey: `warning-${item.guid}`,
      title: joinText([hazardName, areaName.replace(COUNCIL_SUFFIX_PATTERN, "")], ": "),
      category: findMatch(type || action, CATEGORY_RULES) ?? "other",
      severity: findAustralianSeverity(type) ?? findMatch(type, OTHER_SEVERITY_RULES) ?? "advice",
      levelLabel: level ?? (type || "Warning"),
      isRoutine: PLANNED_OR_SMOKE_PATTERN.test(type) || /all clear/i.test(type),
      status: toSentenceCase(action.trim()) || "In force",
      description: convertHtmlToText(item.description),
      extra: {
        "Warning type": type,
        "Warning area": areaName,
        Region: toTitleCase(item.region),
        "Incident number": item.incidentNumber,
      },
    },
    nowMs,
  );
}

export function createWaDfesSource({ httpClient }: FeedDependencies): IncidentSource {
  return createIncidentSource(
    {
      keyPrefix: "wa-dfes:incident-",
      load: ({ nowMs }) =>
        fetchRssItems(httpClient, WA_INCIDENTS_URL, (item) => mapIncident(item, nowMs)),
    },
    {
      keyPrefix: "wa-dfes:warning-",
      load: ({ nowMs }) =>
        fetchRssItems(httpClient, WA_WARNINGS_URL, (item) => mapWarning(item, nowMs)),
    },
  );
}
