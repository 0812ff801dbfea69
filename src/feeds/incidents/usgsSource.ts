import { z } from "zod";

import type { Incident, Severity } from "../../models/incident";
import { SECOND_MS, type Timestamp } from "../../models/time";
import type { FeedDependencies } from "../FeedSource";
import { buildIncident, getHigherSeverity } from "./buildIncident";
import { createIncidentSource } from "./createIncidentSource";
import type { IncidentSource } from "./IncidentSource";
import {
  createFeatureSchema,
  findMatch,
  formatDecimal,
  numberSchema,
  readArray,
  readNumber,
  textSchema,
  type MatchRules,
} from "./parsing/fields";
import { readShape } from "./parsing/geometry";
import { capitalize, joinText, splitList } from "./parsing/text";
import { readTimestamp } from "./parsing/times";
import { fetchFeatures } from "./records";

export const USGS_URL = "https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/2.5_day.geojson";

const IMPACT_SEVERITY_RULES: MatchRules<Severity> = [
  [/^(orange|red)$/i, "emergency"],
  [/^yellow$/i, "warning"],
];

const featureSchema = createFeatureSchema(
  z.object({
    mag: numberSchema,
    magType: textSchema,
    place: textSchema,
    title: textSchema,
    time: numberSchema,
    updated: numberSchema,
    url: textSchema,
    felt: numberSchema,
    cdi: numberSchema,
    mmi: numberSchema,
    alert: textSchema,
    status: textSchema,
    tsunami: numberSchema,
    sig: numberSchema,
    net: textSchema,
    ids: textSchema,
    nst: numberSchema,
    dmin: numberSchema,
    rms: numberSchema,
    gap: numberSchema,
    type: textSchema,
  }),
);

function getMagnitudeSeverity(magnitude = 0): Severity {
  // The threshold applies to the magnitude as displayed.
  const roundedMagnitude = Number(magnitude.toFixed(1));
  if (roundedMagnitude >= 6) return "warning";
  if (roundedMagnitude >= 5) return "watch";
  return roundedMagnitude >= 4 ? "advice" : "info";
}

/** Reads milliseconds or seconds; no value is a plausible time in both units. */
function readEpochTime(epochTime = NaN): Timestamp | undefined {
  return readTimestamp(epochTime) ?? readTimestamp(epochTime * SECOND_MS);
}

function mapFeature(feature: unknown, nowMs: Timestamp): Incident | undefined {
  const { id, geometry, properties: quake } = featureSchema.parse(feature);
  if (id === "") throw new Error("Feature has no id");
  if (/^deleted$/i.test(quake.status)) return undefined;
  const eventType = quake.type.toLowerCase() || "earthquake";
  const magnitudeText = formatDecimal(quake.mag);
  const depthText = formatDecimal(readNumber(readArray(geometry.coordinates)[2]), " km");
  const impactSeverity = findMatch(quake.alert, IMPACT_SEVERITY_RULES);
  const magnitudeLabel = magnitudeText && `Magnitude ${magnitudeText}`;
  const eventText = capitalize(joinText([magnitudeLabel, eventType], " "));
  return buildIncident(
    "usgs",
    {
      sourceId: id,
      aliases: [...new Set([id, ...splitList(quake.ids, ",")])].sort(),
      title: quake.title || joinText([eventText, quake.place], " - "),
      category: eventType === "earthquake" ? "earthquake" : "other",
      severity: getHigherSeverity(getMagnitudeSeverity(quake.mag), impactSeverity ?? "info"),
      levelLabel: impactSeverity
        ? `${capitalize(quake.alert)} alert`
        : (magnitudeLabel ?? eventText),
      status: capitalize(quake.status.toLowerCase()),
      point: readShape(geometry).point,
      description: `${joinText([eventText, quake.place, depthText && `at a depth of ${depthText}`], ", ")}.`,
      extra: {
        Magnitude: magnitudeText,
        "Magnitude type": quake.magType,
        Depth: depthText,
        Location: quake.place,
        "Felt reports": quake.felt,
        "Reported intensity": formatDecimal(quake.cdi),
        "Estimated intensity": formatDecimal(quake.mmi),
        "Impact alert": capitalize(quake.alert),
        // The flag does not mean that a tsunami or a tsunami warning exists.
        "Large oceanic event": quake.tsunami === 1 ? "Yes" : undefined,
        "Significance score": quake.sig,
        "Seismic network": quake.net.toUpperCase(),
        "Stations used": quake.nst,
        "Nearest station": formatDecimal(quake.dmin, "° away"),
        "Largest gap between stations": formatDecimal(quake.gap, "°"),
        "Timing residual": formatDecimal(quake.rms, " s"),
        "Event number": id,
      },
      officialUrl: quake.url,
      startedAt: readEpochTime(quake.time),
      updatedAt: readEpochTime(quake.updated),
    },
    nowMs,
  );
}

/** Keeps the id under which an event was first seen when USGS prefers another of its aliases. */
function keepFirstIds(quakes: Incident[], previousQuakes: readonly Incident[]): Incident[] {
  const listedIds = new Set(quakes.map(({ id }) => id));
  const firstIdsByAlias = new Map<string, string>();
  for (const { id, aliases = [] } of previousQuakes) {
    aliases.forEach((alias) => firstIdsByAlias.set(alias, id));
  }
  return quakes.map((quake) => {
    const firstIds = (quake.aliases ?? []).flatMap((alias) => firstIdsByAlias.get(alias) ?? []);
    const id = firstIds.includes(quake.id)
      ? undefined
      : firstIds.find((firstId) => !listedIds.has(firstId));
    if (id === undefined) return quake;
    listedIds.add(id);
    return { ...quake, id, notificationKey: id };
  });
}

export function createUsgsSource({ httpClient }: FeedDependencies): IncidentSource {
  return createIncidentSource({
    async load({ nowMs, previousIncidents }) {
      const result = await fetchFeatures(httpClient, { url: USGS_URL }, (feature) =>
        mapFeature(feature, nowMs),
      );
      return { ...result, records: keepFirstIds(result.records, previousIncidents) };
    },
  });
}
