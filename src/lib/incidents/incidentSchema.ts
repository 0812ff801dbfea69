import type { MultiPolygon } from "geojson";
import { z } from "zod";

import { FEED_IDS, INCIDENT_CATEGORIES, SEVERITIES, type Incident } from "../../models/incident";
import { coordinateSchema } from "../schemas";

function isNonEmptyArrayOf(value: unknown, isItem: (item: unknown) => boolean): boolean {
  return Array.isArray(value) && value.length > 0 && value.every(isItem);
}

function isPosition(value: unknown): boolean {
  return Array.isArray(value) && typeof value[0] === "number" && typeof value[1] === "number";
}

// A zod schema would copy each of the several hundred thousand vertices of a fire season.
function isMultiPolygon(value: unknown): boolean {
  const geometry = value as Partial<MultiPolygon> | null;
  return (
    geometry?.type === "MultiPolygon" &&
    isNonEmptyArrayOf(geometry.coordinates, (rings) =>
      isNonEmptyArrayOf(rings, (ring) => isNonEmptyArrayOf(ring, isPosition)),
    )
  );
}

/** Validates a stored incident. */
export const incidentSchema: z.ZodType<Incident> = coordinateSchema.extend({
  id: z.string(),
  feedId: z.enum(FEED_IDS),
  notificationKey: z.string(),
  aliases: z.array(z.string()).optional(),
  title: z.string(),
  category: z.enum(INCIDENT_CATEGORIES),
  severity: z.enum(SEVERITIES),
  levelLabel: z.string(),
  isRoutine: z.boolean(),
  status: z.string(),
  geometry: z.custom<MultiPolygon>(isMultiPolygon).optional(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).optional(),
  description: z.string(),
  extra: z.record(z.string(), z.string()),
  officialUrl: z.string().optional(),
  startedAt: z.number().optional(),
  updatedAt: z.number().optional(),
  firstSeenAt: z.number(),
});
