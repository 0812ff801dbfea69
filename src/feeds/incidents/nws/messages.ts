import type { MultiPolygon } from "geojson";
import { z } from "zod";

import type { Timestamp } from "../../../models/time";
import {
  arraySchema,
  createFeatureSchema,
  objectSchema,
  rawTextSchema,
  readArray,
  readObject,
  readText,
  requiredTextSchema,
  textListSchema,
  textSchema,
} from "../parsing/fields";
import { readShape } from "../parsing/geometry";
import { parseTime } from "../parsing/times";

/** `/<class>.<action>.<office>.<phenomenon>.<significance>.<tracking number>.<times>/` */
const VTEC_PATTERN = /^\/?\w\.(\w{3})\.(\w{4}\.\w\w\.\w\.\d{4})\./;
const ZONE_URL_PATTERN = /\/zones\/((?:forecast|county|fire)\/[A-Z]{3}\d{3})$/;
/** Marine zones, and Micronesia, the Marshall Islands and Palau, which no region box covers. */
const UNCOVERED_ZONE_PATTERN = /\/(A[MN]|GM|L[CEHMOS]|P[HKMSZ]|SL|FM|MH|PW)Z/;

const propertiesSchema = z.object({
  id: requiredTextSchema,
  event: requiredTextSchema,
  headline: textSchema,
  description: rawTextSchema,
  instruction: rawTextSchema,
  note: rawTextSchema,
  areaDesc: textSchema,
  geocode: objectSchema,
  affectedZones: textListSchema,
  references: arraySchema,
  sent: textSchema,
  effective: textSchema,
  onset: textSchema,
  ends: textSchema,
  expires: textSchema,
  status: textSchema,
  messageType: textSchema,
  severity: textSchema,
  urgency: textSchema,
  certainty: textSchema,
  category: textSchema,
  response: textSchema,
  sender: textSchema,
  senderName: textSchema,
  parameters: objectSchema,
});
const featureSchema = createFeatureSchema(propertiesSchema);

export interface NwsMessage extends z.infer<typeof propertiesSchema> {
  /** Identifies the hazard; `id` identifies only this message. */
  sourceId: string;
  hasVtec: boolean;
  /** True for a cancellation, an expiry or an upgrade to another hazard. */
  isEnded: boolean;
  sentAt: Timestamp | undefined;
  referencedIds: string[];
  polygon: MultiPolygon | undefined;
  countyCodes: string[];
  /** Such as "fire/UTZ101". Excludes uncovered zones. */
  landZoneKeys: string[];
  isUncovered: boolean;
}

/** The messages in force for one hazard, newest first. */
export type NwsAlert = [NwsMessage, ...NwsMessage[]];

export function mapMessage(feature: unknown): NwsMessage | undefined {
  const { geometry, properties } = featureSchema.parse(feature);
  const { id, event, sender, geocode, parameters, status, messageType } = properties;
  if (/^(exercise|system|test|draft)$/i.test(status)) return undefined;

  const vtec = VTEC_PATTERN.exec(readText(parameters.VTEC));
  const productId = readText(parameters.AWIPSidentifier);
  const areaCodes = readArray(geocode.UGC).map(readText).sort().join(",");
  const productKey = productId || areaCodes ? [sender, productId, event, areaCodes].join("/") : id;
  const zoneKeys = properties.affectedZones.flatMap((url) => ZONE_URL_PATTERN.exec(url)?.[1] ?? []);
  const landZoneKeys = zoneKeys.filter((key) => !UNCOVERED_ZONE_PATTERN.test(key));
  const message: NwsMessage = {
    ...properties,
    sourceId: vtec?.[2] ?? productKey,
    hasVtec: vtec !== null,
    isEnded: /^cancel$/i.test(messageType) || /^(CAN|EXP|UPG)$/.test(vtec?.[1] ?? ""),
    sentAt: parseTime(properties.sent),
    referencedIds: properties.references.map((item) => readText(readObject(item).identifier)),
    polygon: readShape(geometry).geometry,
    countyCodes: readArray(geocode.SAME).flatMap(
      (code) => /\d{5}$/.exec(readText(code))?.[0] ?? [],
    ),
    landZoneKeys,
    isUncovered: zoneKeys.length > 0 && landZoneKeys.length === 0,
  };
  if (!message.isEnded && !message.polygon && zoneKeys.length + message.countyCodes.length === 0) {
    throw new Error(`Message "${id}" has no geometry, SAME code or affected zone`);
  }
  return message;
}

/** Returns the ids of messages that a later one replaces in every one of their zones. */
function findReplacedIds(messagesById: ReadonlyMap<string, NwsMessage>): Set<string> {
  const replacedIds = new Set<string>();
  messagesById.forEach(({ id, referencedIds, affectedZones }) => {
    for (const referencedId of referencedIds) {
      const earlier = referencedId === id ? undefined : messagesById.get(referencedId);
      if (earlier?.affectedZones.every((url) => affectedZones.includes(url))) {
        replacedIds.add(referencedId);
      }
    }
  });
  return replacedIds;
}

/** Without a VTEC the newest message wins, unless an older one warns a different polygon. */
function isRepeatedBy(message: NwsMessage, newer: NwsMessage): boolean {
  return !message.hasVtec && JSON.stringify(message.polygon) === JSON.stringify(newer.polygon);
}

/** Groups the `messages` that are in force over land, or have their own polygon, by hazard. */
export function groupMessages(messages: readonly NwsMessage[]): NwsAlert[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const replacedIds = findReplacedIds(messagesById);
  const messagesInForce = [...messagesById.values()]
    .filter(({ id, isEnded }) => !isEnded && !replacedIds.has(id))
    .filter(({ polygon, isUncovered }) => polygon !== undefined || !isUncovered)
    .sort(
      (first, second) =>
        (second.sentAt ?? 0) - (first.sentAt ?? 0) || (first.id < second.id ? -1 : 1),
    );
  const alerts = new Map<string, NwsAlert>();
  for (const message of messagesInForce) {
    const alert = alerts.get(message.sourceId);
    if (!alert) alerts.set(message.sourceId, [message]);
    else if (!alert.some((newer) => isRepeatedBy(message, newer))) alert.push(message);
  }
  return [...alerts.values()];
}
