import { getDistanceKm } from "../../../src/lib/geo/sphere";
import { KM_PER_NAUTICAL_MILE } from "../../../src/lib/units";
import type { Coordinate } from "../../../src/models/geo";
import { SIMULATED_USER } from "../../scenarios";
import type { FakeProvider, FakeRequest } from "../FakeProvider";
import { createAircraftBody, type AircraftRecord } from "./aircraftBody";
import type { Flight } from "./flights";
import { EMERGENCY_HEX, SYDNEY_FLIGHTS } from "./sydneyTraffic";
import {
  generateFlightsNear,
  generateFlightsWithHex,
  generateHighLoadFlights,
  WORLD_FLIGHTS,
} from "./worldTraffic";

const URL_PATTERN = /^https:\/\/(?:opendata\.adsb\.fi\/api|api\.adsb\.lol)\/v[23]\/(.+)$/;
const HIGH_LOAD_COUNT = 1_500;
// Generated traffic stays outside this distance from the user, where the named flights are.
const SYDNEY_AREA_RADIUS_KM = 200;

const FIELD_BY_LOOKUP: Record<string, string> = {
  hex: "hex",
  callsign: "flight",
  registration: "r",
  sqk: "squawk",
};

function listRecords(flights: readonly Flight[], request: FakeRequest): AircraftRecord[] {
  const { scenarioId, nowMs, startedAt, url } = request;
  return flights.flatMap((getRecord) => {
    const record = getRecord(Math.abs(nowMs - startedAt));
    if (!record) return [];
    if (scenarioId === "emergency" && record.hex === EMERGENCY_HEX) record.squawk = "7700";
    if (url.includes("adsb.lol")) record.ownOp = undefined;
    return [record];
  });
}

function isWithin({ lat, lon }: AircraftRecord, center: Coordinate, radiusKm: number): boolean {
  return lat !== undefined && lon !== undefined && getDistanceKm(center, { lat, lon }) <= radiusKm;
}

function listPointRecords(
  center: Coordinate,
  radiusKm: number,
  request: FakeRequest,
): AircraftRecord[] {
  // The whole load is returned for any circle, so that it does not depend on the zoom.
  if (request.scenarioId === "high-load") {
    return listRecords(generateHighLoadFlights(HIGH_LOAD_COUNT, SIMULATED_USER), request);
  }
  const generatedRecords = listRecords(generateFlightsNear(center), request).filter(
    (record) => !isWithin(record, SIMULATED_USER, SYDNEY_AREA_RADIUS_KM),
  );
  return [
    ...listRecords([...SYDNEY_FLIGHTS, ...WORLD_FLIGHTS], request),
    ...generatedRecords,
  ].filter((record) => isWithin(record, center, radiusKm));
}

function listPathRecords(path: string, request: FakeRequest): AircraftRecord[] | undefined {
  const [endpoint = "", value = "", , lon, , radiusNm] = path.split("/");
  if (endpoint === "lat") {
    const center = { lat: Number(value), lon: Number(lon) };
    return listPointRecords(center, Number(radiusNm) * KM_PER_NAUTICAL_MILE, request);
  }
  const generatedFlights = endpoint === "hex" ? generateFlightsWithHex(value) : [];
  const records = listRecords([...SYDNEY_FLIGHTS, ...WORLD_FLIGHTS, ...generatedFlights], request);
  if (endpoint === "mil") return records.filter(({ dbFlags }) => dbFlags === 1);
  const field = FIELD_BY_LOOKUP[endpoint];
  if (field === undefined) return undefined;
  return records.filter((record) => String(record[field]).trim() === value);
}

/** Answers as adsb.fi and adsb.lol. */
export const respondAsAircraftProvider: FakeProvider = (request) => {
  const path = URL_PATTERN.exec(request.url)?.[1];
  if (path === undefined) return undefined;
  const records = request.scenarioId === "empty" ? [] : listPathRecords(path, request);
  return records && createAircraftBody(records, request.nowMs);
};
