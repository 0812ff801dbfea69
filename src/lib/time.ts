import type { Timestamp } from "../models/time";

/**
 * Returns true when `intervalMs` has passed since `lastAt`, or when `lastAt` is undefined.
 * The distance is absolute, so a clock set back delays the next run by at most two intervals.
 */
export function hasIntervalElapsed(
  lastAt: Timestamp | undefined,
  intervalMs: number,
  nowMs: Timestamp,
): boolean {
  return lastAt === undefined || Math.abs(nowMs - lastAt) >= intervalMs;
}

export function roundDownTime(timestamp: Timestamp, resolutionMs: number): Timestamp {
  return timestamp - (timestamp % resolutionMs);
}

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Lets pending frames and input events run between two batches of work. */
export function yieldToEventLoop(): Promise<void> {
  return waitForDelay(0);
}
