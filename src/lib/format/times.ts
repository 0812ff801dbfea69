import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp } from "../../models/time";
import { formatCount, MISSING_VALUE } from "./quantities";

/** Returns `durationMs` in its largest whole unit: "4s", "12 min", "3 h" or "2 days". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return `${Math.max(0, Math.floor(durationMs / SECOND_MS))}s`;
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < 2 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return formatCount(Math.floor(durationMs / DAY_MS), "day");
}

/** Returns "just now", "12 min ago" or, for a future `timestamp`, "in 3 h". */
export function formatAge(timestamp: Timestamp | undefined, nowMs: Timestamp): string {
  if (timestamp === undefined) return MISSING_VALUE;
  const ageMs = nowMs - timestamp;
  if (Math.abs(ageMs) < MINUTE_MS) return "just now";
  return ageMs > 0 ? `${formatDuration(ageMs)} ago` : `in ${formatDuration(-ageMs)}`;
}

/** Returns "8:42 pm" in the device's time zone. */
export function formatClockTime(timestamp: Timestamp): string {
  return format(timestamp, "h:mm aaa");
}

/** Returns "8:42 pm" on the day of `nowMs`, otherwise "Mon 11 Jan, 8:42 pm". */
export function formatDateTime(timestamp: Timestamp | undefined, nowMs: Timestamp): string {
  if (timestamp === undefined) return MISSING_VALUE;
  const clockTime = formatClockTime(timestamp);
  return isSameDay(timestamp, nowMs)
    ? clockTime
    : `${format(timestamp, "EEE d MMM")}, ${clockTime}`;
}
