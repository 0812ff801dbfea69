import type { Timestamp } from "../../../src/models/time";
import { SIMULATED_USER } from "../../scenarios";

/** The fields of a readsb record that the app or the fake providers read. */
export interface AircraftRecord {
  hex: string;
  flight?: string;
  r?: string;
  t?: string;
  desc?: string;
  ownOp?: string;
  dbFlags?: number;
  category?: string;
  alt_baro?: number | "ground";
  gs?: number;
  track?: number;
  baro_rate?: number;
  squawk?: string;
  lat?: number;
  lon?: number;
  seen_pos?: number;
  [otherField: string]: unknown;
}

/** Returns QFA12, an A380 directly above `SIMULATED_USER`. An undefined override omits the field. */
export function createAircraftRecord(overrides: Partial<AircraftRecord> = {}): AircraftRecord {
  return {
    hex: "7c6b2d",
    type: "adsb_icao",
    flight: "QFA12   ",
    r: "VH-OQA",
    t: "A388",
    alt_baro: 36_000,
    gs: 490,
    track: 87,
    baro_rate: 0,
    squawk: "3021",
    ...SIMULATED_USER,
    seen_pos: 0,
    seen: 0,
    ...overrides,
  };
}

/** Returns `records` in the envelope of both providers' current endpoints. */
export function createAircraftBody(
  records: readonly AircraftRecord[],
  nowMs: Timestamp = Date.now(),
): string {
  const total = records.length;
  return JSON.stringify({
    ac: records,
    msg: "No error",
    now: nowMs,
    total,
    ctime: nowMs,
    ptime: 0,
  });
}
