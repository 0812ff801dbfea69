import { z } from "zod";

import type { Incident, IncidentCategory } from "../../models/incident";
import type { Timestamp } from "../../models/time";
import type { FeedDependencies } from "../FeedSource";
import { buildIncident, type IncidentDraft } from "./buildIncident";
import { createIncidentSource } from "./createIncidentSource";
import type { IncidentSource } from "./IncidentSource";
import { findAustralianSeverity, NO_LEVEL_LABEL } from "./parsing/australianLevels";
import { describeCapResponse } from "./parsing/capResponse";
import {
  createFeatureSchema,
  findMatch,
  numberSchema,
  objectSchema,
  rawTextSchema,
  readText,
  readWebUrl,
  requiredTextSchema,
  textSchema,
  type MatchRules,
} from "./parsing/fields";
import { readShape } from "./parsing/geometry";
import { convertMessageToText } from "./parsing/html";
import {
  joinText,
  normalizeParagraphs,
  parseLabelledLines,
  splitList,
  summarizeNames,
  toSentenceCase,
} from "./parsing/text";
import { parseTime } from "./parsing/times";
import { fetchFeatures } from "./records";
import { assignReissueKeys, createWarningKey } from "./reissueKeys";

export const VIC_EMV_URL = "https://emergency.vic.gov.au/public/events-geojson.json";
const OFFICIAL_URL = "https://emergency.vic.gov.au/respond/";

/** Marine wind warnings, fire bans and fire danger ratings are not incidents. */
const DROPPED_SOURCE_FEED_PATTERN = /^(bom-idv20600|cfa-fdrtfb|cfa-fdr)$/i;
const TITLE_PLACE_COUNT = 3;

const CATEGORY_RULES: MatchRules<IncidentCategory> = [
  [/fire|planned burn/i, "fire"],
  [/flood|storm surge/i, "flood"],
  [/heat|asthma/i, "weather-alert"],
  [/thunderstorm|weather/i, "storm"],
  [/earthquake/i, "earthquake"],
];

const recordSchema = z.object({
  feedType: textSchema,
  id: requiredTextSchema,
  sourceOrg: textSchema,
  sourceFeed: textSchema,
  sourceTitle: textSchema,
  category1: textSchema,
  category2: textSchema,
  status: textSchema,
  location: textSchema,
  created: textSchema,
  updated: textSchema,
  size: textSchema,
  sizeFmt: textSchema,
  resources: numberSchema,
  magnitude: textSchema,
  url: textSchema,
  webHeadline: rawTextSchema,
  webBody: rawTextSchema,
  action: textSchema,
  text: rawTextSchema,
  statewide: textSchema,
  cap: objectSchema,
});
const featureSchema = createFeatureSchema(recordSchema);

type VictorianRecord = z.infer<typeof recordSchema>;
type RecordDetails = Omit<IncidentDraft, "sourceId">;

function createAreaTitle(eventName: string, location: string): string {
  return joinText([eventName, summarizeNames(splitList(location, ","), TITLE_PLACE_COUNT)], ": ");
}

/** Returns the longest form of the message. `webBody` is HTML on warnings only. */
function readMessage({ webBody, text, webHeadline }: VictorianRecord): string {
  return convertMessageToText(webBody) || normalizeParagraphs(text || webHeadline);
}

function readWarning(record: VictorianRecord): RecordDetails {
  const { id, category1: level, location, cap } = record;
  const eventName = readText(cap.event) || record.category2;
  const headerFields = parseLabelledLines(record.text);
  const incidentLocation = headerFields.get("incident location");
  return {
    sourceKey: createWarningKey(joinText([eventName, incidentLocation], " "), location || id),
    title: createAreaTitle(toSentenceCase(eventName), location),
    category: findMatch(eventName, CATEGORY_RULES) ?? "other",
    severity: findAustralianSeverity(level) ?? (/community/i.test(level) ? "info" : "advice"),
    levelLabel: level || "Warning",
    status: record.action,
    description: readMessage(record),
    // `cap.contact` is an officer's personal address and must not be shown or stored.
    extra: {
      "Warning area": location,
      "Incident location": incidentLocation,
      "Next update": headerFields.get("next update"),
      Hazard: eventName,
      Statewide: record.statewide === "Y" ? "Yes" : undefined,
      Urgency: readText(cap.urgency),
      Certainty: readText(cap.certainty),
      "Expected impact": readText(cap.severity),
      "Response type": describeCapResponse(readText(cap.responseType)),
      "Issued by": readText(cap.senderName),
    },
    officialUrl: `${OFFICIAL_URL}#!/warning/${encodeURIComponent(id)}/moreinfo`,
  };
}

function readBureauWarning(record: VictorianRecord): RecordDetails {
  return {
    sourceKey: createWarningKey(`${record.sourceFeed} ${record.category2}`, ""),
    title: toSentenceCase(record.sourceTitle || `${record.category2} warning`),
    category: "weather-alert",
    severity: "warning",
    levelLabel: "Warning",
    status: record.status,
    description: readMessage(record),
    extra: { "Warning area": record.location, "Issued by": "Bureau of Meteorology" },
    officialUrl: readWebUrl(record.url) ?? OFFICIAL_URL,
  };
}

function readCallOut(record: VictorianRecord): RecordDetails {
  const { category1, category2, location, status, sourceTitle } = record;
  const isPlannedBurn = /planned burn/i.test(`${category1} ${category2}`);
  const type = [category2, category1].find((name) => !/^(other|)$/i.test(name)) ?? NO_LEVEL_LABEL;
  const typeName = toSentenceCase(type);
  return {
    title: joinText([typeName, location], ": "),
    category: isPlannedBurn ? "fire" : (findMatch(category1, CATEGORY_RULES) ?? "other"),
    severity: "info",
    levelLabel: isPlannedBurn ? "Planned Burn" : NO_LEVEL_LABEL,
    isRoutine: isPlannedBurn || /^(safe|complete)$/i.test(status),
    status,
    description: readMessage(record),
    extra: {
      Name: sourceTitle === "Undefined" || sourceTitle === location ? undefined : sourceTitle,
      Type: joinText([...new Set([category1, category2])], ", "),
      Location: location,
      Size: record.sizeFmt || record.size,
      Magnitude: record.magnitude,
      "Resources attending": record.resources,
      Agency: record.sourceOrg.replace("/", " "),
    },
    officialUrl: readWebUrl(record.url) ?? OFFICIAL_URL,
  };
}

function readDetails(record: VictorianRecord): RecordDetails {
  if (/^warning$/i.test(record.feedType)) return readWarning(record);
  return /^bom-/i.test(record.sourceFeed) ? readBureauWarning(record) : readCallOut(record);
}

function mapFeature(feature: unknown, nowMs: Timestamp): Incident | undefined {
  const { geometry, properties: record } = featureSchema.parse(feature);
  const isDropped =
    /^NSW\/RFS$/i.test(record.sourceOrg) ||
    DROPPED_SOURCE_FEED_PATTERN.test(record.sourceFeed) ||
    /^test prod record/i.test(record.sourceTitle);
  if (isDropped) return undefined;
  const startedAt = parseTime(record.created);
  const updatedAt = parseTime(record.updated) ?? startedAt;
  return buildIncident(
    "vic-emv",
    { ...readDetails(record), ...readShape(geometry), sourceId: record.id, startedAt, updatedAt },
    nowMs,
  );
}

export function createVicEmvSource({ httpClient }: FeedDependencies): IncidentSource {
  return createIncidentSource({
    async load({ nowMs, previousIncidents }) {
      const result = await fetchFeatures(httpClient, { url: VIC_EMV_URL }, (feature) =>
        mapFeature(feature, nowMs),
      );
      return { ...result, records: assignReissueKeys(result.records, previousIncidents) };
    },
  });
}
