import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";

import type { Pass, PassVisibility } from "../../models/spacecraft";
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp } from "../../models/time";
import { getCompassPoint } from "./directions";
import { formatClockTime } from "./times";

export const NO_PASS_TEXT = "No visible pass in 48 h";

export const VISIBILITY_LABELS: Record<PassVisibility, string> = {
  visible: "Visible",
  daylight: "Daylight",
  shadow: "In shadow",
  faint: "Too faint",
};

const VISIBILITY_SENTENCES: Record<PassVisibility, string> = {
  visible: "Visible to the eye",
  daylight: "The sky is too bright to see this pass",
  shadow: "Not visible: it passes in the Earth's shadow",
  faint: "Too far away to see without a telescope",
};

/** Returns "Today", "Tomorrow" or a weekday, in the device's time zone. */
export function formatDay(timestamp: Timestamp, nowMs: Timestamp): string {
  if (isSameDay(timestamp, nowMs)) return "Today";
  return isSameDay(timestamp, addDays(nowMs, 1)) ? "Tomorrow" : format(timestamp, "EEEE");
}

/** Returns "8:42 pm" for today, otherwise "Tomorrow, 8:42 pm". */
export function formatPassTime(timestamp: Timestamp, nowMs: Timestamp): string {
  const clockTime = formatClockTime(timestamp);
  return isSameDay(timestamp, nowMs) ? clockTime : `${formatDay(timestamp, nowMs)}, ${clockTime}`;
}

/** Returns "5 min" or "3 h 20 min". */
export function formatMinutes(durationMs: number): string {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  if (minuteCount < 120) return minuteCount < 1 ? "Under 1 min" : `${minuteCount} min`;
  return `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

/** Returns the parts of "7h 04m 09s". The hours are omitted in the last hour. */
export function listCountdownParts(durationMs: number): { value: string; unit: string }[] {
  const remainingMs = Math.ceil(Math.max(0, durationMs) / SECOND_MS) * SECOND_MS;
  const parts = [
    { count: Math.floor(remainingMs / HOUR_MS), unit: "h" },
    { count: Math.floor((remainingMs % HOUR_MS) / MINUTE_MS), unit: "m" },
    { count: (remainingMs % MINUTE_MS) / SECOND_MS, unit: "s" },
  ];
  return parts.slice(remainingMs < HOUR_MS ? 1 : 0).map(({ count, unit }, index) => ({
    value: String(count).padStart(index > 0 ? 2 : 1, "0"),
    unit,
  }));
}

/** Groups `passes`, which are in order, by day. A pass in progress belongs to today. */
export function groupPassesByDay(
  passes: readonly Pass[],
  nowMs: Timestamp,
): { day: string; passes: Pass[] }[] {
  const getDay = ({ riseAt }: Pass): string => formatDay(Math.max(riseAt, nowMs), nowMs);
  return [...new Set(passes.map(getDay))].map((day) => ({
    day,
    passes: passes.filter((pass) => getDay(pass) === day),
  }));
}

/** Returns "Rises in the south-west, sets in the east". */
export function describePassDirections({ riseAzimuthDeg, setAzimuthDeg }: Pass): string {
  return `Rises in the ${getCompassPoint(riseAzimuthDeg).name}, sets in the ${getCompassPoint(setAzimuthDeg).name}`;
}

export function describePassVisibility({ visibility, visibleInterval }: Pass): string {
  const sentence = VISIBILITY_SENTENCES[visibility];
  if (!visibleInterval) return sentence;
  const startTime = formatClockTime(visibleInterval.startAt);
  const endTime = formatClockTime(visibleInterval.endAt);
  return startTime === endTime
    ? `${sentence} briefly at ${startTime}`
    : `${sentence} from ${startTime} to ${endTime}`;
}

/** Returns the sheet's sentence for the first pass that has not ended. */
export function describeNextPass(pass: Pass | undefined, nowMs: Timestamp): string {
  if (!pass) return NO_PASS_TEXT;
  if (pass.riseAt <= nowMs) {
    return `Passing over you now, sets in the ${getCompassPoint(pass.setAzimuthDeg).name} at ${formatClockTime(pass.setAt)}`;
  }
  const time = formatPassTime(pass.riseAt, nowMs).replace("Tomorrow", "tomorrow");
  return `Next pass ${time}, rises in the ${getCompassPoint(pass.riseAzimuthDeg).name}`;
}
