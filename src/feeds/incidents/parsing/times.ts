// The `Date` constructor reads a time without an offset in the device's zone, and Hermes reports
// the offsets of named zones unreliably, so times are parsed field by field.
import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from "../../../models/time";

/** Converts a wall-clock time, expressed as if it were UTC, to an instant. */
export type TimeZone = (wallClockMs: number) => Timestamp;

const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const EARLIEST_TIMESTAMP = Date.UTC(1990, 0, 1);
const LATEST_TIMESTAMP = Date.UTC(2100, 0, 1);

const ISO_DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)[T ](.+)$/i;
const NUMERIC_DATE_PATTERN = /^(\d\d?)\/(\d\d?)\/(\d{4}) (.+)$/;
const NAMED_DATE_PATTERN = /^(?:[a-z]+, )?(\d\d?) ([a-z]{3})[a-z]* (\d{4}) (.+)$/i;
const CLOCK_PATTERN =
  /^(\d\d?):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))? ?([AP]M)? ?(Z|GMT|UTC|[+-]\d\d:?\d\d)?$/i;

/** Returns the start of the first Sunday on or after the date, in the year of `wallClockMs`. */
function findSunday(wallClockMs: number, monthIndex: number, day: number): number {
  const date = new Date(Date.UTC(new Date(wallClockMs).getUTCFullYear(), monthIndex, day));
  return date.getTime() + ((7 - date.getUTCDay()) % 7) * DAY_MS;
}

const UTC_ZONE: TimeZone = (wallClockMs) => wallClockMs;
export const BRISBANE_ZONE: TimeZone = (wallClockMs) => wallClockMs - 10 * HOUR_MS;
export const PERTH_ZONE: TimeZone = (wallClockMs) => wallClockMs - 8 * HOUR_MS;

/** UTC+11 from the first Sunday of October to the first of April. A repeated hour is the earlier. */
export const CANBERRA_ZONE: TimeZone = (wallClockMs) => {
  const isSummerTime =
    wallClockMs < findSunday(wallClockMs, 3, 1) + 3 * HOUR_MS ||
    wallClockMs >= findSunday(wallClockMs, 9, 1) + 3 * HOUR_MS;
  return wallClockMs - (isSummerTime ? 11 : 10) * HOUR_MS;
};

/** UTC+1 from the last Sunday of March to the last of October. A repeated hour is the earlier. */
export const LONDON_ZONE: TimeZone = (wallClockMs) => {
  const isSummerTime =
    wallClockMs >= findSunday(wallClockMs, 2, 25) + 2 * HOUR_MS &&
    wallClockMs < findSunday(wallClockMs, 9, 25) + 2 * HOUR_MS;
  return wallClockMs - (isSummerTime ? HOUR_MS : 0);
};

interface DateParts {
  year: number;
  monthIndex: number;
  day: number;
  clockText: string;
}

function splitDate(text: string): DateParts | undefined {
  const isoMatch = ISO_DATE_PATTERN.exec(text);
  const match = isoMatch ?? NUMERIC_DATE_PATTERN.exec(text) ?? NAMED_DATE_PATTERN.exec(text);
  if (!match) return undefined;
  const monthText = (match[2] ?? "").toLowerCase();
  return {
    year: Number(match[isoMatch ? 1 : 3]),
    monthIndex: /\d/.test(monthText)
      ? Number(monthText) - 1
      : MONTH_NAMES.findIndex((name) => name.toLowerCase() === monthText),
    day: Number(match[isoMatch ? 3 : 1]),
    clockText: match[4] ?? "",
  };
}

function parseOffsetMs(offsetText: string): number {
  const digits = offsetText.replace(/\D/g, "");
  const offsetMs = Number(digits.slice(0, 2)) * HOUR_MS + Number(digits.slice(2)) * MINUTE_MS;
  return offsetText.startsWith("-") ? -offsetMs : offsetMs;
}

/** Returns `epochMs` if it is a time that a feed can mean. */
export function readTimestamp(epochMs: number | undefined): Timestamp | undefined {
  return epochMs !== undefined && epochMs >= EARLIEST_TIMESTAMP && epochMs < LATEST_TIMESTAMP
    ? Math.round(epochMs)
    : undefined;
}

/**
 * Parses ISO 8601, RFC 822 or a day-first date such as "5/11/2026 9:09:00 PM".
 * `zone` applies when `text` has no offset. Returns undefined for any other text.
 */
export function parseTime(text: string | undefined, zone = UTC_ZONE): Timestamp | undefined {
  const date = splitDate(text ?? "");
  const clock = date && CLOCK_PATTERN.exec(date.clockText);
  if (!date || !clock) return undefined;
  const meridiem = clock[4]?.toUpperCase();
  const hour = meridiem ? (Number(clock[1]) % 12) + (meridiem === "PM" ? 12 : 0) : Number(clock[1]);
  const minuteStart = new Date(
    Date.UTC(date.year, date.monthIndex, date.day, hour, Number(clock[2])),
  );
  // `Date.UTC` carries an out-of-range field into the next one.
  if (minuteStart.getUTCDate() !== date.day || minuteStart.getUTCMonth() !== date.monthIndex) {
    return undefined;
  }
  const wallClockMs = minuteStart.getTime() + Math.round(Number(clock[3] ?? 0) * 1000);
  return readTimestamp(clock[5] ? wallClockMs - parseOffsetMs(clock[5]) : zone(wallClockMs));
}

/** Returns an ISO 8601 time in its own offset: "9 Dec 2024, 6:00 am (UTC-06:00)". */
export function formatAgencyTime(isoText: string): string | undefined {
  const timestamp = parseTime(isoText);
  if (timestamp === undefined) return undefined;
  const offsetText = /[+-]\d\d:?\d\d$/.exec(isoText)?.[0] ?? "";
  const wallClock = new Date(timestamp + parseOffsetMs(offsetText));
  const hour = wallClock.getUTCHours();
  const minuteText = String(wallClock.getUTCMinutes()).padStart(2, "0");
  const dateText = `${wallClock.getUTCDate()} ${MONTH_NAMES[wallClock.getUTCMonth()]} ${wallClock.getUTCFullYear()}`;
  return `${dateText}, ${hour % 12 || 12}:${minuteText} ${hour < 12 ? "am" : "pm"} (UTC${offsetText})`;
}
