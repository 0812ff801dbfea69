import type { Aircraft } from "../../models/aircraft";
import { SECOND_MS, type Timestamp } from "../../models/time";

const EXPIRY_MS = 60 * SECOND_MS;
const CLOCK_TOLERANCE_MS = 3 * SECOND_MS;

/**
 * Returns `records` with `seenAt` on the device's clock, given that the provider's `generatedAt`
 * is the device's `receivedAt`. A small difference is the transfer time, which is real age.
 */
export function alignToDeviceClock(
  records: Aircraft[],
  generatedAt: Timestamp,
  receivedAt: Timestamp,
): Aircraft[] {
  const offsetMs = receivedAt - generatedAt;
  if (Math.abs(offsetMs) <= CLOCK_TOLERANCE_MS) return records;
  return records.map((record) => ({ ...record, seenAt: record.seenAt + offsetMs }));
}

/** adsb.lol sends no description and no owner, so those from adsb.fi are kept. */
function retainDetails(record: Aircraft, previous: Aircraft): Aircraft {
  const isTypeMissing = record.model === undefined && previous.model !== undefined;
  const isOperatorMissing =
    record.operator === undefined &&
    previous.operator !== undefined &&
    record.callsign === previous.callsign;
  if (!isTypeMissing && !isOperatorMissing) return record;
  const { manufacturer, model } = isTypeMissing ? previous : record;
  const { operator } = isOperatorMissing ? previous : record;
  return { ...record, manufacturer, model, operator };
}

/** Adds `records` to `aircraftByHex`, then removes each position more than 60 s from `nowMs`. */
export function mergeAndExpire(
  aircraftByHex: Map<string, Aircraft>,
  records: readonly Aircraft[],
  nowMs: Timestamp,
): void {
  records.forEach((record) => {
    const previous = aircraftByHex.get(record.hex);
    aircraftByHex.set(record.hex, previous ? retainDetails(record, previous) : record);
  });
  aircraftByHex.forEach(({ seenAt }, hex) => {
    if (Math.abs(nowMs - seenAt) > EXPIRY_MS) aircraftByHex.delete(hex);
  });
}
