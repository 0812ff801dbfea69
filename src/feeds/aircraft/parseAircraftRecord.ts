// This runs for every record of every poll. Schemas, regular expressions and calls to built-in
// functions are slow on Hermes, so the checks use `typeof` and comparisons where they can.
import { isValidCoordinate } from "../../lib/geo/sphere";
import type { Aircraft } from "../../models/aircraft";
import { DAY_MS, SECOND_MS, type Timestamp } from "../../models/time";
import { getAircraftIdentity } from "./parseAircraftIdentity";

export type RejectionReason = "malformed" | "not-aircraft" | "unpositioned";

type RawRecord = Record<string, unknown>;

const { MAX_VALUE } = Number;
const GROUND_TYPE_CODES = new Set<unknown>(["TWR", "GND", "GRND", "SERV", "EMER"]);
const GROUND_POSITION_SOURCES = new Set<unknown>(["adsb_icao_nt", "tisb_other"]);
const TEST_TRANSPONDER_SQUAWK = "7777";

/** Rejects infinity, which JSON can express as 1e999. */
function readNumber(value: unknown): number | undefined {
  return typeof value === "number" && value >= -MAX_VALUE && value <= MAX_VALUE ? value : undefined;
}

/** No single field marks every tower and ground vehicle, so each indicator is checked. */
function isGroundTransmitter(record: RawRecord): boolean {
  return (
    (typeof record.category === "string" && record.category[0] === "C") ||
    GROUND_TYPE_CODES.has(record.t) ||
    (record.squawk === TEST_TRANSPONDER_SQUAWK && record.t === undefined) ||
    (record.alt_baro === "ground" && GROUND_POSITION_SOURCES.has(record.type))
  );
}

/** Converts one readsb record from a response that the provider generated at `generatedAt`. */
export function parseAircraftRecord(
  value: unknown,
  generatedAt: Timestamp,
): Aircraft | RejectionReason {
  if (typeof value !== "object" || value === null) return "malformed";
  const record = value as RawRecord;
  const identity = getAircraftIdentity(record);
  if (!identity) return "malformed";
  if (isGroundTransmitter(record)) return "not-aircraft";

  const { lat, lon } = record;
  if (lat === undefined && lon === undefined) return "unpositioned";
  if (typeof lat !== "number" || typeof lon !== "number") return "malformed";
  const positionAgeMs = (readNumber(record.seen_pos) ?? readNumber(record.seen) ?? 0) * SECOND_MS;
  if (!isValidCoordinate({ lat, lon }) || Math.abs(positionAgeMs) > DAY_MS) return "malformed";

  // Spreading `identity` would take longer on Hermes than the rest of this function.
  return {
    hex: identity.hex,
    callsign: identity.callsign,
    registration: identity.registration,
    typeCode: identity.typeCode,
    manufacturer: identity.manufacturer,
    model: identity.model,
    operator: identity.operator,
    silhouette: identity.silhouette,
    squawk: identity.squawk,
    isMilitary: identity.isMilitary,
    isEmergency: identity.isEmergency,
    lat,
    lon,
    altitudeFt: record.alt_baro === "ground" ? "ground" : readNumber(record.alt_baro),
    groundSpeedKt: readNumber(record.gs),
    verticalRateFpm: readNumber(record.baro_rate) ?? readNumber(record.geom_rate),
    headingDeg:
      readNumber(record.track) ?? readNumber(record.true_heading) ?? readNumber(record.calc_track),
    seenAt: Math.round(generatedAt - positionAgeMs),
  };
}
