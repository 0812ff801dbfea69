import { z } from "zod";

import { formatInteger } from "../../lib/format/quantities";
import type { Incident, IncidentCategory } from "../../models/incident";
import type { Timestamp } from "../../models/time";
import type { FeedDependencies } from "../FeedSource";
import { buildIncident } from "./buildIncident";
import { createIncidentSource } from "./createIncidentSource";
import type { IncidentSource } from "./IncidentSource";
import {
  arraySchema,
  paragraphsSchema,
  readNumber,
  readObject,
  readText,
  requiredTextSchema,
  textSchema,
} from "./parsing/fields";
import { readShape } from "./parsing/geometry";
import { joinText, toTitleCase } from "./parsing/text";
import { parseTime } from "./parsing/times";
import { fetchJson, mapRecords } from "./records";

const CATEGORY_BY_ID = new Map<string, IncidentCategory>([
  ["wildfires", "fire"],
  ["severeStorms", "storm"],
  ["floods", "flood"],
  ["volcanoes", "volcano"],
  ["drought", "other"],
  ["landslides", "other"],
  ["tempExtremes", "weather-alert"],
  ["snow", "weather-alert"],
  ["dustHaze", "weather-alert"],
  ["earthquakes", "earthquake"],
]);
/** The categories that are not requested. The API has returned them regardless. */
const DROPPED_CATEGORY_IDS = ["seaLakeIce", "waterColor", "manmade"];
const CYCLONE_TITLE_PATTERN = /hurricane|typhoon|cyclone|tropical/i;

export const EONET_URL = `https://eonet.gsfc.nasa.gov/api/v3/events?status=open&days=30&category=${[...CATEGORY_BY_ID.keys()].join(",")}`;

const objectListSchema = arraySchema.transform((items) => items.map(readObject));
const bodySchema = z.object({ events: z.array(z.unknown()) });
const eventSchema = z.object({
  id: requiredTextSchema,
  title: textSchema,
  description: paragraphsSchema,
  closed: textSchema,
  categories: objectListSchema,
  sources: objectListSchema,
  geometry: objectListSchema,
});

function describeMagnitude(observation: Record<string, unknown> = {}): Record<string, string> {
  const value = readNumber(observation.magnitudeValue);
  if (value === undefined) return {};
  const unit = readText(observation.magnitudeUnit);
  return unit === "kts"
    ? { "Wind speed": `${formatInteger(value)} kt` }
    : { Size: `${formatInteger(value)} ${unit === "hectare" ? "ha" : unit}` };
}

function mapEvent(record: unknown, nowMs: Timestamp): Incident | undefined {
  const event = eventSchema.parse(record);
  const categoryIds = event.categories.map(({ id }) => readText(id));
  const sourceIds = event.sources.map(({ id }) => readText(id));
  const isDropped =
    event.closed !== "" ||
    // These repeat the GDACS feed. They are also the only events with swapped polygon axes.
    sourceIds.join() === "GDACS" ||
    (categoryIds.length > 0 && categoryIds.every((id) => DROPPED_CATEGORY_IDS.includes(id)));
  if (isDropped) return undefined;

  const observations = event.geometry
    .map((fields) => ({ fields, observedAt: parseTime(readText(fields.date)) }))
    .sort((first, second) => (first.observedAt ?? 0) - (second.observedAt ?? 0));
  const latest = observations[observations.length - 1];
  const listedCategory = categoryIds.flatMap((id) => CATEGORY_BY_ID.get(id) ?? [])[0] ?? "other";
  const isCyclone = listedCategory === "storm" && CYCLONE_TITLE_PATTERN.test(event.title);
  const isPlannedBurn = listedCategory === "fire" && /prescribed/i.test(event.title);
  const dateText = new Date(latest?.observedAt ?? nowMs).toISOString().slice(0, 10);
  return buildIncident(
    "eonet",
    {
      sourceId: event.id,
      title: listedCategory === "fire" ? toTitleCase(event.title) : event.title,
      category: isCyclone ? "cyclone" : listedCategory,
      severity: isPlannedBurn || listedCategory === "other" ? "info" : "advice",
      levelLabel: isPlannedBurn ? "Planned burn" : "Tracked event",
      isRoutine: isPlannedBurn,
      status: "Open",
      ...readShape(latest?.fields),
      description: event.description,
      extra: {
        Type: joinText(
          event.categories.map(({ title }) => readText(title)),
          ", ",
        ),
        ...describeMagnitude(latest?.fields),
        "Reported by": sourceIds.join(", ").replace(/_/g, " "),
        "Source data": joinText(
          event.sources.map(({ url }) => readText(url)),
          "\n",
        ),
      },
      officialUrl: `https://worldview.earthdata.nasa.gov/?e=${encodeURIComponent(event.id)},${dateText}`,
      startedAt: observations[0]?.observedAt,
      updatedAt: latest?.observedAt,
    },
    nowMs,
  );
}

export function createEonetSource({ httpClient }: FeedDependencies): IncidentSource {
  return createIncidentSource({
    async load({ nowMs }) {
      const { events } = await fetchJson(httpClient, { url: EONET_URL }, bodySchema);
      return mapRecords(events, (event) => mapEvent(event, nowMs), EONET_URL);
    },
  });
}
