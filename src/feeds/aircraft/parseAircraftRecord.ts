// This runs for every record of every poll. Schemas and regular expressions are slow on Hermes,
// so the checks use `typeof` and number parsing.
import { getSquawkMeaning } from "../../lib/aircraft/squawks";
import { isValidCoordinate } from "../../lib/geo/sphere";
import type { Aircraft, Silhouette } from "../../models/aircraft";
import { DAY_MS, SECOND_MS, type Timestamp } from "../../models/time";
import {
  findOperator,
  parseTypeDescription,
  TYPE_BY_DESIGNATOR,
  type AircraftType,
} from "./identity";

export type RejectionReason = "malformed" | "not-aircraft" | "unpositioned";

type RawRecord = Record<string, unknown>;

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

/** Returns six hexadecimal digits in lower case, with the `~` of a non-ICAO address. */
function readHex(value: unknown): string | undefined {
  const hex = readText(value)?.toLowerCase();
  const digits = hex?.[0] === "~" ? hex.slice(1) : hex;
  return digits?.length === 6 && Number(`0x${digits}`) >= 0 ? hex : undefined;
}

/** Returns four octal digits. */
function readSquawk(value: unknown): string | undefined {
  const squawk = readText(value);
  return squawk?.length === 4 && Number(`0o${squawk}`) >= 0 ? squawk : undefined;
}

/** Transponders fill unset characters with "@", a leading "." or, when none is set, with zeros. */
function readCallsign(value: unknown): string | undefined {
  const text = readText(value);
  const hasFiller =
    text !== undefined && (text[0] === "." || text[0] === "0" || text.includes("@"));
  return hasFiller ? readText(text.replace(/@|^\.+|^0+$/g, "")) : text;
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
  const hex = readHex(record.hex);
  if (hex === undefined) return "malformed";
  if (isGroundTransmitter(record)) return "not-aircraft";

  const { lat, lon } = record;
  if (lat === undefined && lon === undefined) return "unpositioned";
  if (typeof lat !== "number" || typeof lon !== "number") return "malformed";
  const positionAgeMs = (readNumber(record.seen_pos) ?? readNumber(record.seen) ?? 0) * SECOND_MS;
  if (!isValidCoordinate({ lat, lon }) || Math.abs(positionAgeMs) > DAY_MS) return "malformed";

  const isMilitary = ((readNumber(record.dbFlags) ?? 0) & MILITARY_FLAG) !== 0;
  const callsign = readCallsign(record.flight);
  const operator = callsign === undefined ? undefined : findOperator(callsign, isMilitary);
  const typeCode = readText(record.t);
  const type = readType(typeCode, record);
  const squawk = readSquawk(record.squawk);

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
    seenAt: Math.round(generatedAt - positionAgeMs),
  };
}
