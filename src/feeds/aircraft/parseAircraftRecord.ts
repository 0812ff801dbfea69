// Fields are checked with `typeof`: a schema per record costs seven times as much on Hermes.
import { getSquawkMeaning } from "../../lib/aircraft/squawks";
import { isValidCoordinate } from "../../lib/geo/sphere";
import type { Aircraft, Silhouette } from "../../models/aircraft";
import { SECOND_MS, type Timestamp } from "../../models/time";
import {
  findOperator,
  parseTypeDescription,
  TYPE_BY_DESIGNATOR,
  type AircraftType,
} from "./identity";

export type RejectionReason = "malformed" | "not-aircraft" | "unpositioned";

type RawRecord = Record<string, unknown>;

const HEX_PATTERN = /^~?[0-9a-f]{6}$/;
const SQUAWK_PATTERN = /^[0-7]{4}$/;
const CALLSIGN_PADDING_PATTERN = /^[.@]+|[@ ]+$|^0+$/g;
const MILITARY_FLAG = 1;
const GROUND_TYPE_CODES = new Set<unknown>(["TWR", "GND", "GRND", "SERV", "EMER"]);
const GROUND_POSITION_SOURCES = new Set<unknown>(["adsb_icao_nt", "tisb_other"]);
const TEST_TRANSPONDER_SQUAWK = "7777";

const SILHOUETTE_BY_CATEGORY = new Map<unknown, Silhouette>([
  ["A1", "light"],
  ["A2", "business-jet"],
  ["A3", "narrow-body"],
  ["A4", "narrow-body"],
  ["A5", "wide-body"],
  ["A6", "fighter"],
  ["A7", "helicopter"],
  ["B1", "glider"],
]);

function readNumber(value: unknown): number | undefined {
  return typeof value === "number" && Number.isFinite(value) ? value : undefined;
}

function readText(value: unknown): string | undefined {
  return typeof value === "string" ? value.trim() || undefined : undefined;
}

function readCallsign(value: unknown): string | undefined {
  return readText(value)?.replace(CALLSIGN_PADDING_PATTERN, "") || undefined;
}

/** Returns `ownOp`, unless it is the database's note for a wrongly coded transponder. */
function readOwner(value: unknown): string | undefined {
  const owner = readText(value);
  return owner?.startsWith("Miscode") ? undefined : owner;
}

function readType(typeCode: string | undefined, record: RawRecord): AircraftType | undefined {
  const knownType = typeCode === undefined ? undefined : TYPE_BY_DESIGNATOR.get(typeCode);
  if (knownType) return knownType;
  const description = readText(record.desc);
  return description === undefined ? undefined : parseTypeDescription(description);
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
  const hex = readText(record.hex)?.toLowerCase();
  if (hex === undefined || !HEX_PATTERN.test(hex)) return "malformed";
  if (isGroundTransmitter(record)) return "not-aircraft";

  const { lat, lon } = record;
  if (lat === undefined && lon === undefined) return "unpositioned";
  if (typeof lat !== "number" || typeof lon !== "number") return "malformed";
  if (!isValidCoordinate({ lat, lon })) return "malformed";

  const isMilitary = ((readNumber(record.dbFlags) ?? 0) & MILITARY_FLAG) !== 0;
  const callsign = readCallsign(record.flight);
  const operator = callsign === undefined ? undefined : findOperator(callsign, isMilitary);
  const typeCode = readText(record.t);
  const type = readType(typeCode, record);
  const squawk =
    typeof record.squawk === "string" && SQUAWK_PATTERN.test(record.squawk)
      ? record.squawk
      : undefined;
  const positionAgeSeconds = readNumber(record.seen_pos) ?? readNumber(record.seen) ?? 0;

  return {
    hex,
    callsign,
    registration: readText(record.r),
    typeCode,
    manufacturer: type?.manufacturer,
    model: type?.model,
    operator: operator ?? readOwner(record.ownOp),
    silhouette:
      type?.silhouette ??
      SILHOUETTE_BY_CATEGORY.get(record.category) ??
      (operator === undefined ? "light" : "narrow-body"),
    lat,
    lon,
    altitudeFt: record.alt_baro === "ground" ? "ground" : readNumber(record.alt_baro),
    groundSpeedKt: readNumber(record.gs),
    verticalRateFpm: readNumber(record.baro_rate) ?? readNumber(record.geom_rate),
    headingDeg:
      readNumber(record.track) ?? readNumber(record.true_heading) ?? readNumber(record.calc_track),
    squawk,
    isMilitary,
    isEmergency: getSquawkMeaning(squawk) !== undefined,
    seenAt: Math.round(generatedAt - positionAgeSeconds * SECOND_MS),
  };
}
