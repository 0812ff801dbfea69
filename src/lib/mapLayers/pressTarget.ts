import type { Feature } from "geojson";

import type { Coordinate } from "../../models/geo";
import { getSeverityRank } from "../../models/incident";
import type { Selection } from "../../models/selection";
import { getDistanceKm } from "../geo/sphere";
import { toCoordinate } from "./features";

/** The side of the square around a tap in which a marker counts as pressed, in points. */
export const PRESS_AREA_SIZE = 32;

export interface PressTarget {
  coordinate: Coordinate;
  /** Undefined for a cluster. */
  selection: Selection | undefined;
}

type Properties = Record<string, unknown>;

function getSelection({ count, hex, incidentId, noradId }: Properties): Selection | undefined {
  if (count !== undefined) return undefined;
  if (typeof hex === "string") return { kind: "aircraft", hex };
  if (typeof incidentId === "string") return { kind: "incident", incidentId };
  return { kind: "spacecraft", noradId: Number(noradId) };
}

/** A station outranks the craft docked at it, and an emergency outranks everything. */
function getPriority({ isEmergency, rank, group }: Properties): number {
  if (isEmergency || rank === getSeverityRank("emergency")) return 2;
  return group === "station" ? 1 : 0;
}

/** Returns the marker with the highest priority, and among equals the nearest to `pressedAt`. */
export function findPressTarget(
  features: readonly Feature[],
  pressedAt: Coordinate,
): PressTarget | undefined {
  const candidates = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== "Point" || !properties) return [];
    const coordinate = toCoordinate(geometry.coordinates);
    return {
      target: { coordinate, selection: getSelection(properties) },
      priority: getPriority(properties),
      distanceKm: getDistanceKm(pressedAt, coordinate),
    };
  });
  candidates.sort(
    (first, second) => second.priority - first.priority || first.distanceKm - second.distanceKm,
  );
  return candidates[0]?.target;
}
