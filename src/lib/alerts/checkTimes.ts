import type { CheckTimes } from "../../models/alert";
import { HOUR_MS, type Timestamp } from "../../models/time";

const MIN_GAP_DURATION_MS = 6 * HOUR_MS;

/**
 * Returns `times` after a check of data from `examinedAt`. Neither platform reports that it has
 * stopped background work, so a long gap before a foreground check is the only evidence.
 */
export function recordCheck(
  times: CheckTimes,
  examinedAt: Timestamp,
  isBackground: boolean,
): CheckTimes {
  if (isBackground) return { lastCheckAt: examinedAt, lastBackgroundCheckAt: examinedAt };
  const elapsedMs = examinedAt - (times.lastCheckAt ?? examinedAt);
  return {
    lastCheckAt: examinedAt,
    lastBackgroundCheckAt: times.lastBackgroundCheckAt,
    gapDurationMs: elapsedMs >= MIN_GAP_DURATION_MS ? elapsedMs : times.gapDurationMs,
  };
}
