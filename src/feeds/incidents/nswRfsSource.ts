import { z } from "zod";

import type { Incident, IncidentCategory } from "../../models/incident";
import type { Timestamp } from "../../models/time";
import type { FeedDependencies } from "../FeedSource";
import { ACCURACY_LABEL, buildIncident } from "./buildIncident";
import { createIncidentSource } from "./createIncidentSource";
import type { IncidentSource } from "./IncidentSource";
import { findAustralianSeverity, NO_LEVEL_LABEL } from "./parsing/australianLevels";
import {
  createFeatureSchema,
  findMatch,
  rawTextSchema,
  readWebUrl,
  requiredTextSchema,
  textSchema,
  type MatchRules,
} from "./parsing/fields";
import { readShape } from "./parsing/geometry";
import { joinText, parseLabelledLines, toSentenceCase, toTitleCase } from "./parsing/text";
import { parseTime } from "./parsing/times";
import { fetchFeatures } from "./records";

export const NSW_RFS_URL = "https://www.rfs.nsw.gov.au/feeds/majorIncidents.json";
const OFFICIAL_URL = "https://www.rfs.nsw.gov.au/fire-information/fires-near-me";

const PLANNED_BURN_PATTERN = /hazard reduction|burn off|planned burn/i;
const DROPPED_TYPE_PATTERN = /^(medical|planned event)$/i;
// Real place names contain "Test", as in "Test Range HR".
const EXERCISE_TITLE_PATTERN = /^test( incident| only|$)|\bexercise$/i;
// The key of this line contains a colon.
const MAJOR_UPDATE_PATTERN = /MAJOR FIRE UPDATE AS AT ([^<]+?):\s*<a href=['"]([^'"]+)/i;

const CATEGORY_RULES: MatchRules<IncidentCategory> = [
  [/^(fire alarm|fire had occurred|mva|assist|search|rescue general|hazmat|icems|other)/i, "other"],
  [/fire$/i, "fire"],
  [PLANNED_BURN_PATTERN, "fire"],
  [/storm/i, "storm"],
  [/flood/i, "flood"],
];

/** Types whose own wording is jargon. */
const TYPE_NAME_RULES: MatchRules<string> = [
  [/^mva/i, "Transport accident"],
  [/^hazmat$/i, "Hazardous material"],
  [/^hazard reduction$/i, "Hazard reduction burn"],
  [/^flood\/storm/i, "Storm damage"],
  [/^(icems|other|)$/i, "Incident"],
];

const featureSchema = createFeatureSchema(
  z.object({
    guid: requiredTextSchema,
    title: textSchema,
    category: textSchema,
    pubDate: textSchema,
    description: rawTextSchema,
  }),
);

function mapFeature(feature: unknown, nowMs: Timestamp): Incident | undefined {
  const { geometry, properties } = featureSchema.parse(feature);
  const fields = parseLabelledLines(properties.description);
  const type = fields.get("type") ?? "";
  if (DROPPED_TYPE_PATTERN.test(type) || EXERCISE_TITLE_PATTERN.test(properties.title)) {
    return undefined;
  }
  const sourceId = /(\d+)\/?$/.exec(properties.guid)?.[1] ?? properties.guid;
  const level = properties.category || (fields.get("alert level") ?? "");
  const severity = findAustralianSeverity(level) ?? "info";
  const hasLevel = !/^(not applicable|)$/i.test(level);
  const isPlannedBurn = PLANNED_BURN_PATTERN.test(`${type} ${level}`);
  const typeName = findMatch(type, TYPE_NAME_RULES) ?? toSentenceCase(type);
  const location = toTitleCase(fields.get("location") ?? "");
  const status = fields.get("status") ?? "";
  // Active fires that have not been measured are listed as "0 ha".
  const size = /^0 ha$/i.test(fields.get("size") ?? "") ? undefined : fields.get("size");
  const majorUpdate = MAJOR_UPDATE_PATTERN.exec(properties.description);
  const isFire = /^yes$/i.test(fields.get("fire") ?? "");
  return buildIncident(
    "nsw-rfs",
    {
      sourceId,
      title: joinText([typeName, toTitleCase(properties.title)], ": "),
      category: findMatch(type, CATEGORY_RULES) ?? (isFire ? "fire" : "other"),
      severity,
      levelLabel: hasLevel ? level : isPlannedBurn ? "Planned Burn" : NO_LEVEL_LABEL,
      isRoutine: isPlannedBurn && severity === "info",
      status,
      ...readShape(geometry),
      description: `${joinText([joinText([typeName, location], " at "), status, size && `About ${size}`], ". ")}.`,
      extra: {
        Type: type,
        Location: location,
        "Council area": fields.get("council area"),
        Size: size,
        "Responsible agency": fields.get("responsible agency"),
        "Major fire update": majorUpdate?.[1],
        "Incident number": sourceId,
        [ACCURACY_LABEL]: /unmapped incident/i.test(properties.title)
          ? "Approximate: the centre of the council area"
          : undefined,
      },
      officialUrl: readWebUrl(majorUpdate?.[2]) ?? OFFICIAL_URL,
      updatedAt: parseTime(properties.pubDate),
    },
    nowMs,
  );
}

export function createNswRfsSource({ httpClient }: FeedDependencies): IncidentSource {
  return createIncidentSource({
    load: ({ nowMs }) =>
      fetchFeatures(httpClient, { url: NSW_RFS_URL }, (feature) => mapFeature(feature, nowMs)),
  });
}
