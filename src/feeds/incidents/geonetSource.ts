import { z } from "zod";

import type { Incident, Severity } from "../../models/incident";
import { DAY_MS, type Timestamp } from "../../models/time";
import type { FeedDependencies } from "../FeedSource";
import { buildIncident } from "./buildIncident";
import { createIncidentSource } from "./createIncidentSource";
import type { IncidentQuery, IncidentSource } from "./IncidentSource";
import {
  createFeatureSchema,
  formatDecimal,
  numberSchema,
  requiredTextSchema,
  textSchema,
} from "./parsing/fields";
import { readShape } from "./parsing/geometry";
import { capitalize, joinText } from "./parsing/text";
import { parseTime } from "./parsing/times";
import { fetchFeatures } from "./records";

export const GEONET_QUAKES_URL = "https://api.geonet.org.nz/quake?MMI=3";
export const GEONET_VOLCANOES_URL = "https://api.geonet.org.nz/volcano/val";
const HEADERS = { Accept: "application/vnd.geo+json;version=2" };

/** The API lists up to a year of earthquakes. */
const MAX_QUAKE_AGE_MS = DAY_MS;

interface Grade {
  minimum: number;
  name: string;
  severity: Severity;
}

/** GeoNet's names for Modified Mercalli intensities, in descending order. */
const SHAKING_GRADES: readonly Grade[] = [
  { minimum: 8, name: "Extreme", severity: "emergency" },
  { minimum: 7, name: "Severe", severity: "emergency" },
  { minimum: 6, name: "Strong", severity: "warning" },
  { minimum: 5, name: "Moderate", severity: "watch" },
  { minimum: 4, name: "Light", severity: "advice" },
  { minimum: 3, name: "Weak", severity: "info" },
];

const VOLCANO_GRADES: readonly Grade[] = [
  { minimum: 5, name: "Major eruption", severity: "emergency" },
  { minimum: 4, name: "Moderate eruption", severity: "emergency" },
  { minimum: 3, name: "Minor eruption", severity: "warning" },
  { minimum: 2, name: "Moderate to heightened unrest", severity: "watch" },
  { minimum: 1, name: "Minor unrest", severity: "advice" },
];

const quakeSchema = createFeatureSchema(
  z.object({
    publicID: requiredTextSchema,
    time: textSchema.transform((text) => parseTime(text)).pipe(z.number()),
    magnitude: numberSchema,
    depth: numberSchema,
    mmi: numberSchema,
    locality: textSchema,
    quality: textSchema,
  }),
);

const volcanoSchema = createFeatureSchema(
  z.object({
    volcanoID: requiredTextSchema,
    volcanoTitle: textSchema,
    level: numberSchema.pipe(z.number()),
    activity: textSchema,
    hazards: textSchema,
    acc: textSchema,
  }),
);

function findGrade(grades: readonly Grade[], value = 0): Grade | undefined {
  return grades.find(({ minimum }) => value >= minimum);
}

function mapQuake(feature: unknown, nowMs: Timestamp): Incident | undefined {
  const { geometry, properties: quake } = quakeSchema.parse(feature);
  if (/^deleted$/i.test(quake.quality) || nowMs - quake.time > MAX_QUAKE_AGE_MS) return undefined;
  const shaking = findGrade(SHAKING_GRADES, quake.mmi);
  const magnitudeText = formatDecimal(quake.magnitude);
  const depthText = formatDecimal(quake.depth, " km");
  const eventText = magnitudeText ? `Magnitude ${magnitudeText} earthquake` : "Earthquake";
  const summary = joinText([eventText, depthText], " at a depth of ");
  return buildIncident(
    "geonet",
    {
      sourceId: `quake-${quake.publicID}`,
      title: joinText([magnitudeText ? `M ${magnitudeText}` : eventText, quake.locality], " - "),
      category: "earthquake",
      severity: shaking?.severity ?? "info",
      levelLabel: shaking ? `${shaking.name} shaking` : "Earthquake",
      status: quake.quality && `${capitalize(quake.quality)} estimate`,
      point: readShape(geometry).point,
      description: `${joinText([summary, shaking && `${shaking.name} shaking at the nearest locality`], ". ")}.`,
      extra: {
        Magnitude: magnitudeText,
        Depth: depthText,
        Location: quake.locality,
        "Shaking intensity": shaking && `${shaking.name} (MMI ${quake.mmi})`,
        "Event number": quake.publicID,
      },
      officialUrl: `https://www.geonet.org.nz/earthquake/${encodeURIComponent(quake.publicID)}`,
      startedAt: quake.time,
      updatedAt: quake.time,
    },
    nowMs,
  );
}

function mapVolcano(feature: unknown, query: IncidentQuery): Incident | undefined {
  const { geometry, properties: volcano } = volcanoSchema.parse(feature);
  const { volcanoID, level } = volcano;
  const grade = findGrade(VOLCANO_GRADES, level);
  if (!grade) return undefined;
  const sourceId = `volcano-${volcanoID}-${level}`;
  const previous = query.previousIncidents.find(({ id }) => id === `geonet:${sourceId}`);
  return buildIncident(
    "geonet",
    {
      sourceId,
      // The key names one period at a level, so that a later return to that level notifies again.
      sourceKey: `volcano-${volcanoID}-${previous?.firstSeenAt ?? query.nowMs}`,
      title: `${volcano.volcanoTitle || capitalize(volcanoID)}: alert level ${level}`,
      category: "volcano",
      severity: grade.severity,
      levelLabel: `Alert level ${level}`,
      status: volcano.activity.replace(/\.$/, "") || grade.name,
      point: readShape(geometry).point,
      description: joinText([volcano.activity, volcano.hazards], "\n\n"),
      extra: { "Volcanic alert level": `${level} of 5`, "Aviation colour code": volcano.acc },
      officialUrl: `https://www.geonet.org.nz/volcano/${encodeURIComponent(volcanoID)}`,
    },
    query.nowMs,
  );
}

export function createGeonetSource({ httpClient }: FeedDependencies): IncidentSource {
  return createIncidentSource(
    {
      keyPrefix: "geonet:quake-",
      load: ({ nowMs }) =>
        fetchFeatures(httpClient, { url: GEONET_QUAKES_URL, headers: HEADERS }, (feature) =>
          mapQuake(feature, nowMs),
        ),
    },
    {
      keyPrefix: "geonet:volcano-",
      load: (query) =>
        fetchFeatures(httpClient, { url: GEONET_VOLCANOES_URL, headers: HEADERS }, (feature) =>
          mapVolcano(feature, query),
        ),
    },
  );
}
