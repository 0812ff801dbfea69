import { z } from "zod";

import { RADIANS_PER_DEGREE } from "../../lib/geo/sphere";
import type { Incident } from "../../models/incident";
import type { Timestamp } from "../../models/time";
import type { FeedDependencies } from "../FeedSource";
import { ACCURACY_LABEL, buildIncident, type IncidentDraft } from "./buildIncident";
import { createIncidentSource } from "./createIncidentSource";
import type { IncidentSource } from "./IncidentSource";
import { findAustralianSeverity } from "./parsing/australianLevels";
import {
  createFeatureSchema,
  featureCollectionSchema,
  numberSchema,
  objectSchema,
  paragraphsSchema,
  readObject,
  readText,
  requiredTextSchema,
  textSchema,
} from "./parsing/fields";
import { readCoordinate, readShape, type Projection } from "./parsing/geometry";
import { joinText, toSentenceCase, toTitleCase } from "./parsing/text";
import { BRISBANE_ZONE, parseTime } from "./parsing/times";
import { fetchJson, mapRecords } from "./records";
import { assignReissueKeys, createWarningKey } from "./reissueKeys";

export const QLD_FIRE_URL =
  "https://publiccontent-gis-psba-qld-gov-au.s3.amazonaws.com/content/Feeds/BushfireCurrentIncidents/bushfireAlert.json";
const OFFICIAL_URL = "https://www.fire.qld.gov.au/Current-Incidents";

const WEB_MERCATOR_RADIUS_M = 6_378_137;
const FROM_WEB_MERCATOR: Projection = (x, y) => [
  x / WEB_MERCATOR_RADIUS_M / RADIANS_PER_DEGREE,
  (2 * Math.atan(Math.exp(y / WEB_MERCATOR_RADIUS_M))) / RADIANS_PER_DEGREE - 90,
];

const bodySchema = featureCollectionSchema.extend({ crs: objectSchema });
// Dispatcher notes and radio channels are published too, but are not for the public.
const recordSchema = z.object({
  UniqueID: requiredTextSchema,
  WarningTitle: textSchema,
  WarningLevel: textSchema,
  WarningText: paragraphsSchema,
  Header: paragraphsSchema,
  WarningArea: textSchema,
  CallToAction: textSchema,
  Latitude: numberSchema,
  Longitude: numberSchema,
  GroupedType: textSchema,
  CurrentStatus: textSchema,
  Location: textSchema,
  Locality: textSchema,
  Cross_Street: textSchema,
  LGA: textSchema,
  Jurisdiction: textSchema,
  Incident_Type: textSchema,
  VehiclesAssigned: numberSchema,
  VehiclesOnRoute: numberSchema,
  VehiclesOnScene: numberSchema,
  ItemDateTimeLocal_ISO: textSchema,
});
const featureSchema = createFeatureSchema(recordSchema);

type QueenslandRecord = z.infer<typeof recordSchema>;
type RecordDetails = Omit<IncidentDraft, "sourceId" | "category" | "description">;

function readWarning(record: QueenslandRecord): RecordDetails {
  const { WarningLevel: level, WarningArea: area, CallToAction: action } = record;
  const isNotice = /^(information|notification)$/i.test(level);
  const isPlannedBurn = /hazard reduction/i.test(action);
  const eventName = isPlannedBurn ? "Hazard reduction burn" : isNotice ? "Smoke" : "Bushfire";
  return {
    sourceKey: createWarningKey(eventName, area || record.UniqueID),
    title: area ? `${eventName}: ${area}` : record.WarningTitle,
    severity: findAustralianSeverity(level) ?? (isNotice ? "info" : "advice"),
    levelLabel: level || "Warning",
    isRoutine: isNotice || isPlannedBurn,
    status: action,
    extra: { Headline: record.WarningTitle, "Warning area": area },
  };
}

function readCallOut(record: QueenslandRecord): RecordDetails {
  const isPermittedBurn = /permitted burn/i.test(record.GroupedType);
  const severity = findAustralianSeverity(record.WarningLevel) ?? "info";
  const locality = toTitleCase(record.Locality || record.WarningArea);
  const street = /^unknown$/i.test(record.Location) ? "" : toTitleCase(record.Location);
  const typeName = isPermittedBurn ? "Permitted burn" : "Vegetation fire";
  return {
    title: joinText([typeName, locality || street], ": "),
    severity,
    levelLabel: record.WarningLevel || "Information",
    isRoutine: isPermittedBurn && severity === "info",
    status: record.CurrentStatus,
    extra: {
      Type: toSentenceCase(record.Incident_Type.replace(/^fire /i, "")),
      Street: street,
      "Cross street": toTitleCase(record.Cross_Street),
      Locality: locality,
      "Council area": toTitleCase(record.LGA),
      Region: record.Jurisdiction.replace(/^\d+ /, ""),
      "Vehicles on scene": record.VehiclesOnScene,
      "Vehicles on the way": record.VehiclesOnRoute,
      "Vehicles assigned": record.VehiclesAssigned,
      "Incident number": record.UniqueID,
      [ACCURACY_LABEL]: "Approximate",
    },
  };
}

function mapFeature(feature: unknown, nowMs: Timestamp, project?: Projection): Incident {
  const { geometry, properties: record } = featureSchema.parse(feature);
  const shape = readShape(geometry, project);
  // The feed's expiry time is not used: listed records are often past it.
  const issuedAt = parseTime(record.ItemDateTimeLocal_ISO, BRISBANE_ZONE);
  return buildIncident(
    "qld-fire",
    {
      ...(/^WARN-/i.test(record.UniqueID) ? readWarning(record) : readCallOut(record)),
      sourceId: record.UniqueID,
      category: "fire",
      point: readCoordinate(record.Latitude, record.Longitude) ?? shape.point,
      geometry: shape.geometry,
      description: record.WarningText || record.Header,
      officialUrl: OFFICIAL_URL,
      startedAt: issuedAt,
      updatedAt: issuedAt,
    },
    nowMs,
  );
}

export function createQldFireSource({ httpClient }: FeedDependencies): IncidentSource {
  return createIncidentSource({
    async load({ nowMs, previousIncidents }) {
      const { features, crs } = await fetchJson(httpClient, { url: QLD_FIRE_URL }, bodySchema);
      const isProjected = readText(readObject(crs.properties).name).includes("3857");
      const result = await mapRecords(
        features,
        (feature) => mapFeature(feature, nowMs, isProjected ? FROM_WEB_MERCATOR : undefined),
        QLD_FIRE_URL,
      );
      return { ...result, records: assignReissueKeys(result.records, previousIncidents) };
    },
  });
}
