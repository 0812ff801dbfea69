import { getSquawkMeaning } from "../../lib/aircraft/squawks";
import type { Aircraft, Silhouette } from "../../models/aircraft";
import {
  findOperator,
  parseTypeDescription,
  TYPE_BY_DESIGNATOR,
  type AircraftType,
} from "./identity";

/** The part of an aircraft that rarely changes between polls. */
type AircraftIdentity = Omit<
  Aircraft,
  "lat" | "lon" | "altitudeFt" | "groundSpeedKt" | "verticalRateFpm" | "headingDeg" | "seenAt"
>;

/** The readsb fields that determine an identity. `hasSameFields` must compare each of them. */
type IdentityFields = Partial<
  Record<
    "hex" | "flight" | "r" | "t" | "desc" | "ownOp" | "category" | "squawk" | "dbFlags",
    unknown
  >
>;

const MILITARY_FLAG = 1;
// More than the world's traffic at one time.
const MAX_CACHE_ENTRY_COUNT = 20_000;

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

const identityCache = new Map<unknown, { fields: IdentityFields; identity: AircraftIdentity }>();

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

function readType(typeCode: string | undefined, desc: unknown): AircraftType | undefined {
  const knownType = typeCode === undefined ? undefined : TYPE_BY_DESIGNATOR.get(typeCode);
  if (knownType) return knownType;
  const description = readText(desc);
  return description === undefined ? undefined : parseTypeDescription(description);
}

function parseIdentity(fields: IdentityFields): AircraftIdentity | undefined {
  const hex = readHex(fields.hex);
  if (hex === undefined) return undefined;
  const isMilitary = typeof fields.dbFlags === "number" && (fields.dbFlags & MILITARY_FLAG) !== 0;
  const callsign = readCallsign(fields.flight);
  const operator = callsign === undefined ? undefined : findOperator(callsign, isMilitary);
  const typeCode = readText(fields.t);
  const type = readType(typeCode, fields.desc);
  const squawk = readSquawk(fields.squawk);
  return {
    hex,
    callsign,
    registration: readText(fields.r),
    typeCode,
    manufacturer: type?.manufacturer,
    model: type?.model,
    operator: operator ?? readOwner(fields.ownOp),
    silhouette:
      type?.silhouette ??
      SILHOUETTE_BY_CATEGORY.get(fields.category) ??
      (operator === undefined ? "light" : "narrow-body"),
    squawk,
    isMilitary,
    isEmergency: getSquawkMeaning(squawk) !== undefined,
  };
}

function hasSameFields(first: IdentityFields, second: IdentityFields): boolean {
  return (
    first.squawk === second.squawk &&
    first.flight === second.flight &&
    first.r === second.r &&
    first.t === second.t &&
    first.desc === second.desc &&
    first.ownOp === second.ownOp &&
    first.category === second.category &&
    first.dbFlags === second.dbFlags
  );
}

/**
 * Returns the identity in a readsb `record`, or undefined when its address is invalid. Parsing it
 * is half the work of a record, so the result is reused until one of its fields changes.
 */
export function getAircraftIdentity(record: IdentityFields): AircraftIdentity | undefined {
  const cached = identityCache.get(record.hex);
  if (cached && hasSameFields(cached.fields, record)) return cached.identity;

  const { hex, flight, r, t, desc, ownOp, category, squawk, dbFlags } = record;
  const fields = { hex, flight, r, t, desc, ownOp, category, squawk, dbFlags };
  const identity = parseIdentity(fields);
  if (identityCache.size >= MAX_CACHE_ENTRY_COUNT) identityCache.clear();
  if (identity) identityCache.set(hex, { fields, identity });
  return identity;
}
