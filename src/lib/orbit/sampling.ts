import type { Timestamp } from "../../models/time";

/** Returns `stepCount + 1` evenly spaced times, including both ends. */
export function listSampleTimes(
  startAt: Timestamp,
  endAt: Timestamp,
  stepCount: number,
): Timestamp[] {
  const stepMs = (endAt - startAt) / stepCount;
  return Array.from({ length: stepCount + 1 }, (_, index) => Math.round(startAt + index * stepMs));
}
