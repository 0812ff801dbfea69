import { z } from "zod";

import type { Aircraft } from "../../models/aircraft";
import { SECOND_MS, type Timestamp } from "../../models/time";
import { FeedError } from "../FeedError";
import type { FeedResult } from "../FeedSource";
import { parseJsonBody } from "../parseJsonBody";
import { parseAircraftRecord } from "./parseAircraftRecord";

export interface AircraftResult extends FeedResult<Aircraft> {
  /** The provider's clock when it answered. Each record's `seenAt` is on that clock. */
  generatedAt: Timestamp;
  /** The number of aircraft that are tracked without a current position. */
  unpositionedCount: number;
}

// The deprecated envelope gives `now` in seconds; as milliseconds, this limit is in 1973.
const MAX_NOW_IN_SECONDS = 1e11;

const recordListSchema = z.custom<unknown[]>(Array.isArray).optional();

const envelopeSchema = z.object({
  ac: recordListSchema,
  aircraft: recordListSchema,
  now: z.number().optional(),
  msg: z.string().optional(),
});

/** Parses either readsb envelope received from `url`. Throws an `invalid-body` error. */
export function parseAircraftBody(body: string, url: string): AircraftResult {
  const { ac, aircraft, now = Date.now(), msg } = parseJsonBody(body, envelopeSchema, url);
  const rawRecords = ac ?? aircraft;
  if (rawRecords === undefined) {
    throw new FeedError("invalid-body", `Expected an "ac" or "aircraft" array from ${url}`);
  }
  if (rawRecords.length === 0 && msg !== undefined && msg !== "No error") {
    throw new FeedError("invalid-body", `Empty list from ${url} with msg "${msg}"`);
  }

  const generatedAt = Math.round(now > MAX_NOW_IN_SECONDS ? now : now * SECOND_MS);
  const records: Aircraft[] = [];
  let skippedCount = 0;
  let unpositionedCount = 0;
  rawRecords.forEach((rawRecord) => {
    const result = parseAircraftRecord(rawRecord, generatedAt);
    if (typeof result === "object") records.push(result);
    else if (result === "malformed") skippedCount += 1;
    else if (result === "unpositioned") unpositionedCount += 1;
  });
  if (skippedCount > 0 && skippedCount === rawRecords.length) {
    throw new FeedError("invalid-body", `All ${skippedCount} records from ${url} are malformed`);
  }
  return { records, skippedCount, unpositionedCount, generatedAt };
}
