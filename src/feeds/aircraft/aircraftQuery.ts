import { MAX_RADIUS_NM } from "../../lib/aircraft/coverage";
import { isValidCoordinate } from "../../lib/geo/sphere";
import type { CoverageCircle } from "../../models/aircraft";

export type ProviderId = "adsb.fi" | "adsb.lol";

export interface LookupQuery {
  kind: "hex" | "callsign" | "registration" | "squawk";
  value: string;
}

export type AircraftQuery =
  { kind: "point"; circle: CoverageCircle } | { kind: "military" } | LookupQuery;

const ENDPOINTS = {
  "adsb.fi": { baseUrl: "https://opendata.adsb.fi/api", pointVersion: "v3" },
  "adsb.lol": { baseUrl: "https://api.adsb.lol", pointVersion: "v2" },
};

// The patterns admit only characters that need no encoding in a path.
const LOOKUPS = {
  hex: { path: "hex", pattern: /^[0-9a-f]{6}$/ },
  callsign: { path: "callsign", pattern: /^[A-Z0-9]{2,8}$/ },
  registration: { path: "registration", pattern: /^[A-Z0-9][A-Z0-9-]{1,11}$/ },
  squawk: { path: "sqk", pattern: /^[0-7]{4}$/ },
};

/** adsb.fi blocks an address that sends invalid requests, so none may leave the device. */
export function isValidQuery(query: AircraftQuery): boolean {
  if (query.kind === "military") return true;
  if (query.kind !== "point") return LOOKUPS[query.kind].pattern.test(query.value);
  const { center, radiusNm } = query.circle;
  const isValidRadius = Number.isInteger(radiusNm) && radiusNm > 0 && radiusNm <= MAX_RADIUS_NM;
  return isValidRadius && isValidCoordinate(center);
}

export function createQueryUrl(providerId: ProviderId, query: AircraftQuery): string {
  const { baseUrl, pointVersion } = ENDPOINTS[providerId];
  if (query.kind === "military") return `${baseUrl}/v2/mil`;
  if (query.kind !== "point") return `${baseUrl}/v2/${LOOKUPS[query.kind].path}/${query.value}`;
  const { center, radiusNm } = query.circle;
  return `${baseUrl}/${pointVersion}/lat/${center.lat}/lon/${center.lon}/dist/${radiusNm}`;
}
