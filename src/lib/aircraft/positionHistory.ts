import type { Aircraft, TrailPoint } from "../../models/aircraft";
import { MINUTE_MS, type Timestamp } from "../../models/time";
import { hasIntervalElapsed } from "../time";

/** After a longer gap the path in between is unknown, so a new trail starts. */
const MAX_GAP_MS = 3 * MINUTE_MS;
const MAX_POINT_COUNT = 100;
const MAX_SELECTED_POINT_COUNT = 720;

export interface PositionHistory {
  /** Appends each position, and forgets the aircraft that have been absent beyond the gap. */
  record(aircraft: readonly Aircraft[], nowMs: Timestamp, selectedHex?: string): void;
  /** Returns a copy of the trail of `hex`, oldest first. */
  getTrail(hex: string): TrailPoint[];
}

/** Drops every second point of the older half, so that the trail keeps its start and its turns. */
function downsampleTrail(trail: readonly TrailPoint[]): TrailPoint[] {
  return trail.filter((_point, index) => index % 2 === 0 || index > trail.length / 2);
}

export function createPositionHistory(): PositionHistory {
  const trails = new Map<string, TrailPoint[]>();
  let cleanedAt: Timestamp | undefined;

  function appendPosition(aircraft: Aircraft, maxPointCount: number): void {
    const { hex, lat, lon, altitudeFt, seenAt } = aircraft;
    const point = { lat, lon, altitudeFt, seenAt };
    const trail = trails.get(hex);
    const lastPoint = trail?.[trail.length - 1];
    if (!trail || !lastPoint || Math.abs(seenAt - lastPoint.seenAt) > MAX_GAP_MS) {
      trails.set(hex, [point]);
    } else if (seenAt > lastPoint.seenAt) {
      trail.push(point);
      if (trail.length > maxPointCount) trails.set(hex, downsampleTrail(trail));
    }
  }

  function removeEndedTrails(nowMs: Timestamp, selectedHex: string | undefined): void {
    cleanedAt = nowMs;
    trails.forEach((trail, hex) => {
      const hasEnded = hasIntervalElapsed(trail.at(-1)?.seenAt, MAX_GAP_MS, nowMs);
      if (hasEnded && hex !== selectedHex) trails.delete(hex);
    });
  }

  return {
    record(aircraft, nowMs, selectedHex) {
      aircraft.forEach((record) => {
        const isSelected = record.hex === selectedHex;
        appendPosition(record, isSelected ? MAX_SELECTED_POINT_COUNT : MAX_POINT_COUNT);
      });
      if (hasIntervalElapsed(cleanedAt, MINUTE_MS, nowMs)) removeEndedTrails(nowMs, selectedHex);
    },
    getTrail: (hex) => trails.get(hex)?.slice() ?? [],
  };
}
