import type { MultiPolygon } from "geojson";

import { getGeometryBounds } from "../../lib/geo/area";
import {
  getSeverityRank,
  isSerious,
  type FeedId,
  type Incident,
  type Severity,
} from "../../models/incident";
import type { Timestamp } from "../../models/time";
import { readWebUrl } from "./parsing/fields";
import type { Shape } from "./parsing/geometry";
import { findInteriorPoint } from "./parsing/polygons";

type CopiedField =
  | "aliases"
  | "title"
  | "category"
  | "severity"
  | "levelLabel"
  | "status"
  | "description"
  | "officialUrl"
  | "startedAt"
  | "updatedAt";

/** What an adapter reads from one record. It needs a `point`, a `geometry` or both. */
export interface IncidentDraft extends Pick<Incident, CopiedField>, Shape {
  sourceId: string;
  /** The `notificationKey` without the feed id; defaults to `sourceId`. */
  sourceKey?: string;
  /** A planned burn, a smoke notice or a finished job. */
  isRoutine?: boolean;
  /** Entries without a value are left out. */
  extra: Record<string, string | number | undefined>;
}

/** The label in `extra` that tells the user when a position or outline is approximate. */
export const ACCURACY_LABEL = "Map accuracy";

export function getHigherSeverity(first: Severity, second: Severity): Severity {
  return getSeverityRank(second) > getSeverityRank(first) ? second : first;
}

function removeEmptyEntries(extra: IncidentDraft["extra"]): Record<string, string> {
  const entries: Record<string, string> = {};
  Object.keys(extra).forEach((label) => {
    const value = extra[label];
    if (value !== undefined && value !== "") entries[label] = String(value);
  });
  return entries;
}

/** Completes `draft` as an incident first seen at `nowMs`. Throws if it has no position. */
export function buildIncident(feedId: FeedId, draft: IncidentDraft, nowMs: Timestamp): Incident {
  const { sourceId, geometry, category, severity } = draft;
  const marker = draft.point ?? (geometry && findInteriorPoint(geometry));
  if (!marker) throw new Error(`Record "${sourceId}" has no valid point or polygon`);
  const isMinorCallOut = severity === "info" && (category === "other" || category === "storm");
  return {
    id: `${feedId}:${sourceId}`,
    feedId,
    notificationKey: `${feedId}:${draft.sourceKey ?? sourceId}`,
    aliases: draft.aliases,
    title: draft.title || draft.levelLabel,
    category,
    severity,
    levelLabel: draft.levelLabel,
    isRoutine: !isSerious(severity) && (draft.isRoutine === true || isMinorCallOut),
    status: draft.status,
    lat: marker.lat,
    lon: marker.lon,
    geometry,
    bounds: geometry && getGeometryBounds(geometry),
    description: draft.description,
    extra: removeEmptyEntries(draft.extra),
    officialUrl: readWebUrl(draft.officialUrl),
    startedAt: draft.startedAt,
    updatedAt: draft.updatedAt,
    firstSeenAt: nowMs,
  };
}

/** Returns `incident` with the exact outline `geometry` in place of an approximate one. */
export function replaceOutline(incident: Incident, geometry: MultiPolygon): Incident {
  const extra = removeEmptyEntries({ ...incident.extra, [ACCURACY_LABEL]: undefined });
  return { ...incident, geometry, bounds: getGeometryBounds(geometry), extra };
}
