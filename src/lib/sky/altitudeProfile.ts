import type { TrailPoint } from "../../models/aircraft";
import type { PlotPoint } from "./plotGeometry";

// A narrower axis would draw the 25 ft steps of level flight as a climb.
const MIN_AXIS_SPAN_FT = 1_000;

export interface AltitudeProfile {
  /** Fractions of the graph: `x` from the oldest point to the newest, `y` from the top down. */
  points: PlotPoint[];
  minAltitudeFt: number;
  maxAltitudeFt: number;
  latestAltitudeFt: number;
  durationMs: number;
}

/**
 * Returns the graph of the airborne points of `trail`, or undefined with fewer than two of them.
 * A point on the ground has no altitude, since the airport's elevation is unknown.
 */
export function createAltitudeProfile(trail: readonly TrailPoint[]): AltitudeProfile | undefined {
  const samples = trail.flatMap(({ altitudeFt, seenAt }) =>
    typeof altitudeFt === "number" ? [{ altitudeFt, seenAt }] : [],
  );
  const first = samples[0];
  const latest = samples[samples.length - 1];
  if (!first || !latest || latest.seenAt <= first.seenAt) return undefined;

  const altitudesFt = samples.map(({ altitudeFt }) => altitudeFt);
  const minAltitudeFt = Math.min(...altitudesFt);
  const maxAltitudeFt = Math.max(...altitudesFt);
  const axisSpanFt = Math.max(maxAltitudeFt - minAltitudeFt, MIN_AXIS_SPAN_FT);
  const axisTopFt = (minAltitudeFt + maxAltitudeFt + axisSpanFt) / 2;
  const durationMs = latest.seenAt - first.seenAt;
  const points = samples.map(({ altitudeFt, seenAt }) => ({
    x: (seenAt - first.seenAt) / durationMs,
    y: (axisTopFt - altitudeFt) / axisSpanFt,
  }));
  return { points, minAltitudeFt, maxAltitudeFt, latestAltitudeFt: latest.altitudeFt, durationMs };
}
